import { once } from 'node:events';
import http from 'node:http';

import { createHost } from '@sacbe/server';
import cors from 'cors';
import express from 'express';

import { createControlRoutes } from './controlRoutes.js';
import { applyFault, parseFault } from './faults.js';
import { createPackUpdates } from './packUpdates.js';
import { fetchHostResponse, sendResponse } from './proxy.js';
import { createSlowLink } from './slowLink.js';

const LOOPBACK_ADDRESS = '127.0.0.1';
const NO_FAULT = parseFault({ type: 'none' });

async function closeServer(server) {
  server.close();
  // A stalled response never ends by itself.
  server.closeAllConnections();
  await once(server, 'close');
}

/**
 * Returns the development server: the production host for `outputDirectory`, behind a proxy that
 * adds a slow link and faults. docs/development.md describes the controls.
 */
export function createDevServer({ outputDirectory }) {
  const link = createSlowLink();
  const updates = createPackUpdates(outputDirectory);
  let fault = NO_FAULT;

  const controls = {
    setLink: link.setLimits,
    setFault(input) {
      fault = parseFault(input);
    },
    publishUpdate: updates.publishUpdate,
    reset() {
      link.setLimits({});
      fault = NO_FAULT;
      updates.clearUpdates();
    },
  };

  const hostServer = http.createServer(
    express().use(updates.serveUpdatedFile, createHost({ outputDirectory })),
  );

  async function forwardRequest(request, response) {
    const [hostResponse] = await Promise.all([
      fetchHostResponse(hostServer.address(), request),
      link.waitForLatency(),
    ]);
    await sendResponse(response, applyFault(fault, request.url, hostResponse), link);
  }

  const proxyServer = http.createServer(
    express().use(cors()).use('/dev', createControlRoutes(controls)).use(forwardRequest),
  );

  return {
    ...controls,

    /** Listens, by default on a free loopback port. Returns `{ port, baseUrl, catalogueUrl }`. */
    async listen(listenOptions = { host: LOOPBACK_ADDRESS, port: 0 }) {
      await once(proxyServer.listen(listenOptions), 'listening');
      await once(hostServer.listen(0, LOOPBACK_ADDRESS), 'listening');
      const { port } = proxyServer.address();
      const baseUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
      return { port, baseUrl, catalogueUrl: `${baseUrl}/catalogue.json` };
    },

    async close() {
      await Promise.all([closeServer(proxyServer), closeServer(hostServer)]);
    },
  };
}
