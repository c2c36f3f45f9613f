import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, fireEvent, fireEventAsync, screen, waitFor } from 'expo-router/testing-library';
import { View } from 'react-native';
import { renderApp } from './support/render-app';
import { createSavedRun, createSteadyFixes, getTimeMs } from './support/tracks';
import { RUNNER } from './support/users';

function renderSavedRun(options) {
  return renderApp({
    url: '/runs/run-1',
    prepareAccount: ({ database }) => createSavedRun(database, { id: 'run-1' }),
    ...options,
  });
}

async function pressButton(label) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

async function renderLiveRun() {
  const app = await renderApp();
  await pressButton('Record your first run');
  await pressButton('Skip the countdown');
  await screen.findByLabelText('Pause');
  return app;
}

it('asks for location only on Start', async () => {
  const { services } = await renderApp();
  await screen.findByText('No runs yet');
  expect(services.location.accessRequestCount).toBe(0);

  await pressButton('Record your first run');

  await waitFor(() => expect(services.location.accessRequestCount).toBe(1));
});

it('starts no location updates when access is denied', async () => {
  const { services } = await renderApp();
  services.location.access = 'denied';

  await pressButton('Record your first run');

  expect(await screen.findByText('Allow location to record runs')).toBeOnTheScreen();
  expect(services.location.isUpdating).toBe(false);
});

it('keeps recording after a single tap on Finish', async () => {
  const { services } = await renderLiveRun();

  await pressButton('Finish');

  expect(await screen.findByText('Finish this run?')).toBeOnTheScreen();
  expect(services.location.isUpdating).toBe(true);
});

it('keeps the screen awake from the setting until the run is finished', async () => {
  const { runtime, services } = await renderLiveRun();
  expect(services.keepAwake.activeTags.size).toBe(0);

  await act(async () => runtime.settings.setState({ isKeepAwakeEnabled: true }));
  expect(services.keepAwake.activeTags.size).toBe(1);

  await pressButton('Finish');
  await pressButton('Finish run');
  await waitFor(() => expect(services.keepAwake.activeTags.size).toBe(0));
});

it('says why no distance is recorded after location is turned off during a run', async () => {
  const { services } = await renderLiveRun();
  await act(() => services.location.deliverFixes(createSteadyFixes(0, 60)));

  services.location.access = 'servicesOff';
  services.clock.timeMs = getTimeMs(75);

  expect(await screen.findByText(/^Location is off, so no distance/)).toBeOnTheScreen();
});

it('leads back to the run from a screen above the tabs', async () => {
  await renderLiveRun();
  await act(async () => router.replace('/runs/records'));

  await pressButton(/Open your run$/);

  expect(screen).toHavePathname('/runs/record');
});

describe('a run in the background', () => {
  async function recordInBackground() {
    const { services } = await renderLiveRun();
    await act(async () => focusManager.setFocused(false));
    await act(() => services.location.deliverFixes(createSteadyFixes(0, 300)));
  }

  afterEach(() => act(async () => focusManager.setFocused(undefined)));

  it('renders no fix', async () => {
    await recordInBackground();

    expect(screen.getByLabelText('Distance: 0.00 km')).toBeOnTheScreen();
  });

  it('shows the current distance on return to the foreground', async () => {
    await recordInBackground();

    await act(async () => focusManager.setFocused(true));

    expect(screen.getByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
  });
});

it('shows an old run’s splits in the user’s current units', async () => {
  await renderSavedRun({ user: { ...RUNNER, units: 'mi' } });

  expect(await screen.findAllByLabelText(/^Mile \d: 8:03 \/mi/)).toHaveLength(3);
});

it('covers the map with the plain route until its tiles have loaded', async () => {
  await renderSavedRun({
    services: { maps: { RouteMap: (props) => <View testID="map" {...props} /> } },
  });
  expect(await screen.findByLabelText('Route')).toBeOnTheScreen();

  fireEvent(screen.getByTestId('map'), 'tilesLoaded');

  expect(screen.queryByLabelText('Route')).toBeNull();
});
