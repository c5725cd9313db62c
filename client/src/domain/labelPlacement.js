import {
  LABEL_MIN_ZOOM,
  LABEL_OFFSET,
  LABEL_TEXT_HEIGHT,
  PIN_HEAD_OFFSET,
} from '../theme/mapMetrics';
import {
  convertZoomToScale,
  createPlanProjection,
  projectCoordinate,
} from '../utils/planProjection';

// In order of preference: below, above, right of and left of the landmark.
const LABEL_ANCHORS = [
  { x: 0.5, y: 0 },
  { x: 0.5, y: 1 },
  { x: 0, y: 0.5 },
  { x: 1, y: 0.5 },
];
const CHARACTER_WIDTH = 7;
const FULL_WIDTH_CHARACTERS = /[\u3000-\u9fff]/g;

function estimateLabelWidth(name) {
  const fullWidthCount = name.match(FULL_WIDTH_CHARACTERS)?.length ?? 0;
  // Two more characters account for the padding.
  return (name.length + fullWidthCount + 2) * CHARACTER_WIDTH;
}

function getLabelBox(point, name, anchor) {
  const width = estimateLabelWidth(name);
  return {
    x: point.x + LABEL_OFFSET - anchor.x * (width + 2 * LABEL_OFFSET),
    y: point.y + LABEL_OFFSET - anchor.y * (LABEL_TEXT_HEIGHT + 2 * LABEL_OFFSET),
    width,
    height: LABEL_TEXT_HEIGHT,
  };
}

function getSquareBox({ x, y }, radius) {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

function computeOverlapArea(first, second) {
  const computeOverlap = (axis, size) =>
    Math.min(first[axis] + first[size], second[axis] + second[size]) -
    Math.max(first[axis], second[axis]);
  return Math.max(0, computeOverlap('x', 'width')) * Math.max(0, computeOverlap('y', 'height'));
}

/** Returns each landmark with the `anchor` at which its label covers least of the other markers. */
export function positionLabels({ bounds, stations, landmarks }) {
  const projection = createPlanProjection(bounds);
  const scale = convertZoomToScale(projection, LABEL_MIN_ZOOM);

  function getScreenPoint(coordinate) {
    const { x, y } = projectCoordinate(projection, coordinate);
    return { x: x * scale, y: y * scale };
  }

  const occupiedBoxes = [
    ...stations
      .map(getScreenPoint)
      .map(({ x, y }) => getSquareBox({ x, y: y - PIN_HEAD_OFFSET }, PIN_HEAD_OFFSET)),
    ...landmarks.map(getScreenPoint).map((point) => getSquareBox(point, LABEL_OFFSET)),
  ];

  return landmarks.map((landmark) => {
    const point = getScreenPoint(landmark);
    const boxes = LABEL_ANCHORS.map((anchor) => getLabelBox(point, landmark.name, anchor));
    const overlapAreas = boxes.map((box) =>
      occupiedBoxes.reduce((area, occupiedBox) => area + computeOverlapArea(box, occupiedBox), 0),
    );
    const bestIndex = overlapAreas.indexOf(Math.min(...overlapAreas));
    occupiedBoxes.push(boxes[bestIndex]);
    return { ...landmark, anchor: LABEL_ANCHORS[bestIndex] };
  });
}
