import { computeDistanceM } from '@sacbe/pack-format';

// The plan's longer side in points at the maximum zoom, where a 4096 px image is still sharp.
const PLAN_LENGTH = 2800;
// At Web Mercator zoom level 0, 360 degrees of longitude span this many points.
const WORLD_WIDTH = 256;

/** Returns the coordinate in the middle of `bounds`. */
export function getBoundsCentre({ n, s, e, w }) {
  return { lat: (n + s) / 2, lng: (e + w) / 2 };
}

/** Returns the size of the north-up plan of `bounds` in plan units (points at camera scale 1). */
export function createPlanProjection(bounds) {
  const { lat, lng } = getBoundsCentre(bounds);
  const widthM = computeDistanceM({ lat, lng: bounds.w }, { lat, lng: bounds.e });
  const heightM = computeDistanceM({ lat: bounds.n, lng }, { lat: bounds.s, lng });
  const unitsPerMetre = PLAN_LENGTH / Math.max(widthM, heightM);
  return {
    bounds,
    unitsPerMetre,
    width: Math.round(widthM * unitsPerMetre),
    height: Math.round(heightM * unitsPerMetre),
  };
}

/** Returns a coordinate's position in plan units, from the northwest corner. */
export function projectCoordinate({ bounds, width, height }, { lat, lng }) {
  return {
    x: (width * (lng - bounds.w)) / (bounds.e - bounds.w),
    y: (height * (bounds.n - lat)) / (bounds.n - bounds.s),
  };
}

/** Returns the camera scale that equals a Web Mercator `zoom` level. */
export function convertZoomToScale({ bounds, width }, zoom) {
  return (WORLD_WIDTH * 2 ** zoom * (bounds.e - bounds.w)) / 360 / width;
}
