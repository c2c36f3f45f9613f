import { expect, it } from 'vitest';
import { getImageBox } from './geometry.js';
import { buildPyramid, sampleBox } from './image-pyramid.js';

const RED_PLANE = [{ channelIndex: 0, mean: 0, deviation: 1 }];
const BOX = { center: { x: 100.5, y: 100 }, width: 40, height: 20, angleRad: 0 };

function createImage(side, getValueAtX) {
  const data = Buffer.alloc(side * side * 3).map((_, index) =>
    getValueAtX(Math.floor(index / 3) % side),
  );
  return { data, width: side, height: side };
}

it.each([
  ['an upright box', BOX, [90, 110]],
  ['a mirrored box', { ...BOX, width: -40 }, [110, 90]],
  ['a rotated box', { ...BOX, angleRad: Math.PI / 2 }, [100, 100]],
  ['a box that is partly outside', { ...BOX, center: { x: 199.5, y: 100 } }, [189, 0]],
])('samples %s of a horizontal gradient', (_name, box, expected) => {
  const samples = sampleBox([createImage(200, (x) => x)], box, { width: 2, height: 1 }, RED_PLANE);

  expect([...samples]).toEqual(expected);
});

it('reduces fine stripes to grey instead of aliasing them', async () => {
  const image = createImage(800, (x) => (x % 2) * 254);

  const samples = sampleBox(
    await buildPyramid(image),
    getImageBox(image),
    { width: 7, height: 7 },
    RED_PLANE,
  );

  expect(Math.max(...samples.map((value) => Math.abs(value - 127)))).toBeLessThan(3);
});
