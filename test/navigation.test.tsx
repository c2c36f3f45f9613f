import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from './support/render-app';

it('opens a screen once after a double tap', async () => {
  await renderApp({ url: '/profile' });
  const settingsButton = await screen.findByLabelText('Settings');

  act(() => {
    fireEvent.press(settingsButton);
    fireEvent.press(settingsButton);
  });
  await screen.findByText('Blocked people');
  act(() => router.back());

  expect(screen).toHavePathname('/profile');
});
