import { PEOPLE, type Person } from './people.js';
import { SeededRandom } from './random.js';
import { createScene, enterRunner, type Scene } from './scene.js';

/** `PEOPLE.coral` is the seed's featured runner, and `PEOPLE.teal` is in no race photo. */
export const PORTRAITS = {
  runner: createScene('harbour', 'selfie', enterRunner(PEOPLE.coral)('selfie')),
  stranger: createScene('forest', 'selfie', enterRunner(PEOPLE.teal)('selfie')),
  'two-faces': createScene(
    'avenue',
    'groupSelfie',
    enterRunner(PEOPLE.violet)('selfie', -0.2),
    enterRunner(PEOPLE.coral)('selfie', 0.14),
  ),
  'no-face': createScene('harbour', 'landscape'),
};

/** Returns a race photo of one runner with `bib`, or else with a bib that the seed data lacks. */
export function generateScene(seed: string, bib?: string): Scene {
  const random = new SeededRandom(seed);
  const wornBib = bib ?? String(Math.floor(random.getNumber(4000, 5000)));
  // The bib chooses the person, so that every photo of one bib shows the same face.
  const person = new SeededRandom(wornBib).pickItem([
    PEOPLE.yellow,
    PEOPLE.blue,
    PEOPLE.violet,
    PEOPLE.green,
    PEOPLE.white,
  ]);
  return createScene(
    random.pickItem(['harbour', 'avenue', 'forest', 'finish']),
    random.pickItem(['landscape', 'portrait', 'closeLandscape', 'closePortrait']),
    enterRunner(person, wornBib)(random.pickItem(['stride', 'flight', 'cheer', 'victory'])),
  );
}

/** Returns three photos of `person` along the course. */
export function listScenesOfPerson(person: Person, bib: string): Scene[] {
  const placeRunner = enterRunner(person, bib);
  return [
    createScene('harbour', 'closeLandscape', placeRunner('stride')),
    createScene('avenue', 'portrait', placeRunner('cheer')),
    createScene('finish', 'closePortrait', placeRunner('victory')),
  ];
}
