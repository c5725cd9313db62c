// An anchor is the point of a marker's box, in fractions of its size, that lies on its coordinate.
export const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

export const PIN_SIZE = { width: 56, height: 64 };
export const PIN_ANCHOR = { x: 0.5, y: 58 / PIN_SIZE.height };
export const PIN_HEAD_RADIUS = 16;
/** The distance from a pin's coordinate up to the centre of its number. */
export const PIN_HEAD_OFFSET = 24;

export const LOCATION_DOT_SIZE = { width: 28, height: 28 };
export const HEADING_CONE_SIZE = { width: 104, height: 104 };

export const LABEL_SIZE = { width: 168, height: 40 };
export const LABEL_TEXT_HEIGHT = 20;
/** The distance from a landmark's coordinate to the nearest edge of its label. */
export const LABEL_OFFSET = 18;

/** The margin around fitted coordinates that keeps their pins fully visible. */
export const FIT_EDGE_PADDING = { top: 56, right: 40, bottom: 24, left: 40 };
