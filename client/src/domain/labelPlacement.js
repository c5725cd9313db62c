import { LABEL_OFFSET, LABEL_TEXT_HEIGHT, PIN_HEAD_OFFSET } from '../theme/mapMetrics';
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
// A label appears from the first Web Mercator zoom level at which it has room, in square points.
const LABEL_LEVELS = [
  { zoom: 18.2, maxOverlapArea: 400 },
  { zoom: 19, maxOverlapArea: Infinity },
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

function listOccupiedBoxes({ stations, landmarks, labels }, getScreenPoint) {
  return [
    ...stations
      .map(getScreenPoint)
      .map(({ x, y }) => getSquareBox({ x, y: y - PIN_HEAD_OFFSET }, PIN_HEAD_OFFSET)),
    ...landmarks.map(getScreenPoint).map((point) => getSquareBox(point, LABEL_OFFSET)),
    ...labels.map((label) => getLabelBox(getScreenPoint(label), label.name, label.anchor)),
  ];
}

function findBestAnchor(point, name, occupiedBoxes) {
  const overlapAreas = LABEL_ANCHORS.map((anchor) => {
    const labelBox = getLabelBox(point, name, anchor);
    return occupiedBoxes.reduce((area, box) => area + computeOverlapArea(labelBox, box), 0);
  });
  const overlapArea = Math.min(...overlapAreas);
  return { anchor: LABEL_ANCHORS[overlapAreas.indexOf(overlapArea)], overlapArea };
}

/** Returns each landmark with the `anchor` and `minZoom` that keep its label clear of others. */
export function positionLabels({ bounds, stations, landmarks }) {
  const projection = createPlanProjection(bounds);
  const labels = [];

  for (const { zoom, maxOverlapArea } of LABEL_LEVELS) {
    const scale = convertZoomToScale(projection, zoom);
    const getScreenPoint = (coordinate) => {
      const { x, y } = projectCoordinate(projection, coordinate);
      return { x: x * scale, y: y * scale };
    };
    const occupiedBoxes = listOccupiedBoxes({ stations, landmarks, labels }, getScreenPoint);
    for (const landmark of landmarks) {
      if (labels.some(({ id }) => id === landmark.id)) continue;
      const point = getScreenPoint(landmark);
      const { anchor, overlapArea } = findBestAnchor(point, landmark.name, occupiedBoxes);
      if (overlapArea <= maxOverlapArea) {
        labels.push({ ...landmark, anchor, minZoom: zoom });
        occupiedBoxes.push(getLabelBox(point, landmark.name, anchor));
      }
    }
  }
  return labels;
}
