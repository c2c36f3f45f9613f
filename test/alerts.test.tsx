import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { EVENT, EVENT_RESPONSES } from './support/events';
import { renderApp } from './support/render-app';

it('does not ask for notification permission before an alert is set', async () => {
  const { services } = await renderApp({ url: `/events/${EVENT.id}`, responses: EVENT_RESPONSES });

  await screen.findByRole('switch', { name: 'Alert me' });

  expect(services.notifications.permission).toBe('undetermined');
});

it('registers the device token when the first alert is set', async () => {
  const devices = [];
  const responses = {
    ...EVENT_RESPONSES,
    'POST /alerts': {},
    'PUT /me/push-token': async (request) => devices.push(await request.json()),
  };
  await renderApp({ url: `/events/${EVENT.id}`, responses });

  fireEvent.changeText(await screen.findByLabelText('Bib number'), '77');
  fireEvent.press(await screen.findByText('When new photos of bib 77 arrive'));

  await waitFor(() => expect(devices).toEqual([{ token: 'device-token', platform: 'ios' }]));
});

it('opens the results when a push is tapped', async () => {
  const { services } = await renderApp({ responses: EVENT_RESPONSES });
  await screen.findAllByRole('tab');

  await act(async () =>
    services.notifications.listeners.onOpened({
      notificationId: 'notification',
      path: `/events/${EVENT.id}/results?bib=77`,
    }),
  );

  expect(await screen.findByText('1 photo found')).toBeOnTheScreen();
});
