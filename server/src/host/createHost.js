import path from 'node:path';

import cors from 'cors';
import express from 'express';

import { CATALOGUE_FILE_NAME } from '../build/outputFiles.js';

const ONE_YEAR_SEC = 365 * 24 * 60 * 60;

function setCacheControl(response, filePath) {
  // Every file but the catalogue has its content hash in its name.
  const isCatalogue = path.basename(filePath) === CATALOGUE_FILE_NAME;
  response.set(
    'Cache-Control',
    isCatalogue ? 'no-cache' : `public, max-age=${ONE_YEAR_SEC}, immutable`,
  );
}

/** Replaces Express's default error handler, which logs the error and sends its stack trace. */
function sendErrorStatus(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  response.set('Cache-Control', 'no-store').sendStatus(error.status ?? 500);
}

/** Returns an Express app that serves the builder's output. It sets no cookie and logs nothing. */
export function createHost({ outputDirectory }) {
  const app = express();
  app.disable('x-powered-by');
  app.use(cors({ methods: ['GET', 'HEAD'] }));
  app.use(
    express.static(outputDirectory, { index: false, redirect: false, setHeaders: setCacheControl }),
  );
  app.use(sendErrorStatus);
  return app;
}
