import { callApi, createSession } from '../support/api';
import { expect, test } from '../support/app';
import {
  finishRun,
  getByLabel,
  launchWithHistory,
  scrollToHeading,
  startShortRun,
  waitForReplayEnd,
} from '../support/runs';

test('runs: history, records and a saved run', async ({ app }) => {
  await launchWithHistory(app);
  await app.captureScreen('runs-tab');
  await scrollToHeading(app, 'Personal records');
  await app.captureScreen('runs-tab-records');
  await scrollToHeading(app, / 20\d\d$/);
  await app.captureScreen('runs-history');

  await app.pressButton('See all records');
  await app.captureScreen('runs-records');

  await app.getByRole('button', /^Half marathon/).click();
  await app.captureScreen('runs-detail');
  await app.pressButton('Enlarge the map');
  await app.captureScreen('runs-detail-map');
  await app.pressButton('Back');
  await scrollToHeading(app, 'Half marathon');
  await app.captureScreen('runs-detail-figures');
  await scrollToHeading(app, 'Elevation');
  await app.captureScreen('runs-detail-elevation');
  await app.pressButton('Delete run');
  await app.captureScreen('runs-delete');
  await app.pressButton('Cancel');

  await app.pressButton('Edit run');
  await app.fillField('Title', '');
  await app.pressButton('Save changes');
  await app.captureScreen('runs-edit-invalid');
});

test('runs: live run and summary', async ({ app }) => {
  await launchWithHistory(app, { replaySource: 'Hilly 10.4 km', fastReplayLimitS: 2050 });
  await app.pressButton('Start run');
  await expect(getByLabel(app, /^Distance: 7\.[2-9]/)).toBeVisible({ timeout: 60_000 });
  await app.captureScreen('runs-live');

  await app.pressButton('Back');
  await app.captureScreen('runs-recording-bar');
  await app.pressButton('Analysis');
  await app.captureScreen('runs-recording-bar-footer');
  await app.pressButton('Back');
  await app.pressButton('See all records');
  await app.captureScreen('runs-recording-bar-stack');
  await app.pressButton('Recording. Open your run');

  await app.setControls({ fastReplayLimitS: null });
  await waitForReplayEnd(app);
  await app.captureScreen('runs-live-autopaused');
  await finishRun(app);
  await app.captureScreen('runs-summary');
  await scrollToHeading(app, /personal records?$/);
  await app.captureScreen('runs-summary-records');
  await scrollToHeading(app, 'Splits');
  await app.captureScreen('runs-summary-splits');
  await app.captureScreenEnd('runs-summary-notes');
  await app.pressButton('Discard');
  await app.captureScreen('runs-summary-discard');
});

test('runs: empty, without location and without a signal', async ({ app }) => {
  await app.launchSignedIn('/', { controls: { isGpsLost: true, isReplayFast: false } });
  await expect(app.getByText(/^Your runs, splits/)).toBeVisible();
  await app.captureScreen('runs-empty');

  for (const locationAccess of ['denied', 'approximate', 'servicesOff']) {
    await app.setControls({ locationAccess });
    await app.pressButton('Record your first run');
    await app.captureScreen(`runs-location-${locationAccess}`);
    await app.pressButton('Back');
  }

  await app.setControls({ locationAccess: 'granted' });
  await app.page.clock.setFixedTime(Date.now());
  await app.pressButton('Record your first run');
  await app.captureScreen('runs-countdown');
  await app.page.clock.setFixedTime(Date.now() + 10_000);
  await app.captureScreen('runs-live-waiting');
  await finishRun(app);
  await app.captureScreen('runs-summary-no-route');
});

test('runs: weak signal, pause, interruption and sync problems', async ({ app }) => {
  await app.launchSignedIn('/', { controls: { isAirplaneMode: true } });
  await startShortRun(app);
  await app.setControls({ isGpsLost: true, fastReplayLimitS: 360 });
  await expect(app.getByText('Weak GPS signal')).toBeVisible();
  await app.captureScreen('runs-live-weak-signal');
  await app.setControls({ locationAccess: 'denied' });
  await expect(app.getByRole('button', 'Fix location access')).toBeVisible();
  await app.captureScreen('runs-live-access-lost');
  await app.setControls({ locationAccess: 'granted' });

  await app.page.reload();
  await expect(app.getByText('Interrupted')).toBeVisible();
  await app.captureScreen('runs-live-interrupted');
  await app.pressButton('Resume');
  await app.pressButton('Pause');
  await app.captureScreen('runs-live-paused');
  await app.pressButton('Finish');
  await app.captureScreen('runs-live-finish');
  await app.pressButton('Finish run');

  await app.fillField('Title', 'An easy shake-out round the old town before the long weekend');
  await app.pressButton('Save run');
  await expect(app.getByText('Waiting to sync')).toBeVisible();
  await app.captureScreenEnd('runs-offline');

  await app.failRequests('/runs/*-*', { status: 422, code: 'impossible_run' });
  await app.setControls({ isAirplaneMode: false });
  await app.getByText('Not synced').click();
  await app.getByRole('button', 'Try syncing again').scrollIntoViewIfNeeded();
  await app.captureScreen('runs-detail-refused');
});

test('runs: a run that no longer exists', async ({ app }) => {
  await app.launchSignedIn('/runs/deleted-run');
  await expect(app.getByText('Not available')).toBeVisible();
  await app.captureScreen('runs-detail-missing');
});

test('runs: miles and settings', async ({ app }) => {
  const session = await createSession();
  await callApi('PATCH', '/me', { token: session.token, body: { units: 'mi' } });
  await app.launchApp('/settings', { session });
  await expect(app.getByText(/your time after every mile$/)).toBeVisible();
  await app.captureScreen('runs-settings');

  await app.pressButton('Back');
  await app.pressButton('Record your first run');
  await waitForReplayEnd(app);
  await finishRun(app);
  await scrollToHeading(app, 'Splits');
  await app.captureScreen('runs-summary-miles');
});
