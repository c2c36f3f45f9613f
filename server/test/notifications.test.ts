import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { sessions } from '../src/db/schema/auth.js';
import { sendPushJob } from '../src/features/notifications/push.js';
import { notifyUser } from '../src/features/notifications/service.js';
import { createRunner } from './support/factories.js';
import { makeJobsDue } from './support/jobs.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const { pushService } = server.context;

let runner, device;

beforeEach(async () => {
  runner = await createRunner(server);
  device = { token: randomUUID(), platform: 'android' };
  await registerDevice(runner, device);
});

function registerDevice(user, pushDevice) {
  return user.api.put('/me/push-token').send(pushDevice).expect(204);
}

async function notifyRunner(title = 'Title') {
  await notifyUser(server.database, runner.id, {
    type: 'bibAlert',
    title,
    body: 'Body',
    path: '/',
  });
  await server.runDueJobs();
}

async function getInboxPage(query = {}) {
  return (await runner.api.get('/notifications').query(query)).body;
}

describe('inbox', () => {
  it('pages from the newest notification', async () => {
    await notifyRunner('Older');
    await notifyRunner('Newer');

    const firstPage = await getInboxPage({ limit: 1 });
    const secondPage = await getInboxPage({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { title: 'Newer' },
      { title: 'Older' },
    ]);
  });

  it('marks the given notifications as read', async () => {
    await notifyRunner();
    await notifyRunner();
    const [{ id }] = (await getInboxPage()).items;

    const response = await runner.api.post('/notifications/read').send({ ids: [id] });

    expect(response.body.unreadCount).toBe(1);
  });

  it('marks every notification as read when ids is omitted', async () => {
    await notifyRunner();

    await runner.api.post('/notifications/read').send({});

    expect((await getInboxPage()).items).toMatchObject([{ isRead: true }]);
  });

  it('leaves another user’s notifications unread', async () => {
    await notifyRunner();

    await (await createRunner(server)).api.post('/notifications/read').send({});

    expect((await runner.api.get('/notifications/unread-count')).body.unreadCount).toBe(1);
  });

  it('works without a push service', async () => {
    server.context.pushService = undefined;
    onTestFinished(() => {
      server.context.pushService = pushService;
    });

    await registerDevice(runner, device);
    await notifyRunner();

    expect((await getInboxPage()).items).toHaveLength(1);
  });
});

describe('push', () => {
  it('goes to the latest token of a session', async () => {
    const rotatedDevice = { ...device, token: randomUUID() };
    await registerDevice(runner, rotatedDevice);

    await notifyRunner();

    expect(pushService.listPushes(runner.id)).toMatchObject([{ devices: [rotatedDevice] }]);
  });

  it.each([
    ['sign-out', () => runner.api.post('/auth/sign-out').expect(204)],
    [
      'session expiry',
      () =>
        server.database
          .update(sessions)
          .set({ expiresAt: new Date(0) })
          .where(eq(sessions.userId, runner.id)),
    ],
    [
      'another user registers the device',
      async () => registerDevice(await createRunner(server), device),
    ],
  ])('stops after %s', async (_name, endRegistration) => {
    await endRegistration();

    await notifyRunner();

    expect(pushService.listPushes(runner.id)).toEqual([]);
  });

  it('is retried after the provider fails', async () => {
    vi.spyOn(pushService, 'sendNotification').mockRejectedValueOnce(new Error('Unavailable'));
    await notifyRunner();

    await makeJobsDue(server);
    await server.runDueJobs();

    expect(pushService.listPushes(runner.id)).toHaveLength(1);
  });

  it('is sent once when its job runs twice', async () => {
    await notifyRunner();
    const [{ notificationId }] = pushService.listPushes(runner.id);

    await sendPushJob.runJob(server.context, { notificationId });

    expect(pushService.listPushes(runner.id)).toHaveLength(1);
  });
});
