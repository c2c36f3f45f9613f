/** PTP's primitive types. Every integer is little-endian. */
import { sumBy } from 'es-toolkit';

export function encodeUint16(value: number): number[] {
  return [value & 0xff, (value >>> 8) & 0xff];
}

export function encodeUint32(value: number): number[] {
  return [...encodeUint16(value), ...encodeUint16(value >>> 16)];
}

/** Reads fields in sequence. A read past the end throws `RangeError`. */
export class ByteReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get remainingByteCount(): number {
    return this.bytes.length - this.offset;
  }

  readBytes(byteCount = this.remainingByteCount): Uint8Array {
    if (byteCount < 0 || byteCount > this.remainingByteCount) {
      throw new RangeError(
        `Cannot read ${byteCount} bytes at offset ${this.offset} of ${this.bytes.length}`,
      );
    }
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }

  skipToOffset(offset: number): this {
    this.readBytes(offset - this.offset);
    return this;
  }

  readUint(byteCount: number): number {
    return this.readBytes(byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
  }

  readUint8(): number {
    return this.readUint(1);
  }

  readUint16(): number {
    return this.readUint(2);
  }

  readUint32(): number {
    return this.readUint(4);
  }

  peekUint16(): number {
    return new ByteReader(this.bytes.subarray(this.offset)).readUint16();
  }

  /** Reads a 32-bit count, then that many integers of `elementByteCount` bytes. */
  readArray(elementByteCount: number): number[] {
    const elements = [];
    for (let remainingCount = this.readUint32(); remainingCount > 0; remainingCount--) {
      elements.push(this.readUint(elementByteCount));
    }
    return elements;
  }

  /** Reads an 8-bit count, then that many UTF-16 code units, of which the last is NUL. */
  readString(): string {
    const codeUnits = Array.from({ length: this.readUint8() }, () => this.readUint16());
    return decodeTerminatedText(codeUnits);
  }
}

export function decodeTerminatedText(codeUnits: Iterable<number>): string {
  return String.fromCharCode(...codeUnits).split('\0')[0] ?? '';
}

export function concatBytes(chunks: ArrayLike<number>[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
