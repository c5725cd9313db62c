import { interleaveBySize } from '../../src/services/downloads/interleaveBySize';

it('starts each group with the largest remaining file', () => {
  const files = [4, 1, 7, 2, 6, 3, 5].map((sizeBytes) => ({ sizeBytes }));

  const orderedFiles = interleaveBySize(files, 3);

  expect(orderedFiles.map((file) => file.sizeBytes)).toEqual([7, 1, 2, 6, 3, 4, 5]);
});
