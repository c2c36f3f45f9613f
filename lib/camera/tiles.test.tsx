import { listTileRegions } from './tiles';

it('covers a large photo with overlapping tiles of at most 2,048 px', () => {
  expect(listTileRegions({ width: 1920, height: 2560 })).toEqual([
    { originX: 0, originY: 0, width: 1920, height: 2048 },
    { originX: 0, originY: 2032, width: 1920, height: 528 },
  ]);
});
