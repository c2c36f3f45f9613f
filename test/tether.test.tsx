import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openEvents, tetherSessions } from '@/lib/database/schema/tether';
import { uploads } from '@/lib/database/schema/uploads';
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

it('stores the open events of every page without a visit to the Tether tab', async () => {
  const { runtime } = await renderApp({
    ...OPTIONS,
    url: '/earnings',
    responses: {
      'GET /me/events': ({ url }) =>
        url.includes('cursor=')
          ? createPage([{ ...EVENT, id: 'second' }])
          : { items: [EVENT], nextCursor: 'next' },
    },
  });
  const { database } = await runtime.getAccount(PHOTOGRAPHER.id);

  await waitFor(async () => expect(await database.$count(openEvents)).toBe(2));
});

it('forgets a stored event that has been closed', async () => {
  const { runtime } = await renderApp({
    ...OPTIONS,
    responses: { 'GET /me/events': createPage([{ ...EVENT, status: 'closed' }]) },
    prepareAccount: ({ database }) => database.insert(openEvents).values(EVENT),
  });
  const { database } = await runtime.getAccount(PHOTOGRAPHER.id);

  await waitFor(async () => expect(await database.$count(openEvents)).toBe(0));
});

it('leaves the choice among several cameras on the network to the user', async () => {
  const { services } = await renderApp(OPTIONS);
  services.cameraLink.listLocalSubnets = async () => ['10.0.0.1/29'];
  fireEvent.press(await screen.findByText('Hotspot'));

  fireEvent.press(screen.getByText('Find my camera'));

  await screen.findByText(/^Found 5 cameras/);
  expect(screen.getByLabelText("Camera's IP address")).toHaveDisplayValue('');
});

it('discards the failed uploads of a former event, except a frame that is not on the card', async () => {
  const upload = { eventId: 'former', sizeBytes: 1, status: 'failed', isRetryable: true };
  const { services } = await renderApp({
    ...OPTIONS,
    prepareAccount: ({ database }) =>
      database.insert(uploads).values([
        { ...upload, filename: 'A.JPG', fileKey: 'on-card' },
        { ...upload, filename: 'B.JPG', fileKey: 'only-copy', isOnlyCopy: true },
      ]),
  });
  await services.files.appendBytes('on-card', [1]);
  await services.files.appendBytes('only-copy', [1]);
  fireEvent.press(await screen.findByText('2 failed'));

  fireEvent.press(await screen.findByText('Discard failed'));
  fireEvent.press(await screen.findByText('Discard uploads'));

  await waitFor(() => expect(screen.queryByText('Discard uploads')).toBeNull());
  expect(await services.files.listStoredKeys()).toEqual(['only-copy']);
});
