import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Repeats `request` to the host at `{ address, port }` and returns its whole response. */
export async function fetchHostResponse({ address, port }, request) {
  const { method, url: path, headers } = request;
  const hostRequest = http.request({ host: address, port, method, path, headers, agent: false });
  const [hostResponse] = await once(hostRequest.end(), 'response');
  return {
    status: hostResponse.statusCode,
    headers: hostResponse.headers,
    body: await buffer(hostResponse),
    termination: 'complete',
  };
}

/** Sends a response over `link`. `termination` is 'complete', 'reset' or 'stall'. */
export async function sendResponse(response, { status, headers, body, termination }, link) {
  // A browser would otherwise answer from its cache, which no slow link or fault reaches.
  response.writeHead(status, { ...headers, 'cache-control': 'no-store' });
  for await (const packet of link.transmitBody(body)) {
    // An aborted request must stop using the shared bandwidth.
    if (response.destroyed) {
      return;
    }
    response.write(packet);
  }
  if (termination === 'complete') {
    response.end();
  } else if (termination === 'reset') {
    response.socket.destroySoon();
  }
}
