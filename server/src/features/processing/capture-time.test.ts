import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createSolidImage } from '../../../test/support/images.js';
import { readCaptureTime } from './capture-time.js';

const DateTimeOriginal = '2026:07:04 09:30:00';

async function readFromTags(tags) {
  const file = await createSolidImage().withExif({ IFD2: tags }).jpeg().toBuffer();
  return readCaptureTime((await sharp(file).metadata()).exif, 'America/New_York')?.toISOString();
}

it('reads a time without an offset in the event’s time zone', async () => {
  expect(await readFromTags({ DateTimeOriginal })).toBe('2026-07-04T13:30:00.000Z');
});

it('prefers the offset in the file', async () => {
  expect(await readFromTags({ DateTimeOriginal, OffsetTimeOriginal: '+05:30' })).toBe(
    '2026-07-04T04:00:00.000Z',
  );
});

it('keeps fractions of a second', async () => {
  expect(await readFromTags({ DateTimeOriginal, SubSecTimeOriginal: '25' })).toBe(
    '2026-07-04T13:30:00.250Z',
  );
});

it('ignores an unset camera clock', async () => {
  expect(await readFromTags({ DateTimeOriginal: '0000:00:00 00:00:00' })).toBeUndefined();
});

it('ignores malformed EXIF data', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
      const exif = Buffer.concat([Buffer.from('Exif\0\0II*\0\x08\0\0\0'), bytes]);
      expect(readCaptureTime(exif, 'UTC')).toBeUndefined();
    }),
    { seed: 1 },
  );
});
