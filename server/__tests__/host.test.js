import request from 'supertest';

import { createHost } from '../src/host/createHost.js';
import { createFixtureContent } from './support/fixtureContent.js';

let content;
let host;
let coverUrl;

beforeAll(async () => {
  content = createFixtureContent();
  const { catalogue } = await content.build();
  host = createHost({ outputDirectory: content.outputDirectory });
  coverUrl = `/${catalogue.sites[0].coverImage}`;
});

afterAll(() => content.removeFiles());

it('serves the catalogue as JSON', async () => {
  const response = await request(host).get('/catalogue.json');

  expect(response.body).toMatchObject({ version: 1, sites: [{ id: 'sample-ruins' }] });
});

it.each([
  ['cache-control', 'no-cache'],
  ['access-control-allow-origin', '*'],
  ['set-cookie', undefined],
])('serves the catalogue with %s: %s', async (header, expectedValue) => {
  const response = await request(host).get('/catalogue.json');

  expect(response.headers[header]).toBe(expectedValue);
});

it('answers 304 for an unchanged catalogue', async () => {
  const { headers } = await request(host).get('/catalogue.json');

  const response = await request(host).get('/catalogue.json').set('If-None-Match', headers.etag);

  expect(response.status).toBe(304);
});

it('marks a hashed file immutable', async () => {
  const response = await request(host).get(coverUrl);

  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

it('serves a byte range', async () => {
  const response = await request(host).get(coverUrl).set('Range', 'bytes=10-19');

  expect(response.status).toBe(206);
  expect(response.body).toEqual(content.readFile('images/cover.webp').subarray(10, 20));
});

it('answers an uncacheable 416 for a range beyond the file', async () => {
  const response = await request(host).get(coverUrl).set('Range', 'bytes=999999-');

  expect(response.status).toBe(416);
  expect(response.headers['cache-control']).toBe('no-store');
});

it.each(['/missing.json', '/', '/sites', '/..%2Fcontent/sample-ruins/site.yaml'])(
  'answers 404 for %s',
  async (url) => {
    const response = await request(host).get(url);

    expect(response.status).toBe(404);
  },
);
