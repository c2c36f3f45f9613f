import { randomUUID } from 'node:crypto';
import { API_URL } from './environment';

/** Calls the API directly, to arrange data or to check what a flow stored. */
export async function callApi(method, path, { token, body } = {}) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} responded with ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export function createEmail() {
  return `runner-${randomUUID().slice(0, 8)}@splitframe.test`;
}

/** Returns `{ token, user }` for a new account, or for the seeded account with that `email`. */
export function createSession({
  email = createEmail(),
  displayName = 'Test Runner',
  roles = ['runner'],
} = {}) {
  return callApi('POST', '/dev/sessions', { body: { email, displayName, roles } });
}
