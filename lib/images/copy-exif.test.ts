import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import sharp from 'sharp';
import { copyExif } from './copy-exif';

function createJpeg(width, captureTime, orientation = 1) {
  const image = sharp({ create: { width, height: 8, channels: 3, background: 'green' } }).jpeg();
  if (captureTime)
    image.withMetadata({ orientation }).withExif({ IFD2: { DateTimeOriginal: captureTime } });
  return image.toBuffer();
}

async function readCopyMetadata(original, reduced) {
  return sharp(Buffer.concat(copyExif(await original, await reduced))).metadata();
}

it('gives the reduced pixels the original’s capture time', async () => {
  const { width, exif } = await readCopyMetadata(
    createJpeg(32, '2026:10:04 08:30:00'),
    createJpeg(16),
  );

  expect(width).toBe(16);
  expect(exif.toString('latin1')).toContain('2026:10:04 08:30:00');
});

it('resets the orientation', async () => {
  const { orientation } = await readCopyMetadata(
    createJpeg(32, '2026:10:04 08:30:00', 6),
    createJpeg(16),
  );

  expect(orientation).toBe(1);
});

it('replaces the EXIF data that the encoder wrote', async () => {
  const parts = copyExif(
    await createJpeg(32, '2026:10:04 08:30:00'),
    await createJpeg(16, '2001:01:01 00:00:00'),
  );

  expect(Buffer.concat(parts).toString('latin1')).not.toContain('2001:01:01');
});

it('keeps the pixels whatever the damage to the original', async () => {
  const original = await createJpeg(32, '2026:10:04 08:30:00', 6);
  const reduced = await createJpeg(16);
  const property = fc.property(
    fc.nat(60),
    fc.nat(255),
    fc.nat(original.length),
    (index, byte, length) => {
      const damaged = Uint8Array.from(original)
        .fill(byte, index, index + 1)
        .subarray(0, length);

      expect(Buffer.concat(copyExif(damaged, reduced)).includes(reduced.subarray(2))).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
