const computeLength = (start, end) => Math.hypot(end.x - start.x, end.y - start.y);

/** Returns the `{ start, end, length }` of each segment of the polyline through `points`. */
export function listSegments(points) {
  return points.slice(1).map((end, index) => ({
    start: points[index],
    end,
    length: computeLength(points[index], end),
  }));
}

/** Returns points about `interval` apart along a polyline. A retraced segment adds none. */
export function samplePolyline(points, interval) {
  const samplesByKey = new Map();
  for (const { start, end, length } of listSegments(points)) {
    const stepCount = Math.max(1, Math.round(length / interval));
    for (let step = 0; step <= stepCount; step += 1) {
      const x = Math.round((start.x * (stepCount - step) + end.x * step) / stepCount);
      const y = Math.round((start.y * (stepCount - step) + end.y * step) / stepCount);
      samplesByKey.set(`${x},${y}`, { x, y });
    }
  }
  return [...samplesByKey.values()];
}

/** Returns the element of `points` nearest to `target`, or null if none is within `maxDistance`. */
export function findNearestPoint(points, target, maxDistance) {
  const distances = points.map((point) => computeLength(point, target));
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? points[distances.indexOf(minDistance)] : null;
}
