import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  blockPerson,
  createComment,
  createPost,
  followPerson,
  listIds,
  listItems,
} from './support/community.js';
import { createRunner } from './support/factories.js';
import { createSolidImage } from './support/images.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

function createPeople(...names) {
  return Promise.all(names.map((displayName) => createRunner(server, { displayName })));
}

describe('search', () => {
  it.each([
    ['Éclair Sprinter', ' SPRINTER  eclair'],
    ['100% Effort', '%'],
    ['Road\\Trail', '\\'],
    ['snake_case', '_'],
    ['Fast 🦊', '🦊'],
    ['عداء الصباح', 'الصباح'],
    ['<i>Italic</i>', '<i>'],
  ])('finds only %s for %s', async (displayName, q) => {
    const [searcher] = await createPeople('Searcher', displayName);

    expect(await listItems(searcher, '/people', { q })).toMatchObject([{ displayName }]);
  });

  it('does not match an email address', async () => {
    const [searcher, person] = await createPeople('Searcher', 'Person');

    expect(await listIds(searcher, '/people', { q: person.email })).toEqual([]);
  });

  it('pages through people of the same name', async () => {
    const [searcher, ...twins] = await createPeople('Searcher', 'Twin', 'Twin', 'Twin');

    expect(await listIds(searcher, '/people', { q: 'twin', limit: 1 })).toEqual(
      twins.map(({ id }) => id).sort(),
    );
  });

  it('suggests only people who have posted', async () => {
    const [searcher, author, reader] = await createPeople('Searcher', 'Author', 'Reader');
    await createPost(author);

    const suggestedIds = await listIds(searcher, '/people');

    expect(suggestedIds).toContain(author.id);
    expect(suggestedIds).not.toContain(reader.id);
  });
});

describe('following', () => {
  it('shows in a public profile that holds no email address', async () => {
    const [follower, person] = await createPeople('Follower', 'Person');

    await followPerson(follower, person);

    expect((await follower.api.get(`/people/${person.id}`)).body).toEqual({
      id: person.id,
      displayName: 'Person',
      avatarUrl: null,
      isFollowed: true,
      followsCaller: false,
      isBlocked: false,
      followerCount: 1,
      followingCount: 0,
      postCount: 0,
      createdAt: person.createdAt.toISOString(),
    });
  });

  it('shows in both lists', async () => {
    const [follower, person] = await createPeople('Follower', 'Person');

    await followPerson(follower, person);

    expect(await listItems(person, `/people/${person.id}/followers`)).toMatchObject([
      { id: follower.id, isFollowed: false, followsCaller: true },
    ]);
    expect(await listIds(person, `/people/${follower.id}/following`)).toEqual([person.id]);
  });

  it('notifies once across an unfollow', async () => {
    const [follower, person] = await createPeople('Follower', 'Person');
    await followPerson(follower, person);
    await follower.api.delete(`/people/${person.id}/follow`);

    await followPerson(follower, person);

    expect(await listItems(person, '/notifications')).toMatchObject([
      { body: 'Follower started following you.' },
    ]);
  });

  it('refuses the caller’s own account', async () => {
    const [person] = await createPeople('Person');

    expect((await person.api.put(`/people/${person.id}/follow`)).status).toBe(400);
  });
});

describe('blocking', () => {
  it('ends the follows in both directions', async () => {
    const [blocker, person] = await createPeople('Blocker', 'Person');
    await followPerson(blocker, person);
    await followPerson(person, blocker);

    await blockPerson(blocker, person);

    expect((await blocker.api.get(`/people/${person.id}`)).body).toMatchObject({
      isBlocked: true,
      isFollowed: false,
      followsCaller: false,
    });
  });

  it('hides the blocker from the blocked person', async () => {
    const [blocker, person] = await createPeople('Hidden Blocker', 'Person');
    const post = await createPost(blocker);

    await blockPerson(blocker, person);

    await person.api.get(`/people/${blocker.id}`).expect(404);
    await person.api.put(`/people/${blocker.id}/follow`).expect(404);
    await person.api.get(`/posts/${post.id}`).expect(404);
    await person.api.put(`/posts/${post.id}/like`).expect(404);
    expect(await listIds(person, '/people', { q: 'hidden' })).toEqual([]);
  });

  it('hides the blocked person’s comments', async () => {
    const [blocker, person] = await createPeople('Blocker', 'Person');
    const post = await createPost(blocker);
    await createComment(person, post);

    await blockPerson(blocker, person);

    expect(await listIds(blocker, `/posts/${post.id}/comments`)).toEqual([]);
    expect(await listItems(blocker, '/feed')).toMatchObject([{ commentCount: 0 }]);
  });

  it('is undone only by the blocker', async () => {
    const [blocker, person] = await createPeople('Blocker', 'Person');
    await blockPerson(blocker, person);

    await person.api.delete(`/people/${blocker.id}/block`);
    expect(await listIds(blocker, '/me/blocks')).toEqual([person.id]);

    await blocker.api.delete(`/people/${person.id}/block`);
    expect(await listIds(blocker, '/me/blocks')).toEqual([]);
  });
});

describe('avatars', () => {
  async function setAvatar(user) {
    const image = await createSolidImage()
      .withExif({ IFD0: { Artist: 'Owner' } })
      .jpeg()
      .toBuffer();
    return (await user.api.put('/me/avatar').type('jpeg').send(image).expect(200)).body.avatarUrl;
  }

  it('serves a square image without metadata', async () => {
    const avatarUrl = await setAvatar(await createRunner(server));

    const { width, height, exif } = await sharp((await server.api.get(avatarUrl)).body).metadata();

    expect({ width, height, exif }).toEqual({ width: 400, height: 400, exif: undefined });
  });

  it('deletes replaced and removed files', async () => {
    const user = await createRunner(server);
    await setAvatar(user);
    await setAvatar(user);

    await user.api.delete('/me/avatar').expect(200);
    await server.runDueJobs();

    expect(await readdir(server.context.mediaStore.getPath(`users/${user.id}/avatars`))).toEqual(
      [],
    );
  });
});
