import type { AppContext } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import { VisionOverloadError, type SelfieAnalysis } from '../../vision/types.js';
import { requireVisibleEvent } from '../events/access.js';
import { decodePhoto, UnusablePhotoError } from '../processing/decoding.js';
import { listMatches } from './results.js';
import type { PhotoMatch } from './schemas.js';
import { matchSelfie } from './selfie-matching.js';

export const SELFIE_SEARCH_LIMIT_PER_USER: RateLimit = {
  name: 'search-selfie',
  maxRequestCount: 1000,
  windowS: 24 * 60 * 60,
};

const SELFIE_LONG_SIDE_PX = 800;

async function analyzeSelfieFile(context: AppContext, file: Buffer): Promise<SelfieAnalysis> {
  try {
    const { image } = await decodePhoto(file, SELFIE_LONG_SIDE_PX);
    return await context.vision.analyzeSelfie(image);
  } catch (error) {
    if (error instanceof UnusablePhotoError) throw new ApiError('invalid_image', error.message);
    if (error instanceof VisionOverloadError) {
      throw new ApiError('service_unavailable', error.message, { 'Retry-After': '5' });
    }
    throw error;
  }
}

/** `file` and its embedding reach no file, query, job or log, and nothing refers to them after. */
export async function searchBySelfie(
  context: AppContext,
  user: UserRow,
  eventId: string,
  file: Buffer,
): Promise<PhotoMatch[]> {
  await requireVisibleEvent(context.database, user, eventId);
  await enforceRateLimit(context, SELFIE_SEARCH_LIMIT_PER_USER, user.id);
  const analysis = await analyzeSelfieFile(context, file);
  if (analysis.outcome === 'no_face') throw new ApiError('no_face_found', 'The image has no face');
  if (analysis.outcome === 'multiple_faces') {
    throw new ApiError('multiple_faces_found', 'The image has more than one prominent face');
  }
  const foundPhotos = await matchSelfie(context, eventId, analysis.embedding);
  return (await listMatches(context, user, foundPhotos)).items;
}
