import { z } from 'zod';
import { normalizeDigits } from '@/lib/format/digits';

const BIB_MESSAGE = 'Enter the 1 to 6 digits on your bib.';

/** Returns the digits of a typed bib such as `#A 0123` or `No. 1,234`, or null if it is not one. */
export function parseBib(text: string): string | null {
  const compactText = normalizeDigits(text)
    .replace(/\s/g, '')
    .replace(/(\d)[.,](\d{3})$/, '$1$2');
  return compactText.match(/^#?(?:\p{L}+[-.:#°]?)?0*(\d{1,6})$/u)?.[1] ?? null;
}

export const bibFormSchema = z.object({
  bib: z.string().transform(parseBib).pipe(z.string(BIB_MESSAGE)),
});

/** A photographer's list of bibs, separated by commas, semicolons or spaces. */
export const bibListFormSchema = z.object({
  bibs: z.string().transform((text, context) => {
    const bibs = new Set<string>();
    for (const word of text.split(/[\s,;]+/).filter(Boolean)) {
      const bib = parseBib(word);
      if (bib) bibs.add(bib);
      else context.addIssue(`“${word}” isn't a bib of 1 to 6 digits.`);
    }
    return [...bibs];
  }),
});
