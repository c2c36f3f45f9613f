import { noop, round } from 'es-toolkit';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { lightColors } from '@/constants/colors';
import type { TrackPoint } from '@/lib/recording/track';
import type { LocationAccess, LocationService } from '../location';

const TASK_NAME = 'run-recording';

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.Fitness,
  timeInterval: 1000,
  // Autopause needs fixes during a standstill too.
  distanceInterval: 0,
  // iOS would otherwise stop updates at a long standstill and not restart them in the background.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your run',
    notificationBody: 'Tap to see your distance and pace.',
    notificationColor: lightColors.brand,
    killServiceOnDestroy: false,
  },
};

function roundReading(value: number | null): number | null {
  return value === null ? null : round(value, 2);
}

/** Rounds to about a centimetre: further digits are noise that would enlarge the upload. */
function mapLocation({ timestamp, coords }: Location.LocationObject): TrackPoint {
  // iOS marks an invalid altitude with a negative accuracy; Android reports a missing one as 0.
  const hasAltitude = (coords.altitudeAccuracy ?? 0) >= 0 && coords.altitude !== 0;
  return {
    t: Math.round(timestamp),
    lat: round(coords.latitude, 7),
    lng: round(coords.longitude, 7),
    altM: hasAltitude ? roundReading(coords.altitude) : null,
    accM: roundReading(coords.accuracy),
    speedMps: roundReading(coords.speed),
  };
}

async function resolveAccess(
  getPermission: () => Promise<Location.LocationPermissionResponse>,
): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, ios, android } = await getPermission();
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export const deviceLocation: LocationService = {
  getAccess: () => resolveAccess(Location.getForegroundPermissionsAsync),

  async requestAccess() {
    if (!(await Location.hasServicesEnabledAsync())) {
      // Android offers to turn location on. A refusal rejects, and is then reported as `servicesOff`.
      await Location.enableNetworkProviderAsync().catch(noop);
    }
    return resolveAccess(Location.requestForegroundPermissionsAsync);
  },

  defineTask(handleBatch) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TASK_NAME,
      async ({ data, error }) => {
        // An error means that no fix is available, which the live screen shows as a weak signal.
        if (error) return;
        await handleBatch({
          // iOS marks an invalid position with a negative accuracy.
          fixes: data.locations.map(mapLocation).filter(({ accM }) => (accM ?? 0) >= 0),
          isAppInBackground: AppState.currentState === 'background',
        });
      },
    );
  },

  startUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS),

  async stopUpdates() {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
