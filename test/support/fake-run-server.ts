import { gunzipSync } from 'node:zlib';
import { omit } from 'es-toolkit';
import { createErrorResponse } from './fake-api';

const PAGE_SIZE = 2;

async function readBody(request) {
  if (!request.headers.has('Content-Encoding')) return request.json();
  return JSON.parse(gunzipSync(await request.arrayBuffer()));
}

/**
 * A `NetworkService` with the run routes of one user. `runs` maps each id to its run, or to null
 * for a tombstone. A test replaces `interceptRequest` to act before or after `handleRequest`.
 */
export function createFakeRunServer() {
  const runs = new Map();
  const changedIds = [];

  function listChanges(cursor) {
    const end = Math.min(cursor + PAGE_SIZE, changedIds.length);
    return Response.json({
      items: changedIds.slice(cursor, end).map((id) => ({ id, run: runs.get(id) })),
      nextCursor: end < changedIds.length ? String(end) : null,
      syncCursor: end > cursor ? String(end) : null,
    });
  }

  async function handleRequest(request) {
    const { pathname, searchParams } = new URL(request.url);
    if (request.method === 'GET') return listChanges(Number(searchParams.get('cursor')));
    const id = pathname.split('/').at(-1);
    if (request.method === 'DELETE') runs.set(id, null);
    else if (runs.get(id) === null) return createErrorResponse(410, 'run_deleted');
    else runs.set(id, { ...runs.get(id), ...omit(await readBody(request), ['points', 'pauses']) });
    changedIds.push(id);
    return new Response(null, { status: 204 });
  }

  const server = {
    runs,
    handleRequest,
    interceptRequest: null,
    sendRequest: (request) => (server.interceptRequest ?? handleRequest)(request),
  };
  return server;
}
