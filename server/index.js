export { buildContent } from './src/build/buildContent.js';
export { computeMd5 } from './src/content/computeMd5.js';
export { reportContentError } from './src/content/ContentError.js';
export { createHost } from './src/host/createHost.js';
