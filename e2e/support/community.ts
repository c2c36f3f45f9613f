import { randomUUID } from 'node:crypto';
import { callApi, createSession } from './api';

/** The suffix keeps a search from matching the people and clubs of other flows. */
export function createUniqueName(name) {
  return `${name} ${randomUUID().slice(0, 6)}`;
}

export function createPost({ token }, body) {
  return callApi('PUT', `/posts/${randomUUID()}`, { token, body });
}

export function createClub({ token }, name) {
  return callApi('POST', '/clubs', { token, body: { name, description: '' } });
}

export async function listFeed({ token }) {
  return (await callApi('GET', '/feed', { token })).items;
}

/** Returns a new author's post, and a new reader who follows the author. */
export async function createFollowedPost({
  displayName = 'Test Author',
  text = 'Easy miles',
} = {}) {
  const author = await createSession({ displayName });
  const reader = await createSession({ displayName: 'Test Reader' });
  await callApi('PUT', `/people/${author.user.id}/follow`, { token: reader.token });
  return { author, reader, post: await createPost(author, { text }) };
}
