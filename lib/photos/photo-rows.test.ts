import fc from 'fast-check';
import { buildPhotoRows } from './photo-rows';

it('keeps every photo, in order, in the fewest rows of two', () => {
  const photoList = fc.array(fc.record({ width: fc.nat(6000), height: fc.nat(6000) }));
  fc.assert(
    fc.property(photoList, (photos) => {
      const rows = buildPhotoRows(photos);

      expect(rows.flat()).toEqual(photos);
      expect(rows).toHaveLength(Math.ceil(photos.length / 2));
    }),
    { seed: 1 },
  );
});
