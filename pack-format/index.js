export { parseCatalogue } from './src/catalogue.js';
export * from './src/constants.js';
export { BoundsSchema, CoordinateSchema, IdSchema, TriggerRadiusSchema } from './src/fields.js';
export { parseManifest } from './src/manifest.js';
export { PackFormatError, parseJson } from './src/parseDocument.js';
export { parseTour } from './src/tour.js';
export { computeDistanceM, computeRouteLengthM } from './src/distance.js';
export { sumSizeBytes } from './src/sumSizeBytes.js';
