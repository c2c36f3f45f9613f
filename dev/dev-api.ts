export const DEFAULT_API_PORT = 4000;

/** Calls a route of the dev server. These routes are not in the OpenAPI file. */
export async function callDevApi<Result>(url: string, init?: RequestInit): Promise<Result> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} responded with ${response.status}`);
  return (await response.json()) as Result;
}

export function postDevJson<Result>(url: string, body: unknown): Promise<Result> {
  return callDevApi(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}
