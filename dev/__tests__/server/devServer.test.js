import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseCatalogue, parseManifest, parseTour } from '@sacbe/pack-format';
import { buildContent, computeMd5 } from '@sacbe/server';
import request from 'supertest';

import { createDevServer } from '../../server/createDevServer.js';

const contentDirectory = path.join(__dirname, '../../fixtures/content');

let outputDirectory;
let server;
let baseUrl;
let catalogueUrl;
let originalPack;
let audioFile;

const fetchBytes = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const fetchJson = async (url) => JSON.parse(await fetchBytes(url));
const putFault = (fault) => request(baseUrl).put('/dev/fault').send(fault).expect(204);
const postControl = (name) => request(baseUrl).post(`/dev/${name}`).expect(204);

async function fetchPack() {
  const pack = parseCatalogue(await fetchJson(catalogueUrl), catalogueUrl).sites[0].packs.en;
  const { files } = parseManifest(await fetchJson(pack.manifestUrl), pack.manifestUrl);
  return { ...pack, files };
}

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'sacbe-dist-'));
  await buildContent({ contentDirectory, outputDirectory });
  server = createDevServer({ outputDirectory });
  ({ baseUrl, catalogueUrl } = await server.listen());
  originalPack = await fetchPack();
  audioFile = originalPack.files.find((file) => file.path === 'audio/gate.m4a');
});

afterEach(() => server.reset());

afterAll(async () => {
  await server.close();
  rmSync(outputDirectory, { recursive: true });
});

describe('proxy', () => {
  it('delivers a file intact over a slow link', async () => {
    await request(baseUrl).put('/dev/link').send({ bitsPerSecond: 1e6, latencyMs: 5 }).expect(204);

    expect(computeMd5(await fetchBytes(audioFile.url))).toBe(audioFile.md5);
  });

  it('forwards a range request', async () => {
    const response = await fetch(audioFile.url, { headers: { Range: 'bytes=0-9' } });

    expect(response.headers.get('content-range')).toBe(`bytes 0-9/${audioFile.sizeBytes}`);
  });

  it('forbids caching', async () => {
    const response = await fetch(audioFile.url);

    expect(response.headers.get('cache-control')).toBe('no-store');
  });
});

describe('faults', () => {
  it('answers the given status', async () => {
    await putFault({ type: 'http_status', status: 503, urlPattern: 'audio/gate' });

    expect((await fetch(audioFile.url)).status).toBe(503);
  });

  it('skips a URL that does not match urlPattern', async () => {
    await putFault({ type: 'http_status', urlPattern: '\\.m4a$' });

    expect((await fetch(catalogueUrl)).status).toBe(200);
  });

  it('answers a sign-in page that a browser can read', async () => {
    await putFault({ type: 'sign_in_page' });

    const { status, type, headers } = await request(baseUrl).get('/catalogue.json');

    expect([status, type, headers['access-control-allow-origin']]).toEqual([200, 'text/html', '*']);
  });

  it.each(['http_status', 'sign_in_page', 'short'])('recovers once %s is cleared', async (type) => {
    await putFault({ type });
    await fetchBytes(audioFile.url);

    await putFault({ type: 'none' });

    expect(await fetchPack()).toEqual(originalPack);
  });

  it('completes a short file', async () => {
    await putFault({ type: 'short' });

    expect(await fetchBytes(audioFile.url)).toHaveLength(Math.floor(audioFile.sizeBytes / 2));
  });

  it('corrupts a file without changing its size', async () => {
    await putFault({ type: 'corrupt' });

    const bytes = await fetchBytes(audioFile.url);

    expect(bytes).toHaveLength(audioFile.sizeBytes);
    expect(computeMd5(bytes)).not.toBe(audioFile.md5);
  });

  it('closes the connection during the body', async () => {
    await putFault({ type: 'reset' });

    const response = await fetch(audioFile.url);

    await expect(response.arrayBuffer()).rejects.toMatchObject({ message: 'terminated' });
  });

  it('stalls until the client aborts', async () => {
    await putFault({ type: 'stall', urlPattern: 'audio/' });
    const controller = new AbortController();
    const response = await fetch(audioFile.url, { signal: controller.signal });

    const pendingBody = response.arrayBuffer();
    await fetchPack();
    controller.abort();

    await expect(pendingBody).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('update', () => {
  it('raises the pack version each time', async () => {
    await postControl('update');
    await postControl('update');

    expect((await fetchPack()).version).toBe(3);
  });

  it('changes only the files of the first station', async () => {
    await postControl('update');

    const { files } = await fetchPack();

    const changedFiles = files.filter((file, index) => file.md5 !== originalPack.files[index].md5);
    expect(changedFiles.map((file) => file.path)).toEqual(['tour.json', 'audio/gate.m4a']);
  });

  it('serves every file that the new manifest lists', async () => {
    await postControl('update');
    const { files } = await fetchPack();

    const bodies = await Promise.all(files.map((file) => fetchBytes(file.url)));

    expect(bodies.map(computeMd5)).toEqual(files.map((file) => file.md5));
  });

  it('shows the latest version in the first title', async () => {
    await postControl('update');
    await postControl('update');

    const tour = parseTour(await fetchJson((await fetchPack()).files[0].url));

    expect(tour.stations[0].titles.en).toBe('The Gate (v3)');
  });
});

describe('control routes', () => {
  it('restores the built content on reset', async () => {
    await postControl('update');
    await putFault({ type: 'http_status' });

    await postControl('reset');

    expect(await fetchPack()).toEqual(originalPack);
  });

  it('allows PUT from another origin', async () => {
    const response = await request(baseUrl).options('/dev/link');

    expect(response.headers['access-control-allow-methods']).toContain('PUT');
  });

  it.each([
    ['/dev/link', { bitsPerSecond: 0 }, 'Expected >=1'],
    ['/dev/link', { latency: 150 }, 'latency'],
    ['/dev/fault', { type: 'slow' }, 'sign_in_page'],
    ['/dev/fault', { type: 'short', urlPattern: '*.m4a' }, 'Invalid regular expression'],
  ])('refuses PUT %s with %j', async (url, body, expectedMessage) => {
    const response = await request(baseUrl).put(url).send(body).expect(400);

    expect(response.body.error).toContain(expectedMessage);
  });
});
