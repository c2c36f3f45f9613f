import { expect, it } from 'vitest';
import { assignWearers } from './bib-placement.js';

function createBox(x, y, height) {
  return { center: { x, y }, width: height, height, angleRad: 0 };
}

const face = createBox(500, 200, 100);

it('gives a bib to the face above it rather than to a neighbour', () => {
  const number = createBox(510, 480, 52);

  expect(assignWearers([number], [createBox(590, 200, 100), face]).get(number)).toBe(face);
});

it('gives a face only its most plausible number', () => {
  const number = createBox(500, 480, 52);

  expect([...assignWearers([createBox(600, 480, 35), number], [face]).keys()]).toEqual([number]);
});

it.each([
  ['beside the head', createBox(600, 200, 52)],
  ['beside the body', createBox(700, 480, 52)],
  ['too small', createBox(500, 480, 15)],
])('gives nobody a number that is %s', (_name, number) => {
  expect(assignWearers([number], [face]).size).toBe(0);
});
