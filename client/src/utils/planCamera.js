// A camera `{ x, y, scale }` draws a plan point at `point * scale + { x, y }` on the screen.
// A layout is `{ plan, viewport, padding }`: two sizes, and the `{ top, bottom }` under overlays.
// Gestures call the worklets on the UI thread. A worklet is not hoisted, so their order matters.

export const MAX_SCALE = 1;

function clampValue(value, [minimum, maximum]) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

function clampScale(scale, { plan, viewport, padding }) {
  'worklet';
  const visibleHeight = viewport.height - padding.top - padding.bottom;
  const minScale = Math.max(viewport.width / plan.width, visibleHeight / plan.height);
  return clampValue(scale, [minScale, MAX_SCALE]);
}

/** Returns the `[minimum, maximum]` of x and y for which the plan covers the padded viewport. */
export function getTranslationLimits(scale, { plan, viewport, padding }) {
  'worklet';
  return {
    x: [viewport.width - plan.width * scale, 0],
    y: [viewport.height - padding.bottom - plan.height * scale, padding.top],
  };
}

/** Returns `camera` moved to within its translation limits. */
export function clampCamera({ x, y, scale }, layout) {
  'worklet';
  const limits = getTranslationLimits(scale, layout);
  return { x: clampValue(x, limits.x), y: clampValue(y, limits.y), scale };
}

/** Returns the plan point that `camera` draws at `screenPoint`. */
export function convertToPlanPoint(camera, screenPoint) {
  'worklet';
  return {
    x: (screenPoint.x - camera.x) / camera.scale,
    y: (screenPoint.y - camera.y) / camera.scale,
  };
}

function alignCamera({ planPoint, screenPoint, scale: requestedScale }, layout) {
  'worklet';
  const scale = clampScale(requestedScale, layout);
  return clampCamera(
    { x: screenPoint.x - planPoint.x * scale, y: screenPoint.y - planPoint.y * scale, scale },
    layout,
  );
}

/** Returns `camera` zoomed by `factor`, keeping the plan point under `focalPoint` in position. */
export function zoomCamera(camera, { factor, focalPoint }, layout) {
  'worklet';
  const planPoint = convertToPlanPoint(camera, focalPoint);
  return alignCamera({ planPoint, screenPoint: focalPoint, scale: camera.scale * factor }, layout);
}

/** Returns the camera that puts `planPoint` in the middle of the padded viewport. */
export function centreCamera({ planPoint, scale }, layout) {
  const { viewport, padding } = layout;
  const screenPoint = {
    x: viewport.width / 2,
    y: (padding.top + viewport.height - padding.bottom) / 2,
  };
  return alignCamera({ planPoint, screenPoint, scale }, layout);
}

/** Returns the camera that fits `planPoints` in the padded viewport, inside `edgePadding`. */
export function fitCamera({ planPoints, edgePadding }, layout) {
  const { viewport, padding } = layout;
  const xValues = planPoints.map(({ x }) => x);
  const yValues = planPoints.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const top = padding.top + edgePadding.top;
  const width = viewport.width - edgePadding.left - edgePadding.right;
  const height = Math.max(1, viewport.height - top - padding.bottom - edgePadding.bottom);
  return alignCamera(
    {
      planPoint: { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
      screenPoint: { x: edgePadding.left + width / 2, y: top + height / 2 },
      scale: Math.min(width / (maxX - minX), height / (maxY - minY)),
    },
    layout,
  );
}
