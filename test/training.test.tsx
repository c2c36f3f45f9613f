import { fireEvent, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { renderApp } from './support/render-app';

it('opens the paywall for a Pro workout while free workouts remain', async () => {
  const { services } = await renderApp({ url: '/workouts/pyramid' });

  fireEvent.press(await screen.findByRole('button', { name: 'Start workout', busy: false }));

  expect(await screen.findByText('Unlock every workout')).toBeOnTheScreen();
  expect(services.location.accessRequestCount).toBe(0);
});

it('covers the Google map with the blank one until its tiles have loaded', async () => {
  const homeRegion = { south: 38.7, north: 38.72, west: -9.15, east: -9.13 };
  await renderApp({
    url: '/territory',
    responses: {
      'GET /territory': { windowDays: 30, cellCount: 1, areaM2: 1, newCellCount: 1, homeRegion },
    },
    services: {
      maps: { CellMap: ({ onTilesLoaded }) => <Text onPress={onTilesLoaded}>Load tiles</Text> },
    },
  });
  fireEvent(await screen.findByTestId('measured-view'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 500 } },
  });
  expect(screen.getByLabelText('Map of your cells')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Load tiles'));

  expect(screen.queryByLabelText('Map of your cells')).toBeNull();
});
