import { clampUnit, type ColorTransform } from './style.js';

/** A stored value is the 8-bit output with 8 fractional bits. */
const FRACTION_SCALE = 256;
const BYTES_PER_NODE = 6;
const COLOR_COUNT = 1 << 24;

/** Samples `transform` on a `size`³ grid: little-endian u16 RGB triples, red varying fastest. */
export function buildLut(transform: ColorTransform, size: number): Buffer {
  const lut = Buffer.alloc(size ** 3 * BYTES_PER_NODE);
  const step = 1 / (size - 1);
  let offset = 0;
  for (let blue = 0; blue < size; blue++) {
    for (let green = 0; green < size; green++) {
      for (let red = 0; red < size; red++) {
        for (const value of transform([red * step, green * step, blue * step])) {
          offset = lut.writeUInt16LE(Math.round(clampUnit(value) * 255 * FRACTION_SCALE), offset);
        }
      }
    }
  }
  return lut;
}

/** Returns a function from 8-bit RGB to the LUT's output as 0xRRGGBB, by tetrahedral interpolation. */
function createSampler(lut: Buffer): (red: number, green: number, blue: number) => number {
  const size = Math.round(Math.cbrt(lut.length / BYTES_PER_NODE));
  const table = new Uint16Array(new Uint8Array(lut).buffer);
  const [redStride, greenStride, blueStride] = [3, 3 * size, 3 * size * size];

  // For each 8-bit level: the grid node below it, and its distance from that node out of 256.
  const positions = Array.from({ length: 256 }, (_value, level) => (level * (size - 1)) / 255);
  const nodes = Int32Array.from(positions, (position) => Math.min(position, size - 2));
  const weights = Int32Array.from(positions, (position, level) =>
    Math.round((position - nodes[level]!) * 256),
  );

  return (red, green, blue) => {
    const redWeight = weights[red]!;
    const greenWeight = weights[green]!;
    const blueWeight = weights[blue]!;
    const high = Math.max(redWeight, greenWeight, blueWeight);
    const low = Math.min(redWeight, greenWeight, blueWeight);
    const middle = redWeight + greenWeight + blueWeight - high - low;

    // The tetrahedron runs from the cell's first corner to its last, along the axes in order of weight.
    const first = nodes[red]! * redStride + nodes[green]! * greenStride + nodes[blue]! * blueStride;
    const last = first + redStride + greenStride + blueStride;
    const second =
      first + (high === redWeight ? redStride : high === greenWeight ? greenStride : blueStride);
    const third =
      last - (low === blueWeight ? blueStride : low === greenWeight ? greenStride : redStride);

    let color = 0;
    for (let channel = 0; channel < 3; channel++) {
      const sum =
        table[first + channel]! * (256 - high) +
        table[second + channel]! * (high - middle) +
        table[third + channel]! * (middle - low) +
        table[last + channel]! * low;
      color = (color << 8) | ((sum + 0x8000) >> 16);
    }
    return color;
  };
}

/**
 * Returns a function from a row of `width` RGB pixels to their outputs, with 0xRRGGBB in the low
 * bits. Each call overwrites the previous result.
 */
export function createColorMapper(
  lut: Buffer,
  width: number,
): (pixels: Uint8ClampedArray) => Int32Array {
  const sampleColor = createSampler(lut);
  // A photo repeats its colours, so each is sampled once. Bit 24 marks an entry as filled.
  const sampledColors = new Int32Array(COLOR_COUNT);
  const inputs = new Int32Array(width);
  const outputs = new Int32Array(width);
  return (pixels) => {
    // Without a branch in this loop, the processor overlaps its cache misses.
    for (let column = 0, offset = 0; column < width; column++, offset += 3) {
      const input = (pixels[offset]! << 16) | (pixels[offset + 1]! << 8) | pixels[offset + 2]!;
      inputs[column] = input;
      outputs[column] = sampledColors[input]!;
    }
    for (let column = outputs.indexOf(0); column !== -1; column = outputs.indexOf(0, column)) {
      const input = inputs[column]!;
      sampledColors[input] =
        COLOR_COUNT | sampleColor(input >> 16, (input >> 8) & 255, input & 255);
      outputs[column] = sampledColors[input];
    }
    return outputs;
  };
}
