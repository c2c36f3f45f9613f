import { readFileSync } from 'node:fs';
import { EXPECTATIONS } from './expectations.js';

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Every operation in openapi.json. Deletions come last, so that the others find their resources. */
export const operations = Object.entries(paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId, parameters = [], requestBody }]) => ({
      operationId,
      method,
      path,
      parameters,
      mediaType: Object.keys(requestBody?.content ?? {})[0],
    })),
  )
  .sort((left, right) => (left.method === 'delete') - (right.method === 'delete'));

/** A well-formed request. `{id}` is the owner's resource that the path's first segment names. */
export function buildRequest({ operationId, path }, resources) {
  const request = EXPECTATIONS[operationId].buildRequest?.(resources) ?? {};
  const id = resources.ids[path.split('/')[1]];
  return {
    query: {},
    header: {},
    ...request,
    path: { ...resources.pathValues, id, ...request.path },
  };
}

export async function sendRequest(server, { method, path, mediaType }, request, token) {
  const url = new URL(
    server.url +
      path.replace(/{(\w+)}/g, (_match, name) =>
        encodeURIComponent(String(request.path[name]).toWellFormed()),
      ),
  );
  url.search = new URLSearchParams(request.query);
  const response = await fetch(url, {
    method: method.toUpperCase(),
    redirect: 'manual',
    headers: {
      ...(mediaType && { 'Content-Type': mediaType.replace('*/*', 'text/plain') }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...request.header,
    },
    body: mediaType === 'application/json' ? JSON.stringify(request.body) : request.body,
  });
  return { status: response.status, text: await response.text() };
}
