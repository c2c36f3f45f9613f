/** Arabic-Indic, Persian, Devanagari and Bengali: the number pad types these in their locales. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

/** Returns `text` with the digits of those scripts, and full-width digits, as 0 to 9. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\p{Nd}/gu, (digit) => {
    const offsets = ZERO_CODE_POINTS.map((codePoint) => digit.charCodeAt(0) - codePoint);
    return offsets.find((offset) => offset >= 0 && offset <= 9)?.toString() ?? digit;
  });
}
