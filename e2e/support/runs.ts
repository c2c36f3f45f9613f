import { callApi } from './api';
import { expect } from './app';

const REPLAY_TIMEOUT_MS = 60_000;

export function getByLabel(app, label) {
  return app.page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** The simulated runner stands still at the end of the track. */
export function waitForReplayEnd(app) {
  return expect(app.getByText('Auto-paused')).toBeVisible({ timeout: REPLAY_TIMEOUT_MS });
}

export async function finishRun(app) {
  await app.pressButton('Finish');
  await app.pressButton('Finish run');
  await expect(app.getByText('Run summary')).toBeVisible();
}

/** Records the whole replay, from the Runs tab to the summary. */
export async function recordRun(app, startLabel = 'Record your first run') {
  await app.pressButton(startLabel);
  await waitForReplayEnd(app);
  await finishRun(app);
}

/** Starts a first run, and returns once it has passed 1 km and goes on in real time. */
export async function startShortRun(app) {
  await expect(app.getByText('No runs yet')).toBeVisible();
  await app.setControls({ fastReplayLimitS: 330 });
  await app.pressButton('Record your first run');
  await expect(getByLabel(app, /^Distance: 1\.1\d km$/)).toBeVisible();
}

export async function listServerRuns({ token }) {
  const { items } = await callApi('GET', '/runs/changes?limit=200', { token });
  return items.flatMap(({ run }) => run ?? []);
}

export function scrollToHeading(app, name) {
  return app
    .getByRole('heading', name)
    .first()
    .evaluate((heading) => heading.scrollIntoView());
}

export async function launchWithHistory(app, controls, email = 'runner@splitframe.test') {
  await app.launchSignedIn('/', { email, controls });
  await expect(getByLabel(app, /^10K record: \d/)).toBeVisible({ timeout: 90_000 });
  await expect(app.getByText('Waiting to sync')).toHaveCount(0, { timeout: 90_000 });
}
