import fc from 'fast-check';
import { ART_CANVAS } from '@/constants/art';
import { adjustCrop, CENTERED_CROP, getCoverSize } from './crop';

const sidePx = fc.integer({ min: 1, max: 8000 });
const offset = fc.integer({ min: -2000, max: 2000 });
const gestureStep = fc.record({
  zoom: fc.double({ min: 0.1, max: 5, noNaN: true }),
  x: offset,
  y: offset,
});

it('keeps the canvas covered after any gestures', () => {
  fc.assert(
    fc.property(
      fc.record({ width: sidePx, height: sidePx }),
      fc.array(gestureStep),
      (photo, steps) => {
        const { zoom, x, y } = steps.reduce(
          (crop, step) => adjustCrop(photo, crop, step),
          CENTERED_CROP,
        );
        const { width, height } = getCoverSize(photo);

        expect(width * zoom - 2 * Math.abs(x)).toBeGreaterThan(ART_CANVAS.width - 1e-6);
        expect(height * zoom - 2 * Math.abs(y)).toBeGreaterThan(ART_CANVAS.height - 1e-6);
      },
    ),
    { seed: 1 },
  );
});

it('zooms around the centre of the canvas', () => {
  const crop = adjustCrop({ width: 3000, height: 2000 }, { zoom: 1, x: 100, y: 0 }, { zoom: 2 });

  expect(crop).toEqual({ zoom: 2, x: 200, y: 0 });
});
