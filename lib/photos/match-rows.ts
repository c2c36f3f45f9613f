import { chunk, partition } from 'es-toolkit';
import type { PhotoMatch } from './queries';

export type MatchRow = { type: 'photos'; matches: PhotoMatch[] } | { type: 'suggestionHeading' };

const COLUMN_COUNT = 2;

function buildPhotoRows(matches: PhotoMatch[]): MatchRow[] {
  return chunk(matches, COLUMN_COUNT).map((rowMatches) => ({
    type: 'photos',
    matches: rowMatches,
  }));
}

/** Lays matches out in pairs, with the suggested ones under a heading of their own. */
export function buildMatchRows(matches: PhotoMatch[]): MatchRow[] {
  const [suggestions, directMatches] = partition(
    matches,
    ({ matchType }) => matchType === 'suggested',
  );
  if (suggestions.length === 0) return buildPhotoRows(directMatches);
  return [
    ...buildPhotoRows(directMatches),
    { type: 'suggestionHeading' },
    ...buildPhotoRows(suggestions),
  ];
}
