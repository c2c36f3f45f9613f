import { customAlphabet } from 'nanoid';
import { z } from 'zod';

/** Eight characters of Crockford's base 32, which has no I, L, O or U to misread. */
export const generateJoinCode = customAlphabet('0123456789ABCDEFGHJKMNPQRSTVWXYZ', 8);

export const joinCodeSchema = z
  .string()
  .max(100)
  .overwrite((text) =>
    text
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, '')
      .replace(/[IL]/g, '1')
      .replace(/O/g, '0'),
  )
  .describe('Case, spaces and hyphens are ignored');
