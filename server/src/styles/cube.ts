/** Reads the Adobe and the DaVinci Resolve dialects of the .cube format. */
import { buildLut } from './lut.js';
import { PresetError } from './preset-error.js';
import { clampUnit, mapChannels, type ColorTransform, type Rgb } from './style.js';

const MAX_SIZES = { '1D': 65_536, '3D': 65 };

/** A table that is not already a plain 3D grid is sampled at every fifth 8-bit level. */
const RESAMPLING_SIZE = 52;

interface Table {
  size: number;
  rows: Rgb[];
  domainMin: Rgb;
  domainMax: Rgb;
}

type Keywords = Map<string, number[]>;

function throwMalformed(message: string): never {
  throw new PresetError('preset_malformed', message);
}

function readLines(text: string): { keywords: Keywords; rows: Rgb[] } {
  const keywords: Keywords = new Map();
  const rows: Rgb[] = [];
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    const words = line.replace(/#.*/, '').trim().split(/\s+/);
    const firstWord = words[0]!;
    if (/^[a-z]/i.test(firstWord))
      keywords.set(firstWord.toUpperCase(), words.slice(1).map(Number));
    else if (firstWord !== '') {
      const row = words.map(Number);
      if (row.length !== 3 || !row.every(Number.isFinite))
        throwMalformed(`Line ${index + 1} does not hold three numbers`);
      rows.push(row as Rgb);
    }
  }
  return { keywords, rows };
}

/** Removes the rows of the `kind` table from the start of `rows`. Returns null if there is none. */
function takeTable(keywords: Keywords, rows: Rgb[], kind: keyof typeof MAX_SIZES): Table | null {
  const size = keywords.get(`LUT_${kind}_SIZE`)?.[0];
  if (size === undefined) return null;
  if (!Number.isInteger(size) || size < 2)
    throwMalformed(`LUT_${kind}_SIZE must be an integer of at least 2, received ${size}`);
  if (size > MAX_SIZES[kind])
    throw new PresetError(
      'preset_too_large',
      `LUT_${kind}_SIZE must be at most ${MAX_SIZES[kind]}, received ${size}`,
    );
  const rowCount = kind === '1D' ? size : size ** 3;
  if (rows.length < rowCount)
    throwMalformed(`The ${kind} table needs ${rowCount} rows, but has ${rows.length}`);

  const [min = 0, max = 1] = keywords.get(`LUT_${kind}_INPUT_RANGE`) ?? [];
  const domainMin = mapChannels(
    [min, min, min],
    (value, channel) => keywords.get('DOMAIN_MIN')?.[channel] ?? value,
  );
  const domainMax = mapChannels(
    [max, max, max],
    (value, channel) => keywords.get('DOMAIN_MAX')?.[channel] ?? value,
  );
  if (!domainMin.every((value, channel) => Number.isFinite(value) && value < domainMax[channel]!))
    throwMalformed('The domain is empty');
  return { size, rows: rows.splice(0, rowCount), domainMin, domainMax };
}

/** Returns, for each channel of `color`, the node below it and its distance from that node. */
function locateColor(
  { size, domainMin, domainMax }: Table,
  color: Rgb,
): { nodes: Rgb; weights: Rgb } {
  const positions = mapChannels(
    color,
    (value, channel) =>
      clampUnit((value - domainMin[channel]) / (domainMax[channel] - domainMin[channel])) *
      (size - 1),
  );
  const nodes = mapChannels(positions, (position) => Math.min(Math.floor(position), size - 2));
  return {
    nodes,
    weights: mapChannels(positions, (position, channel) => position - nodes[channel]),
  };
}

function interpolateValues(from: number, to: number, weight: number): number {
  return from + (to - from) * weight;
}

function sampleCurves(table: Table, color: Rgb): Rgb {
  const { nodes, weights } = locateColor(table, color);
  return mapChannels(nodes, (node, channel) =>
    interpolateValues(table.rows[node]![channel], table.rows[node + 1]![channel], weights[channel]),
  );
}

function sampleGrid(table: Table, color: Rgb): Rgb {
  const { size, rows } = table;
  const { nodes, weights } = locateColor(table, color);
  const firstRow = nodes[0] + size * (nodes[1] + size * nodes[2]);
  return mapChannels(color, (_value, channel) => {
    const sampleLine = (row: number): number =>
      interpolateValues(rows[row]![channel], rows[row + 1]![channel], weights[0]);
    const samplePlane = (row: number): number =>
      interpolateValues(sampleLine(row), sampleLine(row + size), weights[1]);
    return interpolateValues(
      samplePlane(firstRow),
      samplePlane(firstRow + size * size),
      weights[2],
    );
  });
}

/** Returns the file's 1D table, its 3D table, or the one followed by the other, as one LUT. */
export function parseCube(text: string): Buffer {
  const { keywords, rows } = readLines(text);
  const curves = takeTable(keywords, rows, '1D');
  const grid = takeTable(keywords, rows, '3D');
  if (!curves && !grid) throwMalformed('The file has neither LUT_1D_SIZE nor LUT_3D_SIZE');
  if (rows.length > 0)
    throwMalformed(`The file has ${rows.length} rows more than its size declares`);

  const transformColor: ColorTransform = (color) => {
    const shapedColor = curves ? sampleCurves(curves, color) : color;
    return grid ? sampleGrid(grid, shapedColor) : shapedColor;
  };
  const isPlainGrid =
    grid &&
    !curves &&
    grid.domainMin.every((min) => min === 0) &&
    grid.domainMax.every((max) => max === 1);
  return buildLut(transformColor, isPlainGrid ? grid.size : RESAMPLING_SIZE);
}
