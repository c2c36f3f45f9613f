import { createSavedRun } from '../support/tracks';
import { RUNNER } from '../support/users';

const responses = {
  'GET /challenges': {
    items: [
      {
        month: '2026-03',
        kind: '50k',
        name: '50K',
        metric: 'distance',
        target: 50_000,
        progress: 5200,
        participantCount: 3,
        isJoined: true,
        isCompleted: false,
      },
    ],
    badges: [],
  },
  'GET /territory': {
    windowDays: 30,
    cellCount: 40,
    areaM2: 600_000,
    newCellCount: 12,
    homeRegion: { south: 38.7, north: 38.72, west: -9.15, east: -9.13 },
  },
};

export default {
  '(app)/(tabs)/train': { url: '/train', responses, expectedText: 'March 50K' },
  '(app)/workouts/index': { url: '/workouts', expectedText: 'Long Run' },
  '(app)/workouts/[id]': { url: '/workouts/track-400s', expectedText: 'Repeat 8 times' },
  '(app)/challenges/[kind]': { url: '/challenges/50k', responses, expectedText: '44.8 km to go' },
  '(app)/territory': { url: '/territory', responses, expectedText: '0.60' },
  '(app)/analysis': {
    url: '/analysis',
    user: { ...RUNNER, subscription: { status: 'active', expiresAt: '2199-01-01T00:00:00Z' } },
    prepareAccount: ({ database }) => createSavedRun(database),
    expectedText: /^Your 5K record of 25:00/,
  },
};
