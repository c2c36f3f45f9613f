import { z } from 'zod';

/** A bib as typed or printed, such as `#A-0123`, reduced to its 1 to 6 digits (`123`). */
export const bibSchema = z
  .string()
  .max(32, { abort: true })
  .overwrite((text) =>
    text
      .normalize('NFKC')
      .replace(/\s+/g, '')
      .replace(/^#?(\p{L}+-?)?0*(?=\d)/u, ''),
  )
  .refine((bib) => /^\d{1,6}$/.test(bib), 'Expected a bib number of 1 to 6 digits')
  .describe('1 to 6 digits; spaces, a leading #, a letter prefix and leading zeros are dropped');
