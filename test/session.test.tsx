import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { signOut } from '@/lib/session/sign-out';
import { createErrorResponse, createFakeNetwork } from './support/fake-api';
import { renderApp } from './support/render-app';
import { NEW_USER, PHOTOGRAPHER, RUNNER } from './support/users';

async function findTabLabels() {
  return (await screen.findAllByRole('tab')).map((tab) => tab.props.accessibilityLabel);
}

it('shows Welcome instead of a signed-in screen', async () => {
  await renderApp({ url: '/profile', user: null });

  expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
});

it('asks a new account for its name first', async () => {
  await renderApp({ user: NEW_USER });

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
});

it('shows a runner’s tabs', async () => {
  await renderApp();

  expect(await findTabLabels()).toEqual(['Runs', 'Photos', 'Train', 'Community', 'Profile']);
});

it('shows a photographer’s tabs', async () => {
  await renderApp({ user: PHOTOGRAPHER });

  expect(await findTabLabels()).toEqual(['My events', 'Tether', 'Earnings', 'Profile']);
});

it('keeps the token in secure storage only', async () => {
  const { services } = await renderApp({
    url: `/verify-code?email=${RUNNER.email}`,
    user: null,
    responses: { 'POST /auth/verify': { token: 'new-token', user: RUNNER }, 'GET /me': RUNNER },
  });

  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123 456');
  await findTabLabels();

  expect([...services.secureStorage.items.values()]).toEqual(['new-token']);
  expect([...services.deviceStorage.items.values()].join()).not.toContain('new-token');
});

it('returns to Welcome when the session has expired', async () => {
  await renderApp({ responses: { 'GET /me': () => createErrorResponse(401, 'unauthenticated') } });

  expect(
    await screen.findByText('Your session has ended. Please sign in again.'),
  ).toBeOnTheScreen();
});

it('opens offline with the cached user and the offline banner', async () => {
  const network = createFakeNetwork();
  network.setOnline(false);

  await renderApp({ url: '/profile', services: { network } });

  expect(await screen.findByText(RUNNER.displayName)).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it('revokes the token of an offline sign-out after reconnecting', async () => {
  const revokedTokens = [];
  const { runtime, services } = await renderApp({
    responses: {
      'POST /auth/sign-out': (request) => revokedTokens.push(request.headers.get('Authorization')),
    },
  });
  await findTabLabels();
  await act(async () => services.network.setOnline(false));
  await act(() => signOut(runtime));

  await act(async () => services.network.setOnline(true));

  await waitFor(() => expect(revokedTokens).toEqual(['Bearer test-token']));
});
