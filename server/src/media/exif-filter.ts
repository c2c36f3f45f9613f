import { range } from 'es-toolkit';

/** The tags to keep in one directory. A tag that points to another directory maps to that one's. */
type TagFilter = ReadonlyMap<number, TagFilter | null>;

const INTEROPERABILITY_TAGS: TagFilter = new Map([
  [0x0001, null], // InteroperabilityIndex, with which a camera declares Adobe RGB
]);

const PHOTO_TAGS: TagFilter = new Map([
  [0x9000, null], // ExifVersion
  [0x9003, null], // DateTimeOriginal
  [0x9011, null], // OffsetTimeOriginal
  [0x9291, null], // SubSecTimeOriginal
  [0xa001, null], // ColorSpace
  [0xa005, INTEROPERABILITY_TAGS],
]);

const IMAGE_TAGS: TagFilter = new Map([
  [0x0112, null], // Orientation
  [0x8298, null], // Copyright
  [0x8769, PHOTO_TAGS],
]);

const TIFF_SIGNATURES = { littleEndian: 'II*\0', bigEndian: 'MM\0*' };
const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;
const MAX_INLINE_VALUE_BYTES = 4;
const TEXT_TYPE = 2;

/**
 * Returns the EXIF data `tiff` with only the tags of `IMAGE_TAGS`. Every other byte becomes zero,
 * so that its length and offsets stay valid. Throws a `RangeError` if `tiff` is malformed.
 */
export function filterExif(tiff: Buffer): Buffer {
  const signature = tiff.toString('latin1', 0, 4);
  if (!Object.values(TIFF_SIGNATURES).includes(signature)) {
    throw new RangeError('tiff does not start with a TIFF header');
  }
  const isLittleEndian = signature === TIFF_SIGNATURES.littleEndian;
  const output = Buffer.alloc(tiff.length);
  const inputView = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const outputView = new DataView(output.buffer, output.byteOffset, output.length);
  const readUint16 = (offset: number): number => inputView.getUint16(offset, isLittleEndian);
  const readUint32 = (offset: number): number => inputView.getUint32(offset, isLittleEndian);
  const keepBytes = (offset: number, length: number): number =>
    tiff.copy(output, offset, offset, offset + length);

  /** A directory is a count and its entries. An entry is a tag, a type, a length and a value. */
  function copyDirectory(directoryOffset: number, filter: TagFilter): void {
    const entryOffsets = range(readUint16(directoryOffset)).map(
      (index) => directoryOffset + 2 + index * ENTRY_BYTES,
    );
    let entryCount = 0;
    for (const [tag, childFilter] of filter) {
      const offset = entryOffsets.find((entryOffset) => readUint16(entryOffset) === tag);
      if (offset === undefined) continue;
      tiff.copy(output, entryOffsets[entryCount++], offset, offset + ENTRY_BYTES);

      const isText = readUint16(offset + 2) === TEXT_TYPE;
      const length = readUint32(offset + 4);
      const valueOffset = readUint32(offset + 8);
      if (childFilter) copyDirectory(valueOffset, childFilter);
      else if (isText && length > MAX_INLINE_VALUE_BYTES) keepBytes(valueOffset, length);
    }
    outputView.setUint16(directoryOffset, entryCount, isLittleEndian);
  }

  keepBytes(0, HEADER_BYTES);
  copyDirectory(readUint32(4), IMAGE_TAGS);
  return output;
}
