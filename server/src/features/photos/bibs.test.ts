import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bibSchema } from './bibs.js';

it('drops spaces, a leading #, a letter prefix and leading zeros', () => {
  const prefix = fc.constantFrom('', ' ', '#', '# ', 'A', 'f-', '#VIP ', '00', 'M 0');
  fc.assert(
    fc.property(prefix, fc.nat(999_999), (text, number) => {
      expect(bibSchema.parse(`${text}${number}\n`)).toBe(String(number));
    }),
    { seed: 1 },
  );
});

it('accepts full-width digits', () => {
  expect(bibSchema.parse('１２３')).toBe('123');
});

it.each(['', '#', 'ABC', '1234567', '12A', '-5', '1.5'])('rejects %j', (text) => {
  expect(bibSchema.safeParse(text).success).toBe(false);
});
