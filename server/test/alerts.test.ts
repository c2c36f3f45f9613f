import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { bibAlerts } from '../src/db/schema/alerts.js';
import { notifyAlertMatchesJob } from '../src/features/alerts/matches.js';
import { createEvent, createPhotographer, createRunner } from './support/factories.js';
import { makeJobsDue } from './support/jobs.js';
import { publishPhoto, uploadFile } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const owner = await createPhotographer(server);

let event, runner, alert;

beforeEach(async () => {
  event = await createEvent(owner);
  runner = await createRunner(server);
  await runner.api.put('/me/push-token').send({ token: randomUUID(), platform: 'ios' }).expect(204);
  alert = (await createAlert('77').expect(201)).body;
});

function createAlert(bib, eventId = event.id) {
  return runner.api.post('/alerts').send({ eventId, bib });
}

function setAlertActive(isActive, user = runner) {
  return user.api.patch(`/alerts/${alert.id}`).send({ isActive });
}

function publishBib(bib) {
  return publishPhoto(server, owner, event, { bibs: [bib] });
}

async function correctPhoto(photo, changes) {
  await owner.api.patch(`/photos/${photo.id}`).send(changes).expect(200);
  await server.runDueJobs();
}

async function advanceMinutes(minuteCount) {
  await server.database.update(bibAlerts).set({
    lastNotifiedAt: sql`${bibAlerts.lastNotifiedAt} - make_interval(mins => ${minuteCount})`,
  });
  await makeJobsDue(server);
}

async function runJobsAfterMinutes(minuteCount) {
  await advanceMinutes(minuteCount);
  await server.runDueJobs();
}

function listPushTitles() {
  return server.context.pushService.listPushes(runner.id).map(({ title }) => title);
}

describe('matches', () => {
  it('acceptance check 4: an uploaded photo tagged 77 sends one push to the alert for bib 77', async () => {
    await publishBib('77');

    expect(server.context.pushService.listPushes(runner.id)).toMatchObject([
      {
        title: '1 new photo of bib 77',
        body: event.name,
        path: `/events/${event.id}/results?bib=77`,
      },
    ]);
  });

  it('adds the alert to the inbox', async () => {
    await publishBib('77');

    expect((await runner.api.get('/notifications')).body.items).toMatchObject([
      { type: 'bibAlert', title: '1 new photo of bib 77', isRead: false },
    ]);
  });

  it('ignores other bibs and other events', async () => {
    await publishBib('177');
    await publishPhoto(server, owner, await createEvent(owner), { bibs: ['77'] });

    expect(listPushTitles()).toEqual([]);
  });

  it('sends no second push within 10 minutes', async () => {
    await publishBib('77');
    await publishBib('77');

    await runJobsAfterMinutes(9);

    expect(listPushTitles()).toHaveLength(1);
  });

  it('counts later photos into one push when the 10 minutes end', async () => {
    for (const bib of Array(4).fill('77')) await publishBib(bib);

    await runJobsAfterMinutes(10);
    await runJobsAfterMinutes(10);

    expect(listPushTitles()).toEqual(['1 new photo of bib 77', '3 new photos of bib 77']);
  });

  it('sends a batch once when several workers run its job', async () => {
    for (const bib of Array(3).fill('77')) await publishBib(bib);
    await advanceMinutes(10);

    await Promise.all(
      range(4).map(() => notifyAlertMatchesJob.runJob(server.context, { alertId: alert.id })),
    );
    await Promise.all([server.runDueJobs(), server.runDueJobs()]);

    expect(listPushTitles()).toEqual(['1 new photo of bib 77', '2 new photos of bib 77']);
  });

  it('notifies of the first match before the rest of a backlog is processed', async () => {
    for (const bib of Array(3).fill('77')) {
      server.context.vision.queuePhotoAnalysis({ bibs: [bib] });
      await uploadFile(server, owner, event);
    }

    await server.runDueJobs();

    expect(listPushTitles()).toEqual(['1 new photo of bib 77']);
  });

  it('notifies of a typed bib', async () => {
    await correctPhoto(await publishBib('17'), { bibs: ['77'] });

    expect(listPushTitles()).toHaveLength(1);
  });

  it('counts a photo once when it is tagged again', async () => {
    const photo = await publishBib('77');
    await correctPhoto(photo, { bibs: [] });
    await correctPhoto(photo, { bibs: ['77'] });

    await runJobsAfterMinutes(10);

    expect(listPushTitles()).toHaveLength(1);
  });

  it.each([{ isHidden: true }, { bibs: ['71'] }])(
    'does not count a waiting photo after the correction %j',
    async (changes) => {
      await publishBib('77');
      await correctPhoto(await publishBib('77'), changes);

      await runJobsAfterMinutes(10);

      expect(listPushTitles()).toHaveLength(1);
    },
  );

  it('sends nothing for a paused alert', async () => {
    await setAlertActive(false).expect(200);

    await publishBib('77');

    expect(listPushTitles()).toEqual([]);
  });

  it('sends the waiting photos when a paused alert is resumed', async () => {
    await publishBib('77');
    await publishBib('77');
    await setAlertActive(false);
    await runJobsAfterMinutes(10);

    await setAlertActive(true);
    await server.runDueJobs();

    expect(listPushTitles()).toHaveLength(2);
  });

  it('sends nothing for a deleted alert', async () => {
    await runner.api.delete(`/alerts/${alert.id}`).expect(204);

    await publishBib('77');

    expect(listPushTitles()).toEqual([]);
  });
});

describe('management', () => {
  it('resumes the existing alert for the same bib', async () => {
    await setAlertActive(false);

    expect((await createAlert('#077')).body).toEqual(alert);
  });

  it('lists the alerts of one event with its name', async () => {
    await createAlert('5', (await createEvent(owner)).id);

    const response = await runner.api.get('/alerts').query({ eventId: event.id });

    expect(response.body.items).toMatchObject([{ bib: '77', eventName: event.name }]);
  });

  it('refuses an alert for a draft', async () => {
    const draft = await createEvent(owner, { status: 'draft' });

    expect((await createAlert('5', draft.id)).body.code).toBe('not_found');
  });

  it('does not let another user pause an alert', async () => {
    expect((await setAlertActive(false, owner)).body.code).toBe('not_found');
  });

  it('refuses more than 100 alerts', async () => {
    await server.database
      .insert(bibAlerts)
      .values(range(100, 199).map((bib) => ({ userId: runner.id, eventId: event.id, bib })));

    expect((await createAlert('5')).body.code).toBe('too_many_alerts');
  });
});
