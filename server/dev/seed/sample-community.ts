import type { ClubFields } from '../../src/features/clubs/schemas.js';
import { PEOPLE } from '../scenes/people.js';
import { createScene, enterRunner, type Scene } from '../scenes/scene.js';
import type { SampleRun } from './sample-runs.js';

export const SAMPLE_PEOPLE = {
  trail: {
    displayName: 'Trail Runner',
    portrait: createScene('forest', 'selfie', enterRunner(PEOPLE.green)('selfie')),
  },
  marathon: {
    displayName: 'Marathon Pacer',
    portrait: createScene('harbour', 'selfie', enterRunner(PEOPLE.blue)('selfie')),
  },
  night: {
    displayName: 'Night Runner',
    portrait: createScene('night', 'selfie', enterRunner(PEOPLE.violet)('selfie')),
  },
  track: { displayName: 'Track Coach', portrait: null },
  beginner: { displayName: 'Beginner Runner', portrait: null },
};

export type SamplePersonKey = keyof typeof SAMPLE_PEOPLE;

/** The first member is the owner. */
export const SAMPLE_CLUBS = {
  harriers: {
    name: 'Harbour Harriers',
    description:
      'Tuesdays at seven from the lighthouse, and a long run on Sundays. Every pace is welcome.',
    memberKeys: ['marathon', 'track', 'beginner', 'night'],
  },
  trails: {
    name: 'Sunday Trails',
    description: 'Hills, mud and a café at the end. We wait at every summit.',
    memberKeys: ['trail', 'marathon'],
  },
  night: {
    name: 'After Dark Run Club',
    description: 'City loops on Thursday nights. Bring a light.',
    memberKeys: ['night', 'beginner'],
  },
} satisfies Record<string, ClubFields & { memberKeys: SamplePersonKey[] }>;

export interface SamplePost {
  authorKey: SamplePersonKey;
  clubKey?: keyof typeof SAMPLE_CLUBS;
  hoursAgo: number;
  text: string;
  run?: SampleRun;
  scenes?: Scene[];
  likeCount: number;
  comments?: [SamplePersonKey, string][];
}

export const SAMPLE_POSTS: SamplePost[] = [
  {
    authorKey: 'marathon',
    hoursAgo: 1,
    likeCount: 4,
    text: 'Last long one before the taper. Even splits all the way round.',
    run: { title: 'Riverside long run', distanceM: 18_240, paceSPerKm: 312, elevGainM: 96 },
    comments: [
      ['track', 'That is exactly the pace we planned. Now rest.'],
      ['beginner', 'One day I will run this far.'],
    ],
  },
  {
    authorKey: 'trail',
    clubKey: 'trails',
    hoursAgo: 5,
    likeCount: 3,
    text: 'Up through the pines and down the canyon. Worth every step of the climb.',
    run: { title: 'Ridge loop', distanceM: 12_610, paceSPerKm: 398, elevGainM: 540 },
    scenes: [
      createScene('forest', 'closeLandscape', enterRunner(PEOPLE.green)('stride')),
      createScene('canyon', 'portrait', enterRunner(PEOPLE.green)('cheer')),
    ],
    comments: [['marathon', 'Count me in next Sunday.']],
  },
  {
    authorKey: 'beginner',
    clubKey: 'harriers',
    hoursAgo: 22,
    likeCount: 4,
    text: 'My first finish line! Nine weeks ago I could not run for two minutes.',
    scenes: [createScene('finish', 'landscape', enterRunner(PEOPLE.yellow, '508')('victory'))],
    comments: [
      ['night', 'Congratulations!'],
      ['track', 'You earned every metre.'],
    ],
  },
  {
    authorKey: 'track',
    clubKey: 'harriers',
    hoursAgo: 30,
    likeCount: 2,
    text: 'Tuesday: 6 × 800 m at 5K pace, with 90 seconds of jogging between. We warm up together at seven.',
  },
  {
    authorKey: 'night',
    clubKey: 'night',
    hoursAgo: 58,
    likeCount: 1,
    text: 'Empty streets and a tailwind home.',
    run: { title: 'City lights tempo', distanceM: 8050, paceSPerKm: 281, elevGainM: 34 },
  },
];
