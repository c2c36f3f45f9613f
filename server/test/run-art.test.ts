import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { DateTime } from 'luxon';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { searchTables } from './support/account-search.js';
import { listIds, listItems } from './support/community.js';
import { createRunner } from './support/factories.js';
import { createSolidImage } from './support/images.js';
import { createRun, getStartFields, RUN_FIELDS } from './support/runs.js';
import { subscribeUser } from './support/subscriptions.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const jpeg = await createSolidImage({ width: 1080, height: 1920 }).jpeg().toBuffer();

async function createFixture(runFields) {
  const runner = await createRunner(server);
  return { runner, runId: await createRun(runner, runFields), artId: randomUUID() };
}

function putArt({ runner, runId, artId }, fields = {}) {
  return runner.api
    .put(`/run-art/${artId}`)
    .query({ runId, template: 'minimal', createdAt: new Date().toISOString(), ...fields })
    .type('jpeg')
    .send(jpeg);
}

async function createArt() {
  const fixture = await createFixture();
  await putArt(fixture).expect(204);
  return fixture;
}

async function listArtFiles(runner) {
  await server.runDueJobs();
  return readdir(server.context.mediaStore.getPath(`users/${runner.id}/art`));
}

describe('run art', () => {
  it('serves stored art at 1080 × 1920 from a signed URL', async () => {
    const { runner, runId } = await createArt();

    const [art] = await listItems(runner, `/runs/${runId}/art`);
    const { body } = await server.api.get(art.imageUrl).expect(200);

    expect(await sharp(body).metadata()).toMatchObject({ width: 1080, height: 1920 });
  });

  it('keeps one copy when a request is repeated', async () => {
    const fixture = await createArt();

    await putArt(fixture).expect(204);

    expect(await listIds(fixture.runner, `/runs/${fixture.runId}/art`)).toEqual([fixture.artId]);
  });

  it('hides art from other users', async () => {
    const { runId, artId } = await createArt();
    const otherRunner = await createRunner(server);

    await otherRunner.api.get(`/run-art/${artId}/image`).expect(404);
    expect(await listIds(otherRunner, `/runs/${runId}/art`)).toEqual([]);
  });

  it('refuses art for another user’s run', async () => {
    const fixture = await createFixture();

    const response = await putArt({ ...fixture, runner: await createRunner(server) });

    expect(response.body.code).toBe('not_found');
  });

  it('keeps art that another user tries to delete', async () => {
    const { runner, runId, artId } = await createArt();
    const otherRunner = await createRunner(server);

    await otherRunner.api.delete(`/run-art/${artId}`).expect(204);
    await otherRunner.api.delete(`/runs/${runId}`).expect(204);

    expect(await listArtFiles(runner)).toEqual([`${artId}.jpg`]);
  });

  it('deletes the file with the art', async () => {
    const { runner, artId } = await createArt();

    await runner.api.delete(`/run-art/${artId}`).expect(204);

    expect(await listArtFiles(runner)).toEqual([]);
  });

  it('deletes the file with the run', async () => {
    const { runner, runId } = await createArt();

    await runner.api.delete(`/runs/${runId}`).expect(204);

    expect(await listArtFiles(runner)).toEqual([]);
  });

  it('deletes the row and the file with the account', async () => {
    const { runner, artId } = await createArt();

    await runner.api.post('/me/deletion').send({}).expect(204);

    await expect(listArtFiles(runner)).rejects.toThrow('ENOENT');
    expect(await searchTables(server, [artId])).toEqual([]);
  });

  it('refuses art for a deleted run', async () => {
    const fixture = await createFixture();
    await fixture.runner.api.delete(`/runs/${fixture.runId}`).expect(204);

    expect((await putArt(fixture)).body.code).toBe('run_deleted');
  });
});

describe('Pro templates', () => {
  it('refuses a user who has never subscribed', async () => {
    const response = await putArt(await createFixture(), { template: 'poster' });

    expect(response.body.code).toBe('pro_required');
  });

  it('accepts a subscriber', async () => {
    const fixture = await createFixture();
    await subscribeUser(server, fixture.runner);

    expect((await putArt(fixture, { template: 'poster' })).status).toBe(204);
  });

  it('accepts art that was made before the subscription ended', async () => {
    const fixture = await createFixture();
    await subscribeUser(server, fixture.runner, 'expired');

    const response = await putArt(fixture, { template: 'poster', createdAt: RUN_FIELDS.startedAt });

    expect(response.status).toBe(204);
  });

  it('refuses art that was made after the subscription ended', async () => {
    const fixture = await createFixture();
    await subscribeUser(server, fixture.runner, 'expired');

    expect((await putArt(fixture, { template: 'poster' })).body.code).toBe('pro_required');
  });

  it('refuses backdated art of a run that started after the subscription ended', async () => {
    const fixture = await createFixture(getStartFields(DateTime.utc()));
    await subscribeUser(server, fixture.runner, 'expired');

    const response = await putArt(fixture, { template: 'poster', createdAt: RUN_FIELDS.startedAt });

    expect(response.body.code).toBe('pro_required');
  });
});
