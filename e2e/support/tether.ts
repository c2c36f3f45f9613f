import { callApi } from './api';
import { expect } from './app';
import { createEvent, createPhotographerSession } from './events';

const PROCESSING_TIMEOUT_MS = 90_000;

/** Opens the Tether tab as a new photographer with one open event. */
export async function openTether(app, { controls, eventFields, session: givenSession } = {}) {
  const session = givenSession ?? (await createPhotographerSession());
  const event = await createEvent(session, eventFields);
  await app.launchApp('/tether', { session, controls });
  await expect(app.getByRole('button', 'Connect camera')).toBeVisible();
  const listPhotos = async () =>
    (await callApi('GET', `/events/${event.id}/gallery`, session)).items;
  return { session, event, listPhotos };
}

export async function connectCamera(app) {
  await app.pressButton('Connect camera');
  await expect(app.getByText(/^Connected · /)).toBeVisible();
}

export function shootFrames(app, frameCount) {
  return app.page.evaluate((count) => window.shootFrames(count), frameCount);
}

/** The tiles of the strip in the state `statusLabel`. */
export function getShots(app, statusLabel) {
  return app.getByRole('button', new RegExp(`\\.JPG, ${statusLabel}$`, 'i'));
}

export function waitUntilOnSale(app, onSaleCount, totalCount = onSaleCount) {
  const counter = app.page.getByLabel(`${onSaleCount} of ${totalCount} on sale`, { exact: true });
  return expect(counter).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });
}
