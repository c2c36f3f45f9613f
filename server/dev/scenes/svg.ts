/** Each `draw…` function in this directory returns SVG markup; each `build…` returns path data. */
import { createHash } from 'node:crypto';
import { interpolateRgb } from 'd3-interpolate';
import { curveCatmullRomClosed, line } from 'd3-shape';
import { range } from 'es-toolkit';

export type Point = [x: number, y: number];

const SHADOW_COLOR = '#3a0f2e';

function createElementId(definition: string): string {
  return `id${createHash('md5').update(definition).digest('hex')}`;
}

export function mixColors(from: string, to: string, fraction: number): string {
  return interpolateRgb(from, to)(fraction);
}

export function darkenColor(color: string, fraction: number): string {
  return mixColors(color, SHADOW_COLOR, fraction);
}

export function buildPolygon(points: Point[]): string {
  return `M${points.join('L')}Z`;
}

export function buildSmoothOutline(points: Point[]): string {
  return line().curve(curveCatmullRomClosed)(points) ?? '';
}

export function drawGroup(transform: string, ...children: string[]): string {
  return `<g transform="${transform}">${children.join('')}</g>`;
}

/** Draws `children` and their reflection in the vertical axis. */
export function drawMirrored(...children: string[]): string {
  return children.join('') + drawGroup('scale(-1 1)', ...children);
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return range(count).map(drawItem).join('');
}

export function drawShape(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawLine(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawEllipse(
  [x, y]: Point,
  [radiusX, radiusY]: Point,
  fill: string,
  opacity = 1,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawCircle(center: Point, radius: number, fill: string, opacity = 1): string {
  return drawEllipse(center, [radius, radius], fill, opacity);
}

/** An ellipse that fades out towards its edge. It costs far less to render than a blur filter. */
export function drawGlow(center: Point, radii: Point, color: string, opacity: number): string {
  const id = createElementId(`glow ${color}`);
  const stops = [1, 0.84, 0.48, 0.14, 0].map(
    (alpha, index) => `<stop offset="${index / 4}" stop-color="${color}" stop-opacity="${alpha}"/>`,
  );
  const gradient = `<radialGradient id="${id}">${stops.join('')}</radialGradient>`;
  return gradient + drawEllipse(center, radii, `url(#${id})`, opacity);
}

/** Fills `path` with `colors`, evenly spaced from top to bottom. */
export function drawGradient(path: string, colors: string[], opacity = 1): string {
  const id = createElementId(`gradient ${colors.join()}`);
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const gradient = `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
  return gradient + drawShape(path, `url(#${id})`, opacity);
}

function drawUnion(paths: string[], fill: string): string {
  return paths.map((path) => drawShape(path, fill)).join('');
}

/** Draws `children` inside `paths` only. Paths that overlap must all run clockwise. */
export function drawClipped(paths: string[], ...children: string[]): string {
  const id = createElementId(`clip ${paths.join()}`);
  return `<clipPath id="${id}">${drawUnion(paths, 'black')}</clipPath><g clip-path="url(#${id})">${children.join('')}</g>`;
}

/** Draws the union of `paths` as a solid that is lit from the left by `lightColor`. */
export function drawSolid(
  paths: string[],
  color: string,
  lightColor: string,
  ...details: string[]
): string {
  return (
    drawGroup('translate(-2 -1)', drawUnion(paths, mixColors(color, lightColor, 0.7))) +
    drawClipped(
      paths,
      drawUnion(paths, darkenColor(color, 0.24)),
      drawGroup('translate(-5 -1)', drawUnion(paths, darkenColor(color, 0.12))),
      drawGroup('translate(-12 -2)', drawUnion(paths, color)),
      ...details,
    )
  );
}
