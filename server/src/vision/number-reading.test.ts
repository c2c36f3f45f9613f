import fc from 'fast-check';
import { expect, it } from 'vitest';
import { electNumber, parseBibText } from './number-reading.js';

function createReadings(...texts) {
  return texts.map((text) => ({ text, confidence: 1 }));
}

it('drops a letter prefix and leading zeros', () => {
  const prefix = fc.constantFrom('', '#', 'A', 'F-', 'M ', '00', 'B0');
  fc.assert(
    fc.property(prefix, fc.integer({ min: 1, max: 999_999 }), (text, number) => {
      expect(parseBibText(text + number)).toBe(String(number));
    }),
    { seed: 1 },
  );
});

it.each(['1:33', '21.1', '10K', 'KM 5', 'RUN 2026', '000', '1234567'])(
  'does not take %j for a bib',
  (text) => {
    expect(parseBibText(text)).toBeNull();
  },
);

it('elects the number of most readings', () => {
  const readings = createReadings('13717', '3717', '3717', '3717');

  expect(electNumber(readings)).toMatchObject({ number: '3717', confidence: 0.75 });
});

it('elects no number if all readings differ', () => {
  expect(electNumber(createReadings('621', '821', '21', 'G21X'))).toBeUndefined();
});
