import { existsSync, readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { computeMd5 } from './computeMd5.js';

const MAX_PHOTO_EDGE_PX = 1600;
const MAX_UNPROCESSED_PHOTO_BYTES = 300_000;

async function optimizePhoto(sourceBytes) {
  const image = sharp(sourceBytes);
  const { format, width, height, exif, icc, xmp } = await image.metadata();
  const isSmall =
    Math.max(width, height) <= MAX_PHOTO_EDGE_PX &&
    sourceBytes.length <= MAX_UNPROCESSED_PHOTO_BYTES;
  if (format === 'webp' && isSmall && !exif && !icc && !xmp) {
    return sourceBytes;
  }
  // sharp writes no metadata unless it is asked to.
  return image
    .autoOrient()
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
}

/** Decodes the plan to detect a damaged file, and returns its bytes unchanged. */
async function verifyPlan(sourceBytes) {
  await sharp(sourceBytes).raw().toBuffer();
  return sourceBytes;
}

/** Returns `[{ file, field, imageName }]` for every field that names an image. */
function listImageReferences({ config, stations }) {
  const { coverImage, planImage, previewImages = [] } = config.value ?? {};
  const siteReferences = [
    { file: config.file, field: 'coverImage', imageName: coverImage },
    { file: config.file, field: 'planImage', imageName: planImage },
    ...previewImages.map((imageName, index) => ({
      file: config.file,
      field: `previewImages.${index}`,
      imageName,
    })),
  ];
  const stationReferences = (stations.value ?? []).flatMap((station) =>
    station.photos.map((photo, index) => ({
      file: stations.file,
      field: `${station.id}.photos.${index}.file`,
      imageName: photo.file,
    })),
  );
  return [...siteReferences, ...stationReferences].filter(({ imageName }) => imageName);
}

async function readImage(file, planImage) {
  const imageName = path.basename(file);
  const isPlan = imageName === planImage;
  const sourceBytes = await readFile(file);
  const bytes = await (isPlan ? verifyPlan(sourceBytes) : optimizePhoto(sourceBytes));
  return {
    // The source extension stays in the name, so that wall.jpg cannot collide with wall.webp.
    fileName: isPlan || imageName.endsWith('.webp') ? imageName : `${imageName}.webp`,
    bytes,
    sourceHash: computeMd5(sourceBytes),
    md5: computeMd5(bytes),
    sizeBytes: bytes.length,
  };
}

/**
 * Reads every image that a site's `layout` names and prepares it for publishing.
 * Returns a Map from source file name to `{ fileName, bytes, sourceHash, md5, sizeBytes }`.
 */
export async function readImages(imageDirectory, layout, problems) {
  // Names are matched against a listing, which is case-sensitive on every file system.
  const existingNames = new Set(existsSync(imageDirectory) ? readdirSync(imageDirectory) : []);
  const imageNames = new Set();
  for (const { file, field, imageName } of listImageReferences(layout)) {
    if (existingNames.has(imageName)) {
      imageNames.add(imageName);
    } else {
      problems.push({ file, field, message: `missing file images/${imageName}` });
    }
  }

  const images = new Map();
  await Promise.all(
    [...imageNames].map(async (imageName) => {
      const file = path.join(imageDirectory, imageName);
      try {
        images.set(imageName, await readImage(file, layout.config.value?.planImage));
      } catch (error) {
        problems.push({ file, message: `unreadable image: ${error.message}` });
      }
    }),
  );
  return images;
}
