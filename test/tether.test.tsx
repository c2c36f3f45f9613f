import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { tetherSessions } from '@/lib/database/schema/tether';
import { EVENT, EVENT_RESPONSES } from './support/events';
import { createPage } from './support/fake-api';
import { renderApp } from './support/render-app';
import { PHOTOGRAPHER } from './support/users';

const OPTIONS = { url: '/tether', user: PHOTOGRAPHER, responses: EVENT_RESPONSES };

it('keeps the screen on from the start of a session until its end', async () => {
  const { services } = await renderApp(OPTIONS);

  fireEvent.press(await screen.findByText('Connect camera'));
  await screen.findByText('Canon EOS R6');
  expect([...services.keepAwake.activeTags]).toEqual(['tether']);

  fireEvent.press(screen.getByText('End'));
  fireEvent.press(await screen.findByText('End session'));
  await waitFor(() => expect([...services.keepAwake.activeTags]).toEqual([]));
});

it('offers the last event when the list of events cannot be loaded', async () => {
  await renderApp({
    ...OPTIONS,
    responses: {},
    prepareAccount: ({ database }) =>
      database.insert(tetherSessions).values({
        eventId: EVENT.id,
        eventName: EVENT.name,
        link: 'cable',
        brand: 'sony',
        resumeUntilMs: 0,
      }),
  });

  expect(await screen.findByText(EVENT.name)).toBeOnTheScreen();
});

it('does not offer a closed event', async () => {
  await renderApp({
    ...OPTIONS,
    responses: { 'GET /me/events': createPage([{ ...EVENT, status: 'closed' }]) },
  });

  expect(await screen.findByText('No open event')).toBeOnTheScreen();
});
