import { callApi } from '../support/api';
import { expect, test } from '../support/app';
import { getByLabel, recordRun } from '../support/runs';
import { startAndDiscardWorkout } from '../support/training';

async function saveFirstRun(app) {
  await recordRun(app);
  await app.pressButton('Save run');
}

test('acceptance check 8: a third guided workout in a week opens the paywall, and starts after subscribing', async ({
  app,
}) => {
  await app.launchSignedIn('/train', { controls: { isReplayFast: false } });
  await app.getByText('First Intervals').click();
  await startAndDiscardWorkout(app);
  await startAndDiscardWorkout(app);
  await expect(app.getByText('No free workouts left until Monday')).toBeVisible();

  await app.pressButton('Start workout');
  await expect(app.getByText('Unlock every workout')).toBeVisible();
  await expect(app.page).toHaveURL(/workouts\/first-intervals$/);
  await app.pressButton('Start free trial');

  await expect(app.getByRole('heading', 'Warm up')).toBeVisible();
  await expect(getByLabel(app, /^Left in this step: 7:5\d$/)).toBeVisible();
});

test('workouts: a start made offline reaches the server after reconnecting', async ({ app }) => {
  const { token } = await app.launchSignedIn('/workouts/easy-thirty', {
    controls: { isReplayFast: false, isAirplaneMode: true },
  });
  await startAndDiscardWorkout(app);
  await expect(app.getByText('1 of 2 free workouts left this week')).toBeVisible();

  await app.setControls({ isAirplaneMode: false });

  await expect
    .poll(
      async () => (await callApi('GET', '/workout-starts?fromDate=2020-01-01', { token })).items,
    )
    .toHaveLength(1);
});

test('workouts: allowing location after a refusal starts the same workout', async ({ app }) => {
  await app.launchSignedIn('/workouts/easy-thirty', {
    controls: { isReplayFast: false, locationAccess: 'denied' },
  });
  await app.pressButton('Start workout');
  await expect(app.getByText('Allow location to record runs')).toBeVisible();

  await app.setControls({ locationAccess: 'granted' });
  await app.pressButton('Try again');

  await expect(app.getByRole('heading', 'Warm up')).toBeVisible();
});

test('training: a saved run counts towards the goal and a joined challenge', async ({ app }) => {
  await app.launchSignedIn('/train');
  await app.pressButton('Set a weekly goal');
  await app.fillField('Each week', '5');
  await app.pressButton('Save goal');
  await app.getByText(/^\w+ 50K$/).click();
  await app.pressButton('Join challenge');
  await expect(app.getByRole('button', 'Leave challenge')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Runs');

  await saveFirstRun(app);

  await expect(app.getByText('5.2 of 5 km')).toBeVisible();
  await app.openTab('Train');
  await expect(app.getByText('1-week streak')).toBeVisible();
  await expect(app.getByText(/^5\.2 of 50 km/)).toBeVisible();
});

test('territory: a run claims cells, and subscribing shows all time', async ({ app }) => {
  await app.launchSignedIn('/');
  await saveFirstRun(app);
  await app.pressButton('Territory');
  await expect(getByLabel(app, /^Cells: [3-6]\d$/)).toBeVisible();

  await app.pressButton('See all time with Pro');
  await app.pressButton('Start free trial');

  await expect(app.getByText('All time')).toBeVisible();
});

test('territory: dragging the map loads the cells of the new region', async ({ app }) => {
  await app.launchSignedIn('/');
  await saveFirstRun(app);
  await app.pressButton('Territory');
  const newCells = app.getByRole('img', 'Map of your cells').locator('path').last();
  await expect(newCells).toHaveAttribute('d', /^M/);

  for (let dragIndex = 0; dragIndex < 3; dragIndex++) {
    await app.page.mouse.move(40, 500);
    await app.page.mouse.down();
    await app.page.mouse.move(350, 500, { steps: 10 });
    await app.page.mouse.up();
  }

  await expect(newCells).toHaveAttribute('d', '');
});

test('analysis: subscribing unlocks charts that give a value on tap', async ({ app }) => {
  await app.launchSignedIn('/');
  await saveFirstRun(app);
  await app.pressButton('Analysis');
  await app.pressButton('Unlock with Pro');
  await app.pressButton('Start free trial');
  const chart = app.getByRole('slider', 'Distance by week');

  await chart.click({ position: { x: 315, y: 100 } });

  await expect(chart).toHaveAttribute('aria-valuetext', /^Week of .*: 5\.2 km$/);
});
