import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { notifyUser } from '../src/features/notifications/service.js';
import { listItems } from './support/community.js';
import { createRunner } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

function setPreferences(user, changes) {
  return user.api.patch('/me/notification-preferences').send(changes).expect(200);
}

async function deliverNotification(user, type) {
  await user.api.put('/me/push-token').send({ token: randomUUID(), platform: 'ios' }).expect(204);
  await notifyUser(server.database, user.id, { type, title: 'Title', body: 'Body', path: '/' });
  await server.runDueJobs();
  return {
    inboxCount: (await listItems(user, '/notifications')).length,
    pushCount: server.context.pushService.listPushes(user.id).length,
  };
}

describe.each(['bibAlert', 'follow', 'comment', 'sale'])('a %s notification', (type) => {
  it('reaches neither the inbox nor the phone while it is off', async () => {
    const user = await createRunner(server);
    await setPreferences(user, { [type]: false });

    expect(await deliverNotification(user, type)).toEqual({ inboxCount: 0, pushCount: 0 });
  });

  it('reaches both once it is on again, while the other types stay off', async () => {
    const user = await createRunner(server);
    await setPreferences(user, { bibAlert: false, follow: false, comment: false, sale: false });
    await setPreferences(user, { [type]: true });

    expect(await deliverNotification(user, type)).toEqual({ inboxCount: 1, pushCount: 1 });
  });
});

it('changes only the preferences in the request', async () => {
  const user = await createRunner(server);
  await setPreferences(user, { sale: false });

  const response = await setPreferences(user, { follow: false });

  expect(response.body).toEqual({ bibAlert: true, follow: false, comment: true, sale: false });
});
