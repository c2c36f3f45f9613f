import readExif from 'exif-reader';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createNoiseImage } from '../../test/support/photos.js';
import { removePrivateMetadata } from './private-metadata.js';

const PRIVATE_TEXT = 'private-value';

function createCameraImage() {
  return createNoiseImage()
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3')
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PRIVATE_TEXT}</x:xmpmeta>`)
    .withExif({
      IFD0: { Copyright: 'Race Photographer 2026', Artist: PRIVATE_TEXT },
      IFD2: {
        DateTimeOriginal: '2026:10:04 09:30:00',
        OffsetTimeOriginal: '+01:00',
        BodySerialNumber: PRIVATE_TEXT,
        CameraOwnerName: PRIVATE_TEXT,
      },
      IFD3: { GPSLatitude: '38/1 42/1 0/1', GPSMapDatum: PRIVATE_TEXT },
      IFD4: { InteroperabilityIndex: 'R03' },
    });
}

function insertJpegSegment(file, marker, contents) {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(contents.length + 2, 2);
  return Buffer.concat([file.subarray(0, 2), header, contents, file.subarray(2)]);
}

async function readTags(file) {
  return readExif((await sharp(file).metadata()).exif);
}

const PLAIN_JPEG = await createNoiseImage().jpeg().toBuffer();

describe.each([
  ['a baseline JPEG', await createCameraImage().jpeg().toBuffer()],
  ['a progressive JPEG', await createCameraImage().jpeg({ progressive: true }).toBuffer()],
  ['a PNG', await createCameraImage().png().toBuffer()],
])('%s', (_format, file) => {
  const result = removePrivateMetadata(file);

  it('keeps every pixel', async () => {
    const [actual, expected] = await Promise.all(
      [result, file].map((image) => sharp(image).raw().toBuffer()),
    );

    expect(actual.equals(expected)).toBe(true);
  });

  it('keeps its colour profile', async () => {
    expect((await sharp(result).metadata()).icc).toEqual((await sharp(file).metadata()).icc);
  });

  it('keeps its orientation, copyright, capture time and colour space', async () => {
    expect(await readTags(result)).toMatchObject({
      Image: { Orientation: 6, Copyright: 'Race Photographer 2026' },
      Photo: { DateTimeOriginal: new Date('2026-10-04T09:30Z'), OffsetTimeOriginal: '+01:00' },
      Iop: { InteroperabilityIndex: 'R03' },
    });
  });

  it('loses its position', async () => {
    expect(await readTags(file)).toHaveProperty('GPSInfo');
    expect(await readTags(result)).not.toHaveProperty('GPSInfo');
  });

  it('loses the bytes of serial numbers and names', () => {
    expect(file.includes(PRIVATE_TEXT)).toBe(true);
    expect(result.includes(PRIVATE_TEXT)).toBe(false);
  });

  it('loses its XMP data', async () => {
    expect((await sharp(result).metadata()).xmp).toBeUndefined();
  });

  it('loses a second image that follows it', () => {
    expect(removePrivateMetadata(Buffer.concat([file, file])).equals(result)).toBe(true);
  });

  it('causes no error with any damaged header byte', () => {
    fc.assert(
      fc.property(fc.nat(1500), fc.nat(255), (offset, byte) => {
        const damagedFile = Buffer.from(file).fill(byte, offset, offset + 1);

        expect(() => removePrivateMetadata(damagedFile)).not.toThrow();
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

it('leaves a CMYK JPEG without metadata unchanged', async () => {
  const file = await createNoiseImage().toColourspace('cmyk').jpeg().toBuffer();

  expect(removePrivateMetadata(file).equals(file)).toBe(true);
});

it.each([
  ['a comment', 0xfe, PRIVATE_TEXT],
  ['IPTC data', 0xed, `Photoshop 3.0\0${PRIVATE_TEXT}`],
  ['malformed EXIF data', 0xe1, `Exif\0\0II*\0${PRIVATE_TEXT}`],
])('removes %s from a JPEG', (_description, marker, text) => {
  const file = insertJpegSegment(PLAIN_JPEG, marker, Buffer.from(text));

  expect(removePrivateMetadata(file).equals(PLAIN_JPEG)).toBe(true);
});

it('filters big-endian EXIF data', async () => {
  const makeEntry = '010f00020000000441424300';
  const orientationEntry = '011200030000000100080000';
  const tiff = Buffer.from(`4d4d002a000000080002${makeEntry}${orientationEntry}00000000`, 'hex');
  const file = insertJpegSegment(PLAIN_JPEG, 0xe1, Buffer.concat([Buffer.from('Exif\0\0'), tiff]));

  expect((await readTags(removePrivateMetadata(file))).Image).toEqual({ Orientation: 8 });
});
