import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { deburr } from 'es-toolkit';

/**
 * Returns `text` without case or accents, for storing beside the original and for queries.
 * Apostrophes are dropped and dashes become spaces, because keyboards type several forms of each.
 */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/['‘’]/g, '')
    .replace(/[\s\p{Dash},]+/gu, ' ')
    .trim();
}

/** Matches rows whose `normalizedText` contains every word of `query`, literally and in any order. */
export function containsAllWords(normalizedText: SQLWrapper, query: string): SQL | undefined {
  const words = normalizeSearchText(query).split(' ');
  // `like` can use a trigram index, which `strpos` cannot.
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return and(...patterns.map((pattern) => sql`${normalizedText} like ${pattern}`));
}
