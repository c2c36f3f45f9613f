import fc from 'fast-check';
import { bibListFormSchema, parseBib } from './bibs';

it('ignores spaces, a prefix and leading zeros', () => {
  const prefix = fc.constantFrom('', ' ', '#', 'A', 'f-', '# B ');
  fc.assert(
    fc.property(prefix, fc.nat(4), fc.nat(999_999), (text, zeroCount, bib) => {
      expect(parseBib(`${text}${'0'.repeat(zeroCount)}${bib}\n`)).toBe(String(bib));
    }),
    { seed: 1 },
  );
});

it.each([
  'No. 1234',
  'nº 1234',
  'bib #1234',
  '1,234',
  '1.234',
  '12 34',
  '１２３４',
  '١٢٣٤',
  '१२३४',
])('reads %j', (text) => {
  expect(parseBib(text)).toBe('1234');
});

it.each(['', 'A', '1234567', '12.5', '-12'])('refuses %j', (text) => {
  expect(parseBib(text)).toBeNull();
});

it('reads a list with mixed separators and repeats', () => {
  expect(bibListFormSchema.parse({ bibs: ' 12, 034;A56\n12 ' }).bibs).toEqual(['12', '34', '56']);
});

it('names the entry of a list that is not a bib', () => {
  expect(bibListFormSchema.safeParse({ bibs: '12 3x4' }).error.issues[0].message).toContain('3x4');
});
