import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  enableNetworkProviderAsync: jest.fn().mockRejectedValue(new Error('The dialog was refused')),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const COORDS = {
  latitude: 38.712345678,
  longitude: -9.14,
  altitude: 20.123,
  altitudeAccuracy: 4,
  accuracy: 5,
  speed: 3.3,
};

async function deliverLocation(coords) {
  let deliveredFixes;
  deviceLocation.defineTask(async ({ fixes }) => void (deliveredFixes = fixes));
  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  await runTask({ data: { locations: [{ timestamp: 1000.6, coords: { ...COORDS, ...coords } }] } });
  return deliveredFixes;
}

it.each([
  ['servicesOff', false, { granted: false }],
  ['denied', true, { granted: false }],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['granted', true, { granted: true, ios: { accuracy: 'full' } }],
])(
  'reports %s when services are enabled: %s and the permission is %j',
  async (expected, areServicesEnabled, permission) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await deviceLocation.requestAccess()).toBe(expected);
  },
);

it('grants access once the user turns location on in the system dialog', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockImplementationOnce(async () =>
    Location.hasServicesEnabledAsync.mockResolvedValue(true),
  );
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await deviceLocation.requestAccess()).toBe('granted');
});

it('delivers a location as a rounded fix with its own timestamp', async () => {
  expect(await deliverLocation({})).toEqual([
    { t: 1001, lat: 38.7123457, lng: -9.14, altM: 20.12, accM: 5, speedMps: 3.3 },
  ]);
});

it.each([{ altitudeAccuracy: -1 }, { altitude: 0 }])('has no altitude for %j', async (coords) => {
  expect(await deliverLocation(coords)).toMatchObject([{ altM: null }]);
});

it('drops an invalid position', async () => {
  expect(await deliverLocation({ accuracy: -1 })).toEqual([]);
});
