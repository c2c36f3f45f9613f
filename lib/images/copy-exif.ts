interface Segment {
  start: number;
  end: number;
}

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APP1_MARKER = 0xffe1;
/** "Exif" in ASCII. */
const EXIF_SIGNATURE = 0x4578_6966;
const MARKER_BYTE_COUNT = 2;
/** The marker, the length, the signature and two zero bytes precede the TIFF header. */
const TIFF_OFFSET = 10;
const TIFF_HEADER_BYTE_COUNT = 8;
const LITTLE_ENDIAN_MARK = 0x4949;
const ENTRY_BYTE_COUNT = 12;
const ENTRY_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;
const UPRIGHT_ORIENTATION = 1;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function findExifSegment(jpeg: Uint8Array): Segment | null {
  const view = createView(jpeg);
  if (jpeg.length < MARKER_BYTE_COUNT || view.getUint16(0) !== START_OF_IMAGE) return null;
  let start = MARKER_BYTE_COUNT;
  while (start + TIFF_OFFSET <= jpeg.length && view.getUint16(start) !== START_OF_SCAN) {
    const end = start + MARKER_BYTE_COUNT + view.getUint16(start + MARKER_BYTE_COUNT);
    const isExif =
      view.getUint16(start) === APP1_MARKER && view.getUint32(start + 4) === EXIF_SIGNATURE;
    if (isExif && end <= jpeg.length) return { start, end };
    start = end;
  }
  return null;
}

function resetOrientation(tiff: Uint8Array): void {
  if (tiff.length < TIFF_HEADER_BYTE_COUNT) return;
  const view = createView(tiff);
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const firstEntryOffset = view.getUint32(4, isLittleEndian) + 2;
  if (firstEntryOffset > tiff.length) return;
  const entryCount = view.getUint16(firstEntryOffset - 2, isLittleEndian);
  const end = Math.min(tiff.length, firstEntryOffset + entryCount * ENTRY_BYTE_COUNT);
  for (
    let offset = firstEntryOffset;
    offset + ENTRY_BYTE_COUNT <= end;
    offset += ENTRY_BYTE_COUNT
  ) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      view.setUint16(offset + ENTRY_VALUE_OFFSET, UPRIGHT_ORIENTATION, isLittleEndian);
    }
  }
}

/**
 * Returns the parts of a file that has the pixels of `uprightJpeg` and the EXIF data of `original`,
 * of which the start is enough. The orientation is reset, since the pixels are already rotated.
 */
export function copyExif(original: Uint8Array, uprightJpeg: Uint8Array): Uint8Array[] {
  const source = findExifSegment(original);
  if (!source) return [uprightJpeg];
  const exif = Uint8Array.from(original.subarray(source.start, source.end));
  resetOrientation(exif.subarray(TIFF_OFFSET));
  const { start, end } = findExifSegment(uprightJpeg) ?? {
    start: MARKER_BYTE_COUNT,
    end: MARKER_BYTE_COUNT,
  };
  return [uprightJpeg.subarray(0, start), exif, uprightJpeg.subarray(end)];
}
