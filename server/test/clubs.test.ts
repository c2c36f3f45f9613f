import { expect, it } from 'vitest';
import {
  createClub,
  createPost,
  joinClub,
  listIds,
  listItems,
  putPost,
} from './support/community.js';
import { createRunner } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

async function createClubFixture(name) {
  const [owner, member] = [await createRunner(server), await createRunner(server)];
  const club = await createClub(owner, name);
  await joinClub(member, club);
  return { owner, member, club };
}

it.each([
  ['São Bento Striders', 'striders SAO'],
  ['110% Club', '%'],
  ['run_club', '_'],
  ['מועדון ריצה 🏃', 'ריצה'],
])('finds only %s for %s', async (name, q) => {
  const { member } = await createClubFixture(name);

  expect(await listItems(member, '/clubs', { q })).toMatchObject([
    { name, memberCount: 2, isMember: true },
  ]);
});

it('lists members, newest first', async () => {
  const { owner, member, club } = await createClubFixture();

  expect(await listIds(owner, `/clubs/${club.id}/members`, { limit: 1 })).toEqual([
    member.id,
    owner.id,
  ]);
});

it('shows a member’s post in the club’s feed', async () => {
  const { owner, member, club } = await createClubFixture();
  await createPost(member);

  const post = await createPost(member, { clubId: club.id });

  expect(await listIds(owner, `/clubs/${club.id}/posts`)).toEqual([post.id]);
});

it('refuses a post by someone who has left', async () => {
  const { member, club } = await createClubFixture();
  await member.api.delete(`/clubs/${club.id}/membership`).expect(204);

  const response = await putPost(member, { clubId: club.id });

  expect(response.body.code).toBe('club_membership_required');
});

it('keeps the owner as a member', async () => {
  const { owner, club } = await createClubFixture();

  await owner.api.delete(`/clubs/${club.id}/membership`).expect(403);

  expect(await listIds(owner, '/me/clubs')).toEqual([club.id]);
});

it('finds a renamed club by its new name', async () => {
  const { owner, club } = await createClubFixture();

  await owner.api
    .put(`/clubs/${club.id}`)
    .send({ name: 'Dawn Patrol', description: '' })
    .expect(200);

  expect(await listIds(owner, '/clubs', { q: 'dawn' })).toEqual([club.id]);
});

it.each(['put', 'delete'])('refuses %s by a member who is not the owner', async (method) => {
  const { member, club } = await createClubFixture();

  const response = await member.api[method](`/clubs/${club.id}`).send({
    name: 'Mine',
    description: '',
  });

  expect(response.body.code).toBe('forbidden');
});

it('leaves a deleted club’s posts with their authors', async () => {
  const { owner, member, club } = await createClubFixture();
  const post = await createPost(member, { clubId: club.id });

  await owner.api.delete(`/clubs/${club.id}`).expect(204);

  expect(await listItems(member, '/feed')).toMatchObject([{ id: post.id, club: null }]);
});
