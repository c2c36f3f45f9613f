import fc from 'fast-check';
import { expect, it } from 'vitest';
import { normalizeSearchText } from './search-text.js';

const latinText = fc.string({ unit: fc.constantFrom(...'abzABZéÉñÑøØłŁçÇüÜ09 -') });

it('gives one result for any case and Unicode form', () => {
  fc.assert(
    fc.property(latinText, (text) => {
      expect(normalizeSearchText(text.toUpperCase().normalize('NFD'))).toBe(
        normalizeSearchText(text),
      );
    }),
    { seed: 1 },
  );
});
