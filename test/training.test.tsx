import { fireEvent, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { renderApp } from './support/render-app';
import { createSavedRun } from './support/tracks';

const HOME_REGION = { south: 38.7, north: 38.72, west: -9.15, east: -9.13 };

function createTerritory(cellCount) {
  return { windowDays: 30, cellCount, areaM2: 1, newCellCount: 0, homeRegion: HOME_REGION };
}

it('opens the paywall for a Pro workout while free workouts remain', async () => {
  const { services } = await renderApp({ url: '/workouts/pyramid' });

  fireEvent.press(await screen.findByRole('button', { name: 'Start workout', busy: false }));

  expect(await screen.findByText('Unlock every workout')).toBeOnTheScreen();
  expect(services.location.accessRequestCount).toBe(0);
});

it('covers the Google map with the blank one until its tiles have loaded', async () => {
  await renderApp({
    url: '/territory',
    responses: {
      'GET /territory': createTerritory(1),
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

it('updates the open territory when a run finishes syncing', async () => {
  let finishUpload;
  const upload = new Promise((resolve) => (finishUpload = resolve));
  const { services } = await renderApp({
    url: '/territory',
    responses: { 'GET /territory': createTerritory(10), 'PUT /runs/run-1': () => upload },
    prepareAccount: ({ database }) => createSavedRun(database, { id: 'run-1' }),
  });
  await screen.findByLabelText('Cells: 10');

  services.network.responses['GET /territory'] = createTerritory(50);
  finishUpload();

  expect(await screen.findByLabelText('Cells: 50')).toBeOnTheScreen();
});
