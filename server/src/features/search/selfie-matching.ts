import { eq, inArray } from 'drizzle-orm';
import { compact, intersection, maxBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import type { AppContext } from '../../context.js';
import { faces } from '../../db/schema/faces.js';
import { averageVectors, computeDotProduct, normalizeVector } from '../../vision/vectors.js';
import type { ScoredFace } from './embedding-index.js';
import { countFaces, listFaces, type IndexedFace } from './face-repository.js';
import { getFaceThresholds, wearsOtherBib, type FaceThresholds } from './matching-rules.js';
import { listPhotoIdsWithBib, type FoundPhotos } from './results.js';

interface FaceMatch extends IndexedFace {
  similarity: number;
}

/** A match this far below the best one is not strong, however similar it is. */
const MAX_GAP_TO_BEST_MATCH = 0.3;
/** The runner's bib needs this many times the evidence of all other bibs together. */
const MIN_BIB_EVIDENCE_RATIO = 2;
/** Sunglasses or a turned head seldom bring a person below this cosine. Most strangers are. */
const MIN_RESEMBLANCE = 0.15;
/** A mean of several faces is closer to every face, so its matches need this much more. */
const EXPANSION_MARGIN = 0.03;

function getPhotoIds(matches: FaceMatch[]): string[] {
  return matches.map(({ photoId }) => photoId);
}

/** Returns the most similar face of each photo that has one of `minSimilarity`, best first. */
async function loadFaceMatches(
  context: AppContext,
  eventId: string,
  similarFaces: ScoredFace[],
  minSimilarity: number,
): Promise<FaceMatch[]> {
  const similarities = new Map(
    similarFaces
      .filter(({ similarity }) => similarity >= minSimilarity)
      .map(({ faceIndex, similarity }) => [faceIndex, similarity]),
  );
  const isMatch = inArray(faces.faceIndex, [...similarities.keys()]);
  const matches = (await listFaces(context.database, eventId, isMatch))
    .map((face) => ({ ...face, similarity: similarities.get(face.faceIndex)! }))
    .sort((a, b) => b.similarity - a.similarity);
  return uniqBy(matches, ({ photoId }) => photoId);
}

/** Returns the bib that `strongMatches` clearly agree on. Closer matches count for more. */
function electBib(strongMatches: FaceMatch[], thresholds: FaceThresholds): string | undefined {
  const sumEvidence = (isCounted: (face: FaceMatch) => boolean): number =>
    sumBy(
      strongMatches.filter(isCounted),
      ({ similarity }) => (similarity - thresholds.match) ** 2,
    );
  const margins = uniq(compact(strongMatches.map(({ bib }) => bib))).map((bib) => ({
    bib,
    margin:
      sumEvidence((face) => face.bib !== null && !wearsOtherBib(face, bib)) -
      sumEvidence((face) => wearsOtherBib(face, bib)) * MIN_BIB_EVIDENCE_RATIO,
  }));
  return maxBy(
    margins.filter(({ margin }) => margin > 0),
    ({ margin }) => margin,
  )?.bib;
}

/** False if most who wear `bib` look nothing like `selfie`: the bib is then a misread. */
async function isBibOfPerson(
  context: AppContext,
  eventId: string,
  bib: string,
  selfie: Float32Array,
): Promise<boolean> {
  const wearers = await listFaces(context.database, eventId, eq(faces.bib, bib));
  const similarWearers = wearers.filter(
    ({ embedding }) => computeDotProduct(normalizeVector(embedding), selfie) >= MIN_RESEMBLANCE,
  );
  return similarWearers.length >= wearers.length / 2;
}

/** Finds the photos of the person with embedding `selfie`, by their face and the bib they wear. */
export async function matchSelfie(
  context: AppContext,
  eventId: string,
  selfie: Float32Array,
): Promise<FoundPhotos> {
  const thresholds = getFaceThresholds(await countFaces(context.database, eventId));
  const { similarFaces, shortlist } = await context.faceCache.findSimilarFaces(eventId, selfie);
  const matches = await loadFaceMatches(context, eventId, similarFaces, thresholds.match);
  const bestSimilarity = matches[0]?.similarity ?? 0;
  const minStrongSimilarity = Math.max(thresholds.strong, bestSimilarity - MAX_GAP_TO_BEST_MATCH);
  const strongMatches = matches.filter(({ similarity }) => similarity >= minStrongSimilarity);
  if (strongMatches.length === 0) {
    return { directMatchType: 'face', directPhotoIds: getPhotoIds(matches), suggestedPhotoIds: [] };
  }

  const bib = electBib(strongMatches, thresholds);
  const agreesWithBib = (face: IndexedFace): boolean => !bib || !wearsOtherBib(face, bib);
  const isBibConfirmed = bib && (await isBibOfPerson(context, eventId, bib, selfie));
  const bibPhotoIds = isBibConfirmed ? await listPhotoIdsWithBib(context, eventId, bib) : [];

  // The strong matches show how the person looked on race day, which the selfie does not.
  const raceDayEmbeddings = strongMatches
    .filter(agreesWithBib)
    .map(({ embedding }) => normalizeVector(embedding));
  const raceDayQuery = averageVectors([selfie, ...raceDayEmbeddings]);
  const raceDayResult = await context.faceCache.findSimilarFaces(eventId, raceDayQuery, shortlist);
  const raceDayMatches = await loadFaceMatches(
    context,
    eventId,
    raceDayResult.similarFaces,
    thresholds.match + EXPANSION_MARGIN,
  );
  const suggestedPhotoIds = [...bibPhotoIds, ...getPhotoIds(raceDayMatches.filter(agreesWithBib))];

  // A weak match remains only if the bib or the race-day faces confirm it.
  const confirmedPhotoIds = intersection(getPhotoIds(matches), suggestedPhotoIds);
  const directPhotoIds = [...getPhotoIds(strongMatches), ...confirmedPhotoIds];
  return { directMatchType: 'face', directPhotoIds, suggestedPhotoIds };
}
