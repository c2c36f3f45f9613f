import { createSpeedScale } from './speed-scale';

it('spreads uneven splits over the whole range of lengths', () => {
  const getLength = createSpeedScale([2, 4], [40, 100]);

  expect([2, 3, 4].map(getLength)).toEqual([40, 70, 100]);
});

it('keeps the bars of an even run nearly equal', () => {
  const getLength = createSpeedScale([3.96, 4], [40, 100]);

  expect(getLength(3.96)).toBeCloseTo(96);
});
