import { randomUUID } from 'node:crypto';
import { createSolidImage } from './images.js';

export function putPost(author, fields = {}, postId = randomUUID()) {
  return author.api.put(`/posts/${postId}`).send({ text: 'Easy miles', ...fields });
}

export async function createPost(author, fields) {
  return (await putPost(author, fields).expect(200)).body;
}

export async function uploadPostImage(author, image = createSolidImage()) {
  const jpeg = await image.jpeg().toBuffer();
  return (await author.api.post('/post-images').type('jpeg').send(jpeg).expect(201)).body;
}

/** Returns the comment's id. */
export async function createComment(author, post, text = 'Well run') {
  const commentId = randomUUID();
  await author.api.put(`/comments/${commentId}`).send({ postId: post.id, text }).expect(204);
  return commentId;
}

export async function createClub(owner, name = 'Harbour Harriers') {
  return (await owner.api.post('/clubs').send({ name, description: '' }).expect(201)).body;
}

export function followPerson(follower, person) {
  return follower.api.put(`/people/${person.id}/follow`).expect(204);
}

export function blockPerson(blocker, person) {
  return blocker.api.put(`/people/${person.id}/block`).expect(204);
}

export function joinClub(user, club) {
  return user.api.put(`/clubs/${club.id}/membership`).expect(204);
}

export function reportContent(reporter, contentType, contentId) {
  return reporter.api.post('/reports').send({ contentType, contentId, reason: 'spam' });
}

/** Returns the items of every page of the list at `path`. */
export async function listItems(user, path, query = {}) {
  const { body } = await user.api.get(path).query(query).expect(200);
  if (!body.nextCursor) return body.items;
  return [...body.items, ...(await listItems(user, path, { ...query, cursor: body.nextCursor }))];
}

export async function listIds(user, path, query) {
  return (await listItems(user, path, query)).map(({ id }) => id);
}
