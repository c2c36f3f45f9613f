import { expect } from './app';

/** Captures the screen at `path` while its `requests` are pending, have failed, and offline. */
export async function captureQueryStates(app, { name, path, requests, session }) {
  await app.stallRequests(requests);
  await app.launchApp(path, { session });
  await expect(app.page.getByLabel('Loading').filter({ visible: true }).last()).toBeVisible();
  await app.captureScreen(`${name}-loading`);
  await app.restoreRequests();

  await app.failRequests(requests);
  await app.launchApp(path, { session, controls: { isAirplaneMode: true } });
  await expect(app.getByRole('heading', "You're offline")).toBeVisible();
  await app.captureScreen(`${name}-offline`);

  await app.setControls({ isAirplaneMode: false });
  await expect(app.getByText("Couldn't load this")).toBeVisible();
  await app.captureScreen(`${name}-error`);
  await app.restoreRequests();
}
