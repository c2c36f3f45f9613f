import { range } from 'es-toolkit';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { expect, it } from 'vitest';
import { renderRenditions } from './rendering.js';

function createGrayPixels(width, height, value = 128) {
  return { data: Buffer.alloc(width * height * 3, value), width, height };
}

/** Returns the range of brightness in each cell of a 3 × 3 grid over `file`. */
async function measureCellContrasts(file) {
  const { width, height } = await sharp(file).metadata();
  const cellSize = { width: Math.floor(width / 3), height: Math.floor(height / 3) };
  return Promise.all(
    range(9).map(async (index) => {
      const origin = {
        left: (index % 3) * cellSize.width,
        top: Math.floor(index / 3) * cellSize.height,
      };
      const cell = await sharp(file)
        .extract({ ...origin, ...cellSize })
        .toBuffer();
      const [{ min, max }] = (await sharp(cell).stats()).channels;
      return max - min;
    }),
  );
}

it.each([0, 128, 255])('watermarks every part of a frame of brightness %i', async (value) => {
  const { preview, thumbnail } = await renderRenditions(createGrayPixels(2000, 1333, value));

  expect(Math.min(...(await measureCellContrasts(preview)))).toBeGreaterThan(15);
  expect(Math.min(...(await measureCellContrasts(thumbnail)))).toBeGreaterThan(15);
});

it.each([
  [
    [2000, 1333],
    [1280, 853],
  ],
  [
    [400, 600],
    [320, 480],
  ],
  [
    [2000, 1],
    [1280, 1],
  ],
  [
    [1, 1],
    [1, 1],
  ],
])('reduces %j to a preview of %j', async (size, expectedSize) => {
  const { preview } = await renderRenditions(createGrayPixels(...size));

  const { width, height } = await sharp(preview).metadata();
  expect([width, height]).toEqual(expectedSize);
});

it('encodes the photo’s average colour in the thumbhash', async () => {
  const { thumbhash } = await renderRenditions(createGrayPixels(600, 400, 51));

  expect(thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64')).g).toBeCloseTo(0.2, 1);
});
