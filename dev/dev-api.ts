import { ApiError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';

export const DEFAULT_API_PORT = 4000;

/** Calls a route of the dev server. These routes are not in the OpenAPI file. */
export async function callDevApi<Result>(url: string, init?: RequestInit): Promise<Result> {
  const response = await fetch(url, init);
  if (response.ok) return (await response.json()) as Result;
  const { code, message } = (await response.json()) as Schemas['ErrorResponse'];
  throw new ApiError(response.status, code, message);
}

export function postDevJson<Result>(url: string, body: unknown, token = ''): Promise<Result> {
  return callDevApi(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
}
