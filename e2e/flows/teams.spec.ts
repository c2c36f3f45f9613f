import { createSession } from '../support/api';
import { expect, test } from '../support/app';
import { createEvent, createPhotographerSession } from '../support/events';

const CODE_PATTERN = /^\w{4}-\w{4}$/;

test('teams: a photographer joins by code, and removing them replaces it', async ({ app }) => {
  const owner = await createPhotographerSession();
  const teamPath = `/photographer/events/${(await createEvent(owner)).id}/team`;
  await app.launchApp(teamPath, { session: owner });
  const code = await app.getByText(CODE_PATTERN).textContent();

  await app.launchApp('/my-events', {
    session: await createSession({ displayName: 'Second Shooter', roles: ['photographer'] }),
  });
  await app.pressButton('Join an event');
  await app.fillField('Join code', code.toLowerCase());
  await app.pressButton('Join');
  await expect(app.getByRole('heading', 'Riverside 10K')).toBeVisible();

  await app.launchApp(teamPath, { session: owner });
  await app.pressButton('Remove Second Shooter');
  await app.pressButton('Remove');
  await expect(app.getByText(CODE_PATTERN)).not.toHaveText(code);
});
