import { callApi, createSession } from '../support/api';
import { expect, test } from '../support/app';
import { createEvent, createPhotographerSession } from '../support/events';
import { captureQueryStates } from '../support/query-states';

test('teams: joining and the owner’s list', async ({ app }) => {
  const owner = await createPhotographerSession();
  const event = await createEvent(owner);
  const { joinCode } = await callApi('GET', `/events/${event.id}/team`, owner);
  await app.launchApp('/my-events', {
    session: await createSession({
      displayName: 'Second Shooter With A Very Long Studio Name',
      roles: ['photographer'],
    }),
  });
  await app.pressButton('Join an event');
  await app.fillField('Join code', 'ABCD-1234');
  await app.pressButton('Join');
  await expect(app.getByText(/^That code doesn't match/)).toBeVisible();
  await app.captureScreen('teams-join-wrong-code');

  await app.fillField('Join code', joinCode);
  await app.pressButton('Join');
  await app.pressButton('Photographers');
  await expect(app.getByText('Leave event')).toBeVisible();
  await app.captureScreen('teams-member');
  await app.pressButton('Leave event');
  await app.captureScreen('teams-leave');

  const path = `/photographer/events/${event.id}/team`;
  await app.launchApp(path, { session: owner });
  await expect(app.getByText('Share code')).toBeVisible();
  await app.captureScreen('teams-owner');
  await app.captureScreenEnd('teams-owner-end');

  await captureQueryStates(app, {
    name: 'teams',
    path,
    requests: '/events/*/team',
    session: owner,
  });
});
