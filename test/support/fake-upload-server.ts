import { Buffer } from 'node:buffer';
import { createErrorResponse, createFakeNetwork } from './fake-api';

function parseMetadata(header) {
  const pairs = header.split(',').map((pair) => pair.split(' '));
  return Object.fromEntries(
    pairs.map(([key, value]) => [key, Buffer.from(value, 'base64').toString()]),
  );
}

/**
 * A `NetworkService` with the upload routes. `photos` holds each upload's metadata and bytes, and
 * `outcome` is the status of every photo. A test replaces `interceptRequest` to cause a failure.
 */
export function createFakeUploadServer() {
  const network = createFakeNetwork({ 'GET /health': {} });
  const photos = [];

  async function handleRequest(request) {
    const [, resource, id] = new URL(request.url).pathname.split('/');
    if (resource === 'events') {
      photos.push({
        ...parseMetadata(request.headers.get('Upload-Metadata')),
        bytes: Buffer.alloc(0),
      });
      return new Response(null, {
        status: 201,
        headers: { Location: `/uploads/${photos.length - 1}` },
      });
    }
    if (resource === 'photos') {
      const { ids } = await request.json();
      return Response.json({ items: ids.map((photoId) => ({ id: photoId, ...server.outcome })) });
    }
    if (resource !== 'uploads') return network.sendRequest(request);

    const photo = photos[id];
    if (request.method === 'PATCH') {
      const body = Buffer.from(await request.arrayBuffer());
      if (Number(request.headers.get('Upload-Offset')) !== photo.bytes.length) {
        return createErrorResponse(409, 'upload_offset_mismatch');
      }
      photo.bytes = Buffer.concat([photo.bytes, body.subarray(0, server.maxBodyBytes)]);
      if (body.length > server.maxBodyBytes) throw new TypeError('The connection was reset');
    }
    return new Response(null, { status: 204, headers: { 'Upload-Offset': photo.bytes.length } });
  }

  const server = {
    ...network,
    photos,
    outcome: { status: 'onSale', failureReason: null },
    maxBodyBytes: Infinity,
    interceptRequest: () => undefined,
    sendRequest: async (request) => server.interceptRequest(request) ?? handleRequest(request),

    /** Answers each request of `method` with `respond`, until the returned function is called. */
    interceptMethod(method, respond) {
      server.interceptRequest = (request) => (request.method === method ? respond() : undefined);
      return () => (server.interceptRequest = () => undefined);
    },
    stallTransfers: () => server.interceptMethod('PATCH', () => new Promise(() => {})),
  };
  return server;
}
