const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, it } = require('node:test');

const { RELEASE_SETTINGS, runExpo } = require('./runExpo');

const PLATFORMS = ['android', 'ios'];
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sacbe-export-'));
const exportArgs = ['export', '--source-maps', '--output-dir', outputDirectory];

const readOutputFile = (filePath) => fs.readFileSync(path.join(outputDirectory, filePath));

function readExport(platform) {
  const { bundle, assets } = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform];
  const { sources } = JSON.parse(readOutputFile(`${bundle}.map`));
  return { bytecode: readOutputFile(bundle), sources, assets };
}

after(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

describe('release settings', () => {
  const invalidSettings = [
    ['CATALOGUE_URL', ''],
    ['CATALOGUE_URL', 'http://example.com/catalogue.json'],
    ['FEEDBACK_EMAIL', ''],
    ['FEEDBACK_EMAIL', 'example.com'],
  ];

  for (const [name, value] of invalidSettings) {
    it(`fails an export with ${name}="${value}"`, () => {
      const env = { ...RELEASE_SETTINGS, [name]: value };

      assert.throws(() => runExpo(exportArgs, env), new RegExp(`${name} must be`));
    });
  }

  for (const platform of PLATFORMS) {
    it(`fails the bundling step of an ${platform} release build without settings`, () => {
      const outputArgs = ['--bundle-output', path.join(outputDirectory, 'main.bundle')];
      const args = ['export:embed', '--platform', platform, '--dev', 'false', ...outputArgs];

      assert.throws(() => runExpo(args), /Cannot make a release build/);
    });
  }
});

describe('release export', () => {
  before(() => runExpo(exportArgs, RELEASE_SETTINGS));

  for (const platform of PLATFORMS) {
    it(`${platform}: is Hermes bytecode`, (context) => {
      const { bytecode } = readExport(platform);

      context.diagnostic(`${bytecode.length} bytes`);
      assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_HEX);
    });

    it(`${platform}: contains the app`, () => {
      assert.ok(readExport(platform).sources.includes('/client/App.js'));
    });

    it(`${platform}: contains no development or test code`, () => {
      const { sources } = readExport(platform);

      const unexpectedSources = sources.filter((source) =>
        /^\/(dev|test|server|client\/__tests__)\//.test(source),
      );

      assert.deepEqual(unexpectedSources, []);
    });

    // A second copy, which a workspace can install unnoticed, breaks every hook at run time.
    it(`${platform}: contains one copy of React`, () => {
      const { sources } = readExport(platform);

      const reactEntries = sources.filter((source) =>
        source.endsWith('node_modules/react/index.js'),
      );

      assert.equal(reactEntries.length, 1, `Found: ${reactEntries.join(', ')}`);
    });

    it(`${platform}: includes the trigger sound`, () => {
      assert.ok(readExport(platform).assets.some((asset) => asset.ext === 'wav'));
    });
  }
});
