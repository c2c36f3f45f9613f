import { meanBy } from 'es-toolkit';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { decodePhoto } from './decoding.js';

const QUADRANTS_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="96" height="64">
    <path d="M0 0h48v32H0z" fill="#b44"/><path d="M48 0h48v32H48z" fill="#4a5"/>
    <path d="M0 32h48v32H0z" fill="#46a"/><path d="M48 32h48v32H48z" fill="#dc6"/>
  </svg>`;

const cleanFile = await sharp(Buffer.from(QUADRANTS_SVG)).removeAlpha().png().toBuffer();

/** Returns the mean absolute difference per channel between the decoded `file` and `expected`. */
async function measureDifference(file, expected = sharp(cleanFile)) {
  const expectedPixels = await expected.raw().toBuffer();
  const { image } = await decodePhoto(file);
  expect([image.width, image.height, image.data.length]).toEqual([96, 64, 96 * 64 * 3]);
  return meanBy([...image.data.entries()], ([index, value]) =>
    Math.abs(value - expectedPixels[index]),
  );
}

it.each([
  [1, 0, false],
  [2, 0, true],
  [3, 180, false],
  [4, 180, true],
  [5, 90, true],
  [6, 270, false],
  [7, 270, true],
  [8, 90, false],
])('turns EXIF orientation %i upright', async (orientation, angle, isMirrored) => {
  const rotated = await sharp(cleanFile).rotate(angle).toBuffer();
  const file = await sharp(rotated)
    .flop(isMirrored)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();

  expect(await measureDifference(file)).toBeLessThan(3);
  expect((await decodePhoto(file)).originalSize).toEqual({ width: 96, height: 64 });
});

it.each([
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['wide-gamut JPEG with a profile', (image) => image.withIccProfile('p3').jpeg()],
  ['PNG with alpha', (image) => image.ensureAlpha().png()],
  ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
])('decodes a %s to the colours of the clean file', async (_name, encodeImage) => {
  expect(await measureDifference(await encodeImage(sharp(cleanFile)).toBuffer())).toBeLessThan(4);
});

it('decodes a CMYK JPEG to the colours of the clean file, within the loss of its gamut', async () => {
  const file = await sharp(cleanFile)
    .toColourspace('cmyk')
    .withIccProfile('cmyk')
    .jpeg()
    .toBuffer();

  expect(await measureDifference(file)).toBeLessThan(12);
});

it('decodes a greyscale JPEG to three channels', async () => {
  const file = await sharp(cleanFile).toColourspace('b-w').jpeg().toBuffer();

  expect(await measureDifference(file, sharp(file).toColourspace('srgb'))).toBe(0);
});

it.each([
  ['JPEG', (image) => image.jpeg()],
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['PNG', (image) => image.png()],
])('rejects a truncated %s', async (_name, encodeImage) => {
  const file = await encodeImage(sharp(cleanFile).resize(960)).toBuffer();

  await expect(decodePhoto(file.subarray(0, file.length * 0.8))).rejects.toMatchObject({
    reason: 'truncated',
  });
});

it.each([
  ['an empty file', '', 'notAnImage'],
  ['an SVG document', QUADRANTS_SVG, 'notAnImage'],
  ['a HEIC file', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'heic'],
])('rejects %s', async (_name, contents, reason) => {
  await expect(decodePhoto(Buffer.from(contents))).rejects.toMatchObject({ reason });
});

it('rejects a JPEG whose header declares more than 120 MP', async () => {
  const file = await sharp(cleanFile).jpeg().toBuffer();
  const frameHeaderOffset = file.indexOf('ffc0', 'hex');
  file.writeUInt16BE(11_000, frameHeaderOffset + 5);
  file.writeUInt16BE(11_000, frameHeaderOffset + 7);

  await expect(decodePhoto(file)).rejects.toMatchObject({ reason: 'tooManyPixels' });
});
