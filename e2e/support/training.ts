import { expect } from './app';
import { finishRun } from './runs';

/** Starts the open workout, discards its run, and returns on the workout's screen. */
export async function startAndDiscardWorkout(app) {
  await app.pressButton('Start workout');
  await expect(app.getByRole('button', 'Skip step')).toBeVisible();
  await finishRun(app);
  await app.pressButton('Discard');
  await app.pressButton('Discard run');
  await expect(app.getByRole('button', 'Start workout')).toBeVisible();
}
