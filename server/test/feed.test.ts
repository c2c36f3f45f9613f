import { randomUUID } from 'node:crypto';
import { orderBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { posts, reports } from '../src/db/schema/posts.js';
import {
  blockPerson,
  createClub,
  createPost,
  followPerson,
  joinClub,
  listIds,
} from './support/community.js';
import { createRunner } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

it('drops a person’s posts after an unfollow', async () => {
  const [reader, author] = [await createRunner(server), await createRunner(server)];
  await followPerson(reader, author);
  await createPost(author);

  await reader.api.delete(`/people/${author.id}/follow`).expect(204);

  expect(await listIds(reader, '/feed')).toEqual([]);
});

it('pages through each own, followed and club post once, newest first', async () => {
  const people = await Promise.all(range(9).map(() => createRunner(server)));
  const [reader, stranger, blockedPerson, ...followees] = people;
  const [joinedClub, otherClub] = [await createClub(stranger), await createClub(stranger)];
  await joinClub(reader, joinedClub);
  await blockPerson(reader, blockedPerson);
  for (const followee of followees) await followPerson(reader, followee);
  const postArbitrary = fc.record({
    authorId: fc.constantFrom(...people.map(({ id }) => id)),
    clubId: fc.constantFrom(null, joinedClub.id, otherClub.id),
    // Few distinct times, so that page boundaries fall between posts of the same millisecond.
    createdAt: fc.nat(12).map((timeMs) => new Date(timeMs)),
    isReported: fc.nat(4).map((value) => value === 0),
  });
  const isInFeed = ({ authorId, clubId, isReported }) =>
    !isReported &&
    authorId !== blockedPerson.id &&
    (authorId !== stranger.id || clubId === joinedClub.id);

  await fc.assert(
    fc.asyncProperty(
      fc.array(postArbitrary, { minLength: 20, maxLength: 40 }),
      fc.integer({ min: 1, max: 5 }),
      async (fields, limit) => {
        const rows = fields.map((post) => ({ ...post, id: randomUUID(), text: 'Text' }));
        await server.database.delete(posts);
        await server.database.insert(posts).values(rows);
        for (const { id } of rows.filter((row) => row.isReported)) {
          await server.database
            .insert(reports)
            .values({ reporterId: reader.id, postId: id, reason: 'spam' });
        }

        const expectedRows = orderBy(rows.filter(isInFeed), ['createdAt', 'id'], ['desc', 'desc']);
        expect(await listIds(reader, '/feed', { limit })).toEqual(expectedRows.map(({ id }) => id));
      },
    ),
    { seed: 1, numRuns: 12 },
  );
});
