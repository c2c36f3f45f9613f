import { expect, test } from '../support/app';
import { finishRun, getByLabel, listServerRuns, recordRun, startShortRun } from '../support/runs';
import { signUp } from '../support/sign-in';

test('acceptance check 1: a new account has the empty state and no sample runs', async ({
  app,
}) => {
  await app.launchApp('/');

  await signUp(app);

  await expect(app.getByText('Your runs, splits and records are kept here.')).toBeVisible();
  await expect(app.getByRole('button', 'Record your first run')).toBeVisible();
  await expect(app.getByRole('button', 'Find your race photos')).toBeVisible();
});

test('acceptance check 5: Start without location permission explains and records nothing', async ({
  app,
}) => {
  await app.launchSignedIn('/', { controls: { locationAccess: 'denied' } });

  await app.pressButton('Record your first run');

  await expect(app.getByText('Allow location to record runs')).toBeVisible();
  await expect(app.getByRole('button', 'Open Settings')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByRole('button', 'Record your first run')).toBeVisible();
  await expect(getByLabel(app, /Open your run$/)).toHaveCount(0);
});

test('acceptance check 6: 5.2 km at 5:00/km has five splits of 5:00 and a 5k record of 25:00', async ({
  app,
}) => {
  await app.launchSignedIn('/');

  await recordRun(app);

  await expect(getByLabel(app, 'Distance: 5.20 km')).toBeVisible();
  await expect(getByLabel(app, 'Moving time: 26:00')).toBeVisible();
  await expect(getByLabel(app, /^Kilometre \d: 5:00 \/km/)).toHaveCount(5);
  await expect(getByLabel(app, 'New 5K record: 25:00. Your first')).toBeVisible();
  await app.pressButton('Save run');
  await expect(getByLabel(app, '5K record: 25:00')).toBeVisible();
});

test('acceptance check 7: a run recorded in airplane mode syncs after reconnecting', async ({
  app,
}) => {
  const session = await app.launchSignedIn('/', { controls: { isAirplaneMode: true } });
  await startShortRun(app);
  await finishRun(app);
  await app.fillField('Title', 'Offline loop');
  await app.pressButton('Save run');
  await expect(app.getByText('Waiting to sync')).toBeVisible();
  await app.page.reload();
  await expect(app.getByText('Waiting to sync')).toBeVisible();
  expect(await listServerRuns(session)).toEqual([]);

  await app.setControls({ isAirplaneMode: false });

  await expect(app.getByText('Waiting to sync')).toHaveCount(0);
  expect(await listServerRuns(session)).toMatchObject([{ title: 'Offline loop' }]);
});

test('runs: a run starts once the permission is granted', async ({ app }) => {
  await app.launchSignedIn('/', {
    controls: { locationAccess: 'servicesOff', isReplayFast: false },
  });
  await app.pressButton('Record your first run');
  await expect(app.getByText('Location is turned off')).toBeVisible();
  await app.setControls({ locationAccess: 'approximate' });
  await app.pressButton('Try again');
  await expect(app.getByText('Turn on precise location')).toBeVisible();

  await app.setControls({ locationAccess: 'granted' });
  await app.pressButton('Try again');

  await expect(app.getByRole('button', 'Pause')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByRole('button', 'Back to your run')).toBeVisible();
});

test('runs: recording goes on once withdrawn location access is restored', async ({ app }) => {
  await app.launchSignedIn('/');
  await startShortRun(app);
  await app.setControls({ locationAccess: 'denied', fastReplayLimitS: 360 });
  await app.pressButton('Fix location access');

  await app.setControls({ locationAccess: 'granted' });
  await app.pressButton('Try again');

  await expect(app.getByText('Recording')).toBeVisible();
});

test('runs: the bar leads back to the run from photographer mode', async ({ app }) => {
  await app.launchSignedIn('/');
  await startShortRun(app);
  await app.pressButton('Back');
  await app.openTab('Profile');
  await app.getByRole('radio', 'Photographer').click();
  await expect(app.getByRole('tab', 'My events')).toBeVisible();

  await app.pressButton('Recording. Open your run');

  await expect(app.getByRole('button', 'Pause')).toBeVisible();
});

test('runs: a run survives a restart, both while recording and before it is saved', async ({
  app,
}) => {
  await app.launchSignedIn('/');
  await startShortRun(app);

  await app.page.goto('/');
  await expect(app.getByText(/^Splitframe closed during this run/)).toBeVisible();
  await app.pressButton('Resume');
  await finishRun(app);
  await app.page.goto('/');

  await expect(getByLabel(app, /^Kilometre 1: 5:00/)).toBeVisible();
});

test('runs: a completed kilometre is spoken', async ({ app }) => {
  await app.launchSignedIn('/');
  const consoleTexts = [];
  app.page.on('console', (message) => consoleTexts.push(message.text()));

  await startShortRun(app);

  expect(consoleTexts).toContain('Voice cue: Kilometre 1 in 5 minutes.');
});

test('runs: a discarded run leaves nothing', async ({ app }) => {
  await app.launchSignedIn('/');
  await startShortRun(app);
  await finishRun(app);

  await app.pressButton('Discard');
  await app.pressButton('Discard run');

  await expect(app.getByRole('button', 'Record your first run')).toBeVisible();
});

/** Records and saves a first run, and opens it. Returns the session. */
async function openSavedRun(app) {
  const session = await app.launchSignedIn('/');
  await startShortRun(app);
  await finishRun(app);
  await app.pressButton('Save run');
  await app.pressButton('1K record: 5:00');
  return session;
}

test('runs: an edit reaches the run and the server', async ({ app }) => {
  const session = await openSavedRun(app);

  await app.pressButton('Edit run');
  await app.fillField('Title', 'River loop');
  await app.fillField('Notes', 'Windy <b>100%</b>');
  await app.pressButton('Save changes');

  await expect(app.getByRole('heading', 'River loop')).toBeVisible();
  await expect.poll(() => listServerRuns(session)).toMatchObject([{ notes: 'Windy <b>100%</b>' }]);
});

test('runs: a deletion reaches the history and the server', async ({ app }) => {
  const session = await openSavedRun(app);
  await expect.poll(() => listServerRuns(session)).toHaveLength(1);

  await app.pressButton('Delete run');
  await app.pressButton('Delete');

  await expect(app.getByText('No runs yet')).toBeVisible();
  await expect.poll(() => listServerRuns(session)).toEqual([]);
});
