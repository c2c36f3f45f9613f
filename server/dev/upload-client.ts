/** A tus client for the seed, tests and benchmarks. */
import { setTimeout as delay } from 'node:timers/promises';
import { Metadata } from '@tus/server';
import { chunk } from 'es-toolkit';
import { photoListSchema, type Photo } from '../src/features/photos/schemas.js';

export interface ApiSession {
  apiUrl: string;
  token: string;
}

const DEFAULT_FILENAME = 'IMG_0001.JPG';
const POLL_INTERVAL_MS = 100;
const MAX_STATUS_BATCH_SIZE = 200;

export const TUS_HEADER = { 'Tus-Resumable': '1.0.0' };

export function buildCreationHeaders(
  sizeBytes: number,
  metadata: Record<string, string> = { filename: DEFAULT_FILENAME },
): Record<string, string> {
  return {
    ...TUS_HEADER,
    'Upload-Length': String(sizeBytes),
    'Upload-Metadata': Metadata.stringify(metadata),
  };
}

export function buildChunkHeaders(offset: number): Record<string, string> {
  return {
    ...TUS_HEADER,
    'Upload-Offset': String(offset),
    'Content-Type': 'application/offset+octet-stream',
  };
}

export async function sendRequest(
  session: ApiSession,
  path: string,
  request: RequestInit & { headers: Record<string, string> },
): Promise<Response> {
  const response = await fetch(session.apiUrl + path, {
    ...request,
    headers: { ...request.headers, Authorization: `Bearer ${session.token}` },
  });
  if (response.ok) return response;
  throw new Error(
    `${request.method} ${path} returned ${response.status}: ${await response.text()}`,
  );
}

/** Uploads `contents` in one chunk and returns the photo id. Processing follows in the worker. */
export async function uploadPhoto(
  session: ApiSession,
  eventId: string,
  contents: Uint8Array,
  filename = DEFAULT_FILENAME,
  presetId?: string,
): Promise<string> {
  const creation = await sendRequest(session, `/events/${eventId}/photos`, {
    method: 'POST',
    headers: buildCreationHeaders(contents.length, { filename, ...(presetId && { presetId }) }),
  });
  const photoId = creation.headers.get('Location')?.split('/').at(-1);
  if (!photoId) throw new Error('The creation response has no Location header');
  await sendRequest(session, `/uploads/${photoId}`, {
    method: 'PATCH',
    headers: buildChunkHeaders(0),
    body: new Uint8Array(contents),
  });
  return photoId;
}

async function fetchPhotos(session: ApiSession, photoIds: string[]): Promise<Photo[]> {
  const response = await sendRequest(session, '/photos/statuses', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ids: photoIds }),
  });
  return photoListSchema.parse(await response.json()).items;
}

/** Returns the photos, in no particular order, once each is on sale or has failed. */
export async function waitUntilProcessed(
  session: ApiSession,
  photoIds: string[],
): Promise<Photo[]> {
  const processedPhotos: Photo[] = [];
  for (const batchIds of chunk(photoIds, MAX_STATUS_BATCH_SIZE)) {
    let batch = await fetchPhotos(session, batchIds);
    while (batch.some(({ status }) => status === 'processing')) {
      await delay(POLL_INTERVAL_MS);
      batch = await fetchPhotos(session, batchIds);
    }
    processedPhotos.push(...batch);
  }
  return processedPhotos;
}
