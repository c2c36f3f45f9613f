import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { purchaseKeys } from '@/lib/purchases/queries';
import { hasPro, usePaywallStore } from '@/lib/subscription/pro-gate';
import { COMMERCE_RESPONSES, fillCart, PURCHASE, SUBSCRIPTION } from './support/commerce';
import { EVENT, PREVIEW } from './support/events';
import { renderApp } from './support/render-app';

const SECOND_PURCHASE = {
  ...PURCHASE,
  id: 'second',
  filename: 'second.jpg',
  photo: { ...PREVIEW, id: 'second' },
};

it('explains checkout in a build without a payment sheet', async () => {
  await renderApp({ url: '/cart', responses: COMMERCE_RESPONSES, prepareAccount: fillCart });

  fireEvent.press(await screen.findByText('Check out'));

  expect(await screen.findByText(/^Payments aren't available/)).toBeOnTheScreen();
});

it('explains subscribing in a build without a store', async () => {
  await renderApp({
    url: '/subscription',
    responses: COMMERCE_RESPONSES,
    services: { subscriptionStore: undefined },
  });

  fireEvent.press(await screen.findByText('Start free trial'));

  expect(await screen.findByText(/^Subscriptions aren't available/)).toBeOnTheScreen();
});

it('continues the action that opened the paywall after subscribing', async () => {
  let actionCount = 0;
  await renderApp({ responses: COMMERCE_RESPONSES });
  await screen.findAllByRole('tab');
  act(() =>
    usePaywallStore.setState({ request: { feature: 'analysis', onUnlocked: () => actionCount++ } }),
  );

  fireEvent.press(await screen.findByText('Start free trial'));

  await waitFor(() => expect(screen.queryByText('Unlock Analysis')).toBeNull());
  expect(actionCount).toBe(1);
});

it('ends a cached entitlement at its expiry date', () => {
  expect(hasPro({ subscription: { ...SUBSCRIPTION, expiresAt: '2020-01-01T00:00:00.000Z' } })).toBe(
    false,
  );
});

it('saves no photo twice when Save all is repeated after a failed download', async () => {
  const savedUris = [];
  const { services } = await renderApp({
    url: `/purchases/${EVENT.id}`,
    responses: {
      ...COMMERCE_RESPONSES,
      [`GET /events/${EVENT.id}/purchases`]: { items: [PURCHASE, SECOND_PURCHASE] },
    },
  });
  services.gallery.saveImage = async (uri) => savedUris.push(uri);
  jest
    .spyOn(services.files, 'downloadFile')
    .mockResolvedValueOnce('temporary:first.jpg')
    .mockRejectedValueOnce(new Error());
  fireEvent.press(await screen.findByText('Save all 2'));
  await screen.findByText(/^The download stopped/);

  fireEvent.press(await screen.findByRole('button', { name: 'Save all 2', busy: false }));

  await screen.findByText('2 photos saved to your gallery.');
  expect(savedUris).toEqual(['temporary:first.jpg', 'temporary:second.jpg']);
});

it('downloads from the current signed URL in a viewer that stayed open', async () => {
  const { runtime, services } = await renderApp({
    url: `/purchases/${EVENT.id}`,
    responses: COMMERCE_RESPONSES,
  });
  const savedUris = [];
  services.files.downloadFile = async (url) => url;
  services.gallery.saveImage = async (uri) => savedUris.push(uri);
  fireEvent.press(await screen.findByLabelText(/^Photo taken at/));
  services.network.responses[`GET /events/${EVENT.id}/purchases`] = {
    items: [{ ...PURCHASE, originalUrl: '/renewed' }, SECOND_PURCHASE],
  };
  await act(() => runtime.queryClient.invalidateQueries({ queryKey: purchaseKeys.all }));
  await screen.findByText('Save all 2');

  fireEvent.press(screen.getByText('Save to gallery'));

  await waitFor(() => expect(savedUris).toEqual([`${services.apiUrl}/renewed`]));
});
