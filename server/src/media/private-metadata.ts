/** Removes metadata without decoding the pixels. sharp can change metadata only by re-encoding. */
import { crc32 } from 'node:zlib';
import { attempt } from 'es-toolkit';
import { filterExif } from './exif-filter.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8]);
const JPEG_END = Buffer.from([0xff, 0xd9]);
const JPEG_COMMENT_MARKER = 0xfe;
/** The marker and the length. */
const JPEG_SEGMENT_HEADER_BYTES = 4;
const JPEG_EXIF_LABEL = 'Exif\0\0';
/** The application segments that tell a decoder how to read the colours. */
const JPEG_COLOR_LABELS = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];

const PNG_SIGNATURE_BYTES = 8;
/** The length and the type. */
const PNG_CHUNK_HEADER_BYTES = 8;
const PNG_CHECKSUM_BYTES = 4;
const PNG_IMAGE_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
const PNG_COLOR_CHUNK_TYPES = ['iCCP', 'sRGB', 'gAMA', 'cHRM', 'cICP', 'sBIT'];

/** Returns `header` followed by the filtered `tiff`, or nothing if `tiff` is malformed. */
function filterExifBlock(header: Buffer, tiff: Buffer): Buffer[] {
  const [, filteredTiff] = attempt(() => filterExif(tiff));
  return filteredTiff ? [Buffer.concat([header, filteredTiff])] : [];
}

/** Skips scan data, in which 0xff precedes only a zero, a restart marker or padding. */
function findJpegSegment(file: Buffer, fromOffset: number): number {
  let offset = file.indexOf(0xff, fromOffset);
  while (offset !== -1) {
    const marker = file[offset + 1] ?? 0;
    const isRestartMarker = marker >= 0xd0 && marker <= 0xd7;
    if (marker >= 0xc0 && marker !== 0xff && !isRestartMarker) return offset;
    offset = file.indexOf(0xff, offset + 1);
  }
  return file.length;
}

/** Stops at the image's end, after which cameras append previews and videos with metadata. */
function listJpegSegments(file: Buffer): Buffer[] {
  const segments: Buffer[] = [];
  let offset = findJpegSegment(file, JPEG_SIGNATURE.length);
  while (offset + JPEG_SEGMENT_HEADER_BYTES <= file.length && file[offset + 1] !== JPEG_END[1]) {
    const nextOffset = findJpegSegment(file, offset + 2 + file.readUInt16BE(offset + 2));
    segments.push(file.subarray(offset, nextOffset));
    offset = nextOffset;
  }
  return segments;
}

function filterJpegSegment(segment: Buffer): Buffer[] {
  const hasLabel = (label: string): boolean =>
    segment.subarray(JPEG_SEGMENT_HEADER_BYTES).toString('latin1', 0, label.length) === label;
  const marker = segment.readUInt8(1);
  if (marker === JPEG_COMMENT_MARKER) return [];
  const isApplicationSegment = marker >= 0xe0 && marker <= 0xef;
  if (!isApplicationSegment || JPEG_COLOR_LABELS.some(hasLabel)) return [segment];
  if (!hasLabel(JPEG_EXIF_LABEL)) return [];

  const tiffOffset = JPEG_SEGMENT_HEADER_BYTES + JPEG_EXIF_LABEL.length;
  return filterExifBlock(segment.subarray(0, tiffOffset), segment.subarray(tiffOffset));
}

function getPngChunkType(chunk: Buffer): string {
  return chunk.toString('latin1', 4, PNG_CHUNK_HEADER_BYTES);
}

function listPngChunks(file: Buffer): Buffer[] {
  const chunks: Buffer[] = [];
  let offset = PNG_SIGNATURE_BYTES;
  while (offset + PNG_CHUNK_HEADER_BYTES <= file.length) {
    const length = PNG_CHUNK_HEADER_BYTES + file.readUInt32BE(offset) + PNG_CHECKSUM_BYTES;
    const chunk = file.subarray(offset, offset + length);
    chunks.push(chunk);
    if (getPngChunkType(chunk) === 'IEND') break;
    offset += length;
  }
  return chunks;
}

/** The checksum covers the chunk's type and data, but not its length. */
function appendPngChecksum(chunk: Buffer): Buffer {
  const checksum = Buffer.alloc(PNG_CHECKSUM_BYTES);
  checksum.writeUInt32BE(crc32(chunk.subarray(4)));
  return Buffer.concat([chunk, checksum]);
}

function filterPngChunk(chunk: Buffer): Buffer[] {
  const type = getPngChunkType(chunk);
  if (PNG_IMAGE_CHUNK_TYPES.includes(type) || PNG_COLOR_CHUNK_TYPES.includes(type)) return [chunk];
  if (type !== 'eXIf') return [];

  const tiff = chunk.subarray(PNG_CHUNK_HEADER_BYTES, -PNG_CHECKSUM_BYTES);
  return filterExifBlock(chunk.subarray(0, PNG_CHUNK_HEADER_BYTES), tiff).map(appendPngChecksum);
}

/** Returns a JPEG or PNG `file` with only its pixels, its colour data and `filterExif`'s tags. */
export function removePrivateMetadata(file: Buffer): Buffer {
  const isJpeg = file.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
  return Buffer.concat(
    isJpeg
      ? [JPEG_SIGNATURE, ...listJpegSegments(file).flatMap(filterJpegSegment), JPEG_END]
      : [file.subarray(0, PNG_SIGNATURE_BYTES), ...listPngChunks(file).flatMap(filterPngChunk)],
  );
}
