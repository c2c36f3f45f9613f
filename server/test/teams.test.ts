import { expect, it } from 'vitest';
import { buyPhotos, createShop, getBalance } from './support/commerce.js';
import { addEventPhotographer, createPhotographer } from './support/factories.js';
import { createPhoto, uploadFile } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

function joinEvent(user, code) {
  return user.api.post('/me/events').send({ code });
}

async function createTeam() {
  const shop = await createShop(server, { photoCount: 0 });
  const teamPath = `/events/${shop.event.id}/team`;
  const { joinCode } = (await shop.photographer.api.get(teamPath)).body;
  const member = await createPhotographer(server);
  await joinEvent(member, joinCode).expect(200);
  return { ...shop, owner: shop.photographer, member, joinCode, teamPath };
}

function removeMember({ owner, member, teamPath }) {
  return owner.api.delete(`${teamPath}/${member.id}`).expect(204);
}

it('accepts a code as people type it', async () => {
  const { joinCode, event } = await createTeam();

  const response = await joinEvent(
    await createPhotographer(server),
    ` ${joinCode.slice(0, 4)}-${joinCode.slice(4)}\n`.toLowerCase().replaceAll('0', 'o'),
  );

  expect(response.body).toMatchObject({ id: event.id, membership: 'photographer' });
});

it('shows the code to the owner only', async () => {
  const { member, teamPath } = await createTeam();

  expect((await member.api.get(teamPath)).body).toMatchObject({
    joinCode: null,
    members: [{ isOwner: true }, { isOwner: false }],
  });
});

it('refuses to join a closed event', async () => {
  const { owner, event, joinCode } = await createTeam();
  await owner.api.patch(`/events/${event.id}`).send({ status: 'closed' });

  expect((await joinEvent(await createPhotographer(server), joinCode)).body.code).toBe(
    'event_closed',
  );
});

it('replaces the code when a photographer is removed', async () => {
  const team = await createTeam();

  await removeMember(team);

  expect((await joinEvent(team.member, team.joinCode)).body.code).toBe('invalid_join_code');
});

it('stops a removed photographer’s uploads', async () => {
  const team = await createTeam();

  await removeMember(team);

  await expect(uploadFile(server, team.member, team.event)).rejects.toThrow('forbidden');
});

it('goes on selling a removed photographer’s photos for them', async () => {
  const team = await createTeam();
  const photo = await createPhoto(server, team.event, { photographerId: team.member.id });
  await removeMember(team);

  await buyPhotos(server, { ...team, photos: [photo] });

  expect((await getBalance(team.member)).pendingCents).toBe(720);
});

it('lets a photographer leave', async () => {
  const { member, teamPath } = await createTeam();

  await member.api.delete(`${teamPath}/${member.id}`);

  expect((await member.api.get('/me/events')).body.items).toEqual([]);
});

it('does not let one photographer remove another', async () => {
  const { member, teamPath, joinCode } = await createTeam();
  const otherMember = await createPhotographer(server);
  await joinEvent(otherMember, joinCode);

  expect((await member.api.delete(`${teamPath}/${otherMember.id}`)).status).toBe(403);
});

it('counts each photographer’s photos on sale', async () => {
  const { photographer, event } = await createShop(server, { photoCount: 2 });
  await addEventPhotographer(server, event);
  await createPhoto(server, event, { hiddenById: photographer.id });

  const { body } = await photographer.api.get(`/events/${event.id}/team`);

  expect(body.members.map(({ photoCount }) => photoCount)).toEqual([2, 0]);
});
