import { callApi } from '../support/api';
import { expect, test } from '../support/app';
import {
  createEvent,
  createPhotographerSession,
  drawRacePhoto,
  publishPhoto,
} from '../support/events';

test('acceptance check 4: an alert for bib 77 gets one push within a minute', async ({ app }) => {
  const photographer = await createPhotographerSession();
  const event = await createEvent(photographer);
  const session = await app.launchSignedIn(`/events/${event.id}/results?bib=77`);
  const registration = app.page.waitForResponse(
    (response) => response.request().method() === 'PUT',
  );
  await app.getByRole('switch', 'Alert me').click();
  await registration;

  await publishPhoto(photographer, event, await drawRacePhoto('77', 'IMG_0001.jpg', 1));

  await expect
    .poll(() => callApi('GET', '/dev/pushes', session), { timeout: 60_000 })
    .toMatchObject({ items: [{ title: '1 new photo of bib 77' }] });
  await app.pressButton('Back');
  await app.openTab('Photos');
  await app.pressButton('Notifications, 1');
  await app.getByText('1 new photo of bib 77').click();
  await expect(app.getByText('1 photo found')).toBeVisible();
});
