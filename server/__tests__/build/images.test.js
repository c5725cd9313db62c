import sharp from 'sharp';

import { createFixtureContent } from '../support/fixtureContent.js';

let content;

beforeEach(() => {
  content = createFixtureContent();
});

afterEach(() => content.removeFiles());

const EXIF_ROTATE_90 = 6;

const createImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** Builds with `image` as the cover, and returns the metadata of the published cover. */
async function buildCover(imageName, image) {
  content.writeFile(`images/${imageName}`, await image.toBuffer());
  content.replaceText('site.yaml', 'cover.webp', imageName);
  await content.build();
  const { tour, readFile } = content.readPack('en');
  return sharp(readFile(tour.coverImage)).metadata();
}

it.each(['images/cover.webp', 'images/plan.png'])('publishes %s unchanged', async (file) => {
  await content.build();

  expect(content.readPack('en').readFile(file)).toEqual(content.readFile(file));
});

it.each([
  ['IMG_0001.JPG', 'jpeg'],
  ['large.webp', 'webp'],
])('reduces the large photo %s to a WebP of 1600 pixels', async (imageName, format) => {
  const metadata = await buildCover(imageName, createImage(2400, 1800).toFormat(format));

  expect(metadata).toMatchObject({ format: 'webp', width: 1600, height: 1200 });
});

it('turns a rotated photo upright', async () => {
  const image = createImage(400, 300).withMetadata({ orientation: EXIF_ROTATE_90 }).jpeg();

  const metadata = await buildCover('portrait.jpg', image);

  expect(metadata).toMatchObject({ width: 300, height: 400 });
});

it.each(['jpeg', 'png', 'webp'])('strips the metadata of a small %s photo', async (format) => {
  const image = createImage(400, 300).withExif({ IFD3: { GPSLatitude: '20/1 12/1 53/1' } });

  const metadata = await buildCover(`located.${format}`, image.toFormat(format));

  expect(metadata.exif).toBeUndefined();
});
