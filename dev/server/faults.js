import * as v from 'valibot';

const SIGN_IN_PAGE = '<!doctype html><title>Hotel Wi-Fi</title><h1>Sign in to continue</h1>';

const getFirstHalf = (body) => body.subarray(0, Math.floor(body.length / 2));

function replaceBody(response, body) {
  return { ...response, headers: { ...response.headers, 'content-length': body.length }, body };
}

function createTextResponse(status, contentType, text) {
  const headers = { 'content-type': contentType };
  return replaceBody({ status, headers, termination: 'complete' }, Buffer.from(text));
}

function flipMiddleByte(body) {
  const corruptBody = Buffer.from(body);
  corruptBody[Math.floor(body.length / 2)] ^= 0xff;
  return corruptBody;
}

// Each maps the host's `{ status, headers, body, termination }` to the response that the client gets.
const FAULT_TRANSFORMS = {
  none: (response) => response,
  http_status: (response, { status }) => createTextResponse(status, 'text/plain', `HTTP ${status}`),
  sign_in_page: () => createTextResponse(200, 'text/html; charset=utf-8', SIGN_IN_PAGE),
  short: (response) => replaceBody(response, getFirstHalf(response.body)),
  corrupt: (response) => replaceBody(response, flipMiddleByte(response.body)),
  reset: (response) => ({ ...response, body: getFirstHalf(response.body), termination: 'reset' }),
  stall: (response) => ({ ...response, body: getFirstHalf(response.body), termination: 'stall' }),
};

const FaultSchema = v.strictObject({
  type: v.picklist(Object.keys(FAULT_TRANSFORMS)),
  urlPattern: v.optional(v.string(), ''),
  status: v.optional(v.pipe(v.number(), v.integer(), v.minValue(400), v.maxValue(599)), 500),
});

/** Validates `{ type, urlPattern, status }`. `urlPattern` is a regular expression's source. */
export function parseFault(input) {
  const fault = v.parse(FaultSchema, input);
  return { ...fault, urlPattern: new RegExp(fault.urlPattern) };
}

/** Returns `response` as `fault` changes it, or unchanged when `url` does not match. */
export function applyFault(fault, url, response) {
  return fault.urlPattern.test(url) ? FAULT_TRANSFORMS[fault.type](response, fault) : response;
}
