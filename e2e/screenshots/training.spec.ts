import { createSession } from '../support/api';
import { expect, test } from '../support/app';
import { setSubscription } from '../support/commerce';
import { API_URL } from '../support/environment';
import { captureQueryStates } from '../support/query-states';
import { getByLabel, launchWithHistory, recordRun, scrollToHeading } from '../support/runs';
import { startAndDiscardWorkout } from '../support/training';

test('training: a subscriber with a history', async ({ app }) => {
  await launchWithHistory(app, {}, 'pro-runner@splitframe.test');
  await app.pressButton('Analysis');
  await app.getByRole('slider', 'Distance by week').click({ position: { x: 240, y: 100 } });
  await app.captureScreen('analysis-weekly');
  await app.getByRole('radio', 'Monthly').click();
  await app.captureScreen('analysis-monthly');
  await scrollToHeading(app, 'Effort zones');
  await app.captureScreen('analysis-zones');
  await app.pressButton('Back');

  await app.pressButton('Territory');
  await expect(app.getByRole('img', 'Map of your cells')).toBeVisible();
  await app.captureScreen('territory-all-time');
  for (let index = 0; index < 3; index++) await app.pressButton('Zoom in');
  await expect(app.getByText('Zoom in to see single cells')).toBeHidden();
  await app.captureScreen('territory-zoomed');
  await app.failRequests('/territory/shapes*');
  await app.pressButton('Zoom in');
  await expect(app.getByText('The cells did not load.')).toBeVisible();
  await app.captureScreen('territory-cells-error');
  await app.pressButton('Back');

  await app.openTab('Train');
  await expect(app.getByText(/^\w+ 100K$/).first()).toBeVisible();
  await app.captureScreen('train-tab');
  await scrollToHeading(app, 'Monthly challenges');
  await app.captureScreen('train-challenges');
  await app
    .getByText(/^\w+ 100K$/)
    .first()
    .click();
  await app.captureScreen('challenge-joined');
  await app.pressButton('Leave challenge');
  await app.captureScreen('challenge-leave');
});

test('training: a new runner', async ({ app }) => {
  await app.launchSignedIn('/train', { controls: { isReplayFast: false } });
  await expect(app.getByText(/^\w+ Dozen$/)).toBeVisible();
  await app.captureScreen('train-tab-new');
  await app.pressButton('Set a weekly goal');
  await app.captureScreen('goal-editor');
  await app.fillField('Each week', '0');
  await app.pressButton('Save goal');
  await app.captureScreen('goal-editor-invalid');
  await app.pressButton('Close');
  await app.getByText(/^\w+ Dozen$/).click();
  await app.captureScreen('challenge-open');
  await app.pressButton('Back');

  await app.pressButton('See all workouts');
  await app.getByRole('button', 'Intervals').click();
  await app.captureScreen('workouts-catalogue');
  await app.getByText('Track 400s').click();
  await app.captureScreen('workout-detail');
  await startAndDiscardWorkout(app);
  await startAndDiscardWorkout(app);
  await scrollToHeading(app, 'Steps');
  await app.captureScreen('workout-limit-reached');
  await app.pressButton('Start workout');
  await expect(app.getByText('Start free trial')).toBeVisible();
  await app.captureScreen('workout-paywall');
});

test('training: the workout player', async ({ app }) => {
  await app.launchSignedIn('/workouts/first-tempo', { controls: { fastReplayLimitS: 600 } });
  await app.pressButton('Start workout');
  await expect(getByLabel(app, /^Time: 10:0[1-9]$/)).toBeVisible();
  await app.captureScreen('player-interval');
  await app.pressButton('Skip step');
  await app.captureScreen('player-recovery');
  await app.pressButton('Skip step');
  await app.pressButton('Pause');
  await app.captureScreen('player-paused');
  for (let index = 0; index < 5; index++) await app.pressButton('Skip step');
  await app.pressButton('Resume');
  await app.captureScreen('player-complete');

  await app.launchSignedIn('/workouts/track-400s', { controls: { fastReplayLimitS: 640 } });
  await app.pressButton('Start workout');
  await expect(app.getByRole('heading', 'Run fast')).toBeVisible();
  await app.captureScreen('player-distance-step');
});

test('training: locked and empty', async ({ app }) => {
  const session = await app.launchSignedIn('/analysis');
  await expect(app.getByText('Unlock with Pro')).toBeVisible();
  await app.captureScreen('analysis-locked');
  await app.launchApp('/territory', { session });
  await expect(app.getByText('No cells in the last 30 days')).toBeVisible();
  await app.captureScreen('territory-empty');
  await app.launchApp('/analysis', { session: await setSubscription(session) });
  await expect(app.getByText('Nothing to chart yet')).toBeVisible();
  await app.captureScreen('analysis-empty');
});

test('training: a met goal, a badge and the free territory', async ({ app }) => {
  await app.page.route(`${API_URL}/challenges*`, async (route) => {
    const response = await route.fetch();
    const [first, ...others] = (await response.json()).items;
    const badge = {
      ...first,
      progress: 52_400,
      participantCount: 1284,
      isJoined: true,
      isCompleted: true,
    };
    await route.fulfill({ response, json: { items: [badge, ...others], badges: [badge] } });
  });
  await app.launchSignedIn('/', { controls: { replaySource: 'Hilly 10.4 km' } });
  await recordRun(app);
  await app.pressButton('Save run');
  await app.pressButton('Territory');
  await expect(app.getByRole('img', 'Map of your cells')).toBeVisible();
  await app.captureScreen('territory-free');
  await app.pressButton('Back');

  await app.openTab('Train');
  await app.pressButton('Set a weekly goal');
  await app.pressButton('10 km');
  await app.pressButton('Save goal');
  await expect(app.getByText('1-week streak')).toBeVisible();
  await app.captureScreen('train-goal-met');
  await app.captureScreenEnd('train-badges');
  await app.getByText('Completed').click();
  await app.captureScreen('challenge-completed');
});

test('training: loading, offline and error', async ({ app }) => {
  const session = await createSession();
  await captureQueryStates(app, {
    name: 'train',
    path: '/train',
    requests: '/challenges*',
    session,
  });
  await app.captureScreenEnd('train-challenges-error');
  await captureQueryStates(app, {
    name: 'challenge',
    path: '/challenges/50k',
    requests: '/challenges*',
    session,
  });
  await captureQueryStates(app, {
    name: 'territory',
    path: '/territory',
    requests: '/territory*',
    session,
  });
});
