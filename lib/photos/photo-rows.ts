import { chunk, partition } from 'es-toolkit';
import type { PhotoMatch } from './queries';

type MatchRow = { type: 'photos'; matches: PhotoMatch[] } | { type: 'suggestionHeading' };

/** Pairs photos in order. With an odd count, a landscape one takes a whole row, if one can. */
export function buildPhotoRows<Photo extends { width: number; height: number }>(
  photos: Photo[],
): Photo[][] {
  const singleIndex = photos.findIndex(
    ({ width, height }, index) => index % 2 === 0 && width > height,
  );
  if (photos.length % 2 === 0 || singleIndex === -1) return chunk(photos, 2);
  return [
    ...chunk(photos.slice(0, singleIndex + 1), 2),
    ...chunk(photos.slice(singleIndex + 1), 2),
  ];
}

function buildSection(matches: PhotoMatch[]): MatchRow[] {
  return buildPhotoRows(matches).map((rowMatches) => ({ type: 'photos', matches: rowMatches }));
}

/** Lays matches out in rows, with the suggested ones under a heading of their own. */
export function buildMatchRows(matches: PhotoMatch[]): MatchRow[] {
  const [suggestions, directMatches] = partition(
    matches,
    ({ matchType }) => matchType === 'suggested',
  );
  if (suggestions.length === 0) return buildSection(directMatches);
  return [
    ...buildSection(directMatches),
    { type: 'suggestionHeading' },
    ...buildSection(suggestions),
  ];
}
