import path from 'node:path';

// Relative to the working directory, so that a problem names its file as content/<site>/….
const resolveDirectory = (relativePath) =>
  path.relative('.', path.join(import.meta.dirname, relativePath)) || '.';

export const contentDirectory = resolveDirectory('../../content');
export const outputDirectory = resolveDirectory('../dist');
