/** The three requests of the tus 1.0 resumable upload protocol. */
import { encode as encodeBase64 } from 'js-base64';
import { createBinaryBody, type ApiClient } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';

const TUS_HEADER = { 'tus-resumable': '1.0.0' } as const;

function readHeader(response: Response, name: string): string {
  const value = response.headers.get(name);
  if (value === null) throw new Error(`The upload response has no ${name} header`);
  return value;
}

/** Returns the new photo's id. */
export async function createUpload(
  api: ApiClient,
  file: { eventId: string; filename: string; sizeBytes: number; presetId: string | null },
): Promise<string> {
  const presetMetadata = file.presetId ? `,presetId ${encodeBase64(file.presetId)}` : '';
  const { response } = await api.POST('/events/{id}/photos', {
    params: {
      path: { id: file.eventId },
      header: {
        ...TUS_HEADER,
        'upload-length': String(file.sizeBytes),
        'upload-metadata': `filename ${encodeBase64(file.filename)}${presetMetadata}`,
      },
    },
  });
  const location = readHeader(response, 'Location');
  return location.slice(location.lastIndexOf('/') + 1);
}

/** Returns the number of bytes that the server has, or null if the upload cannot be resumed. */
export async function fetchUploadOffset(api: ApiClient, id: string): Promise<number | null> {
  try {
    const { response } = await api.HEAD('/uploads/{id}', {
      params: { path: { id }, header: TUS_HEADER },
    });
    return Number(readHeader(response, 'Upload-Offset'));
  } catch (error) {
    // A refusal of HEAD carries no error code; creating the upload again reports the cause.
    if (error instanceof ApiError && [403, 404, 409].includes(error.status)) return null;
    throw error;
  }
}

/** Appends from `offset`, with the body that `sendWithBody` supplies, and returns the new offset. */
export async function appendToUpload(
  api: ApiClient,
  { id, offset }: { id: string; offset: number },
  sendWithBody: (request: Request) => Promise<Response>,
): Promise<number> {
  const { response } = await api.PATCH('/uploads/{id}', {
    params: { path: { id }, header: { ...TUS_HEADER, 'upload-offset': String(offset) } },
    ...createBinaryBody(new Uint8Array(), 'application/offset+octet-stream'),
    fetch: sendWithBody,
  });
  return Number(readHeader(response, 'Upload-Offset'));
}
