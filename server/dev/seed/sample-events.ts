import type { NewEvent } from '../../src/features/events/schemas.js';
import { PEOPLE, type Person } from '../scenes/people.js';
import { createScene, enterRunner, type Scene } from '../scenes/scene.js';

export interface SampleEvent {
  fields: Omit<NewEvent, 'date'>;
  daysFromToday: number;
  startHour: number;
  cover: Scene;
  /** In race order. */
  photos: Scene[];
}

/** A cover carries no text, so its bibs are blank. */
function createCover(
  location: Scene['location'],
  leader: Person,
  left: Person,
  right: Person,
): Scene {
  return createScene(
    location,
    'cover',
    enterRunner(leader)('stride', 0, 4.3),
    enterRunner(left)('flight', -0.9, 5.9),
    enterRunner(right)('stride', 0.9, 5.3),
  );
}

const { coral, yellow, blue, violet, green, white } = PEOPLE;

const coralInJacket: Person = {
  ...coral,
  kit: { ...coral.kit, top: 'jacket', topColor: '#18b6c9' },
};

function listHarbourPhotos(): Scene[] {
  const featured = enterRunner(coral, '1234');
  const second = enterRunner(yellow, '508');
  const third = enterRunner(violet, '2960');
  const fourth = enterRunner(blue, '815');
  const fifth = enterRunner(green, '3046');
  const sixth = enterRunner(white, '652');
  return [
    createScene('harbour', 'closePortrait', enterRunner(coralInJacket)('cheer')),
    createScene('harbour', 'landscape', featured('stride'), second('stride', 1.05, 3.7)),
    createScene('harbour', 'closeLandscape', featured('cheer', 0.05)),
    createScene('harbour', 'portrait', third('stride')),
    createScene('forest', 'portrait', featured('flight')),
    createScene('forest', 'closeLandscape', fifth('stride', -0.36), sixth('flight', 0.42, 2.7)),
    createScene('avenue', 'closeLandscape', featured('stride', -0.22), third('flight', 0.52, 2.9)),
    createScene('avenue', 'closePortrait', featured('flight')),
    createScene('avenue', 'portrait', fourth('cheer')),
    createScene('finish', 'closePortrait', second('victory')),
    createScene(
      'finish',
      'landscape',
      featured('victory'),
      fourth('stride', -1.05, 3.8),
      fifth('cheer', 1.05, 3.6),
    ),
    createScene('finish', 'closePortrait', featured('victory')),
  ];
}

export const SAMPLE_EVENTS: SampleEvent[] = [
  {
    fields: {
      name: 'Harbour Half Marathon',
      city: 'Lisbon',
      timeZone: 'Europe/Lisbon',
      pricePerPhotoCents: 900,
      currency: 'EUR',
      status: 'open',
    },
    daysFromToday: -1,
    startHour: 7,
    cover: createCover('harbour', coral, green, yellow),
    photos: listHarbourPhotos(),
  },
  {
    fields: {
      name: 'City Lights Night Run',
      city: 'London',
      timeZone: 'Europe/London',
      pricePerPhotoCents: 650,
      currency: 'GBP',
      status: 'open',
    },
    daysFromToday: -7,
    startHour: 21,
    cover: createCover('night', yellow, white, green),
    photos: [
      createScene('night', 'closePortrait', enterRunner(coral, '486')('cheer')),
      createScene(
        'night',
        'landscape',
        enterRunner(coral, '486')('stride'),
        enterRunner(white, '1093')('flight', 1, 3.4),
      ),
      createScene('night', 'closeLandscape', enterRunner(yellow, '25')('victory')),
    ],
  },
  {
    fields: {
      name: 'Pine Ridge Trail 25K',
      city: 'Zürich',
      timeZone: 'Europe/Zurich',
      pricePerPhotoCents: 1200,
      currency: 'CHF',
      status: 'open',
    },
    daysFromToday: -20,
    startHour: 9,
    cover: createCover('forest', blue, violet, white),
    photos: [
      createScene('forest', 'landscape', enterRunner(blue, '204')('flight')),
      createScene('forest', 'closePortrait', enterRunner(violet, '318')('stride')),
    ],
  },
  {
    fields: {
      name: 'Grand Avenue Marathon',
      city: 'Chicago',
      timeZone: 'America/Chicago',
      pricePerPhotoCents: 1499,
      currency: 'USD',
      status: 'closed',
    },
    daysFromToday: -62,
    startHour: 8,
    cover: createCover('avenue', violet, blue, green),
    photos: [
      createScene('avenue', 'closeLandscape', enterRunner(green, '15820')('cheer')),
      createScene('finish', 'portrait', enterRunner(white, '6402')('victory')),
    ],
  },
  {
    fields: {
      name: 'Jacaranda 10K',
      city: 'São Paulo',
      timeZone: 'America/Sao_Paulo',
      pricePerPhotoCents: 1990,
      currency: 'BRL',
      status: 'open',
    },
    daysFromToday: 15,
    startHour: 7,
    cover: createCover('finish', green, yellow, violet),
    photos: [],
  },
  {
    fields: {
      name: 'Red Canyon Ultra',
      city: 'Moab',
      timeZone: 'America/Denver',
      pricePerPhotoCents: 1800,
      currency: 'USD',
      status: 'draft',
    },
    daysFromToday: 48,
    startHour: 6,
    cover: createCover('canyon', white, green, blue),
    photos: [],
  },
];
