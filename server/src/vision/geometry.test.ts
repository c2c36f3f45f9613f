import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  computeDistance,
  computeOverlap,
  convertToBoxOffset,
  convertToImagePoint,
  fitTemplateBox,
  getImageBox,
  scaleBox,
  suppressOverlaps,
} from './geometry.js';

const coordinate = fc.integer({ min: -2000, max: 2000 });
const length = fc.integer({ min: 1, max: 2000 });
const anyPoint = fc.record({ x: coordinate, y: coordinate });
const angleRad = fc.double({ min: -3, max: 3, noNaN: true });
const anyBox = fc.record({ center: anyPoint, width: length, height: length, angleRad });

it('converts a point to a box’s axes and back', () => {
  fc.assert(
    fc.property(anyBox, anyPoint, (box, point) => {
      const result = convertToImagePoint(box, convertToBoxOffset(box, point));
      expect(computeDistance(result, point)).toBeCloseTo(0);
    }),
    { seed: 1 },
  );
});

it('gives a box inside another an overlap of 1', () => {
  fc.assert(
    fc.property(anyBox, (box) => {
      expect(computeOverlap(box, scaleBox(box, 0.3))).toBeCloseTo(1);
    }),
    { seed: 1 },
  );
});

it('recovers the rotation, scale and position of a template', () => {
  const templatePoints = [
    { x: 0.3, y: 0.4 },
    { x: 0.7, y: 0.4 },
    { x: 0.5, y: 0.9 },
  ];
  fc.assert(
    fc.property(anyBox, (box) => {
      const pairs = templatePoints.map((template) => ({
        template,
        image: convertToImagePoint(box, {
          x: (template.x - 0.5) * box.width,
          y: (template.y - 0.5) * box.width,
        }),
      }));

      expect(fitTemplateBox(getImageBox({ width: 1, height: 1 }), pairs)).toMatchObject({
        center: { x: expect.closeTo(box.center.x), y: expect.closeTo(box.center.y) },
        width: expect.closeTo(box.width),
        angleRad: expect.closeTo(box.angleRad),
      });
    }),
    { seed: 1 },
  );
});

it('keeps the first of two overlapping boxes and a separate one', () => {
  const [first, overlapping, separate] = [0, 2, 30].map((x) => ({
    box: { center: { x, y: 0 }, width: 10, height: 10, angleRad: 0 },
  }));

  expect(suppressOverlaps([first, overlapping, separate], 0.5)).toEqual([first, separate]);
});
