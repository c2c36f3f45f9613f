import sharp, { type Sharp } from 'sharp';
import { drawAvenue, drawFinish, drawNightCity } from './locations/city.js';
import { drawHarbour } from './locations/harbour.js';
import { drawCanyon, drawForest } from './locations/trails.js';
import type { Person } from './people.js';
import { drawOnGround } from './perspective.js';
import { GROUND_Y } from './poses.js';
import { SeededRandom } from './random.js';
import { drawRunner, type Runner } from './runner.js';
import { drawGlow, drawGroup } from './svg.js';

const LOCATIONS = {
  harbour: { drawBackground: drawHarbour, lightColor: '#ffe6b0' },
  avenue: { drawBackground: drawAvenue, lightColor: '#fff8e0' },
  finish: { drawBackground: drawFinish, lightColor: '#fff8e0' },
  night: { drawBackground: drawNightCity, lightColor: '#ff9ad5' },
  forest: { drawBackground: drawForest, lightColor: '#fff6c4' },
  canyon: { drawBackground: drawCanyon, lightColor: '#ffe2a0' },
};

/** `viewBox` is in scene coordinates; `blurSigma` softens the half-size background. */
const FRAMINGS = {
  landscape: { width: 1620, height: 1080, viewBox: '-900 -640 1800 1200', blurSigma: 1.1 },
  portrait: { width: 1080, height: 1620, viewBox: '-450 -740 900 1350', blurSigma: 1.6 },
  closeLandscape: { width: 1620, height: 1080, viewBox: '-630 -660 1260 840', blurSigma: 2.2 },
  closePortrait: { width: 1080, height: 1620, viewBox: '-300 -700 600 900', blurSigma: 3 },
  selfie: { width: 900, height: 1200, viewBox: '-135 -600 270 360', blurSigma: 6 },
  groupSelfie: { width: 1200, height: 900, viewBox: '-250 -610 500 375', blurSigma: 6 },
  cover: { width: 1600, height: 900, viewBox: '-900 -600 1800 1012.5', blurSigma: 0 },
};

interface PlacedRunner extends Runner {
  xM: number;
  depthM: number;
}

export interface Scene {
  location: keyof typeof LOCATIONS;
  framing: keyof typeof FRAMINGS;
  runners: PlacedRunner[];
}

/** Each framing is composed for a runner at this depth. */
const SUBJECT_DEPTH_M = 2.5;
const CENTIMETERS_PER_BODY_UNIT = 0.242;

type RunnerFactory = (pose: PlacedRunner['pose'], xM?: number, depthM?: number) => PlacedRunner;

/** Returns a function that places `person` in a scene, by default as its subject. */
export function enterRunner(person: Person, bib = ''): RunnerFactory {
  return (pose, xM = 0, depthM = SUBJECT_DEPTH_M) => ({
    person,
    bib,
    pose,
    xM,
    depthM,
    isMirrored: xM > 0,
  });
}

export function createScene(
  location: Scene['location'],
  framing: Scene['framing'],
  ...runners: PlacedRunner[]
): Scene {
  return { location, framing, runners };
}

function drawRunners(runners: PlacedRunner[], lightColor: string): string {
  const shadow = drawGlow([14, 0], [58, 8], '#1c1038', 0.5);
  const transform = `scale(${CENTIMETERS_PER_BODY_UNIT}) translate(0 ${-GROUND_Y})`;
  return runners
    .toSorted((left, right) => right.depthM - left.depthM)
    .map((runner) =>
      drawOnGround(
        runner.xM,
        runner.depthM,
        shadow,
        drawGroup(transform, drawRunner(runner, lightColor)),
      ),
    )
    .join('');
}

function createSvgFile(framing: Scene['framing'], scale: number, markup: string): Buffer {
  const { width, height, viewBox } = FRAMINGS[framing];
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="${viewBox}">${markup}</svg>`,
  );
}

async function renderBackground(framing: Scene['framing'], markup: string): Promise<Sharp> {
  const { width, height, blurSigma } = FRAMINGS[framing];
  if (blurSigma === 0) return sharp(createSvgFile(framing, 1, markup));
  const { data, info } = await sharp(createSvgFile(framing, 0.5, markup))
    .flatten()
    .blur(blurSigma)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info }).resize(width, height);
}

/** Returns `scene` as a JPEG file with `exifTags` in its EXIF data. `seed` varies the background. */
export async function renderScene(
  { location, framing, runners }: Scene,
  seed: string,
  exifTags: Record<string, string> = {},
): Promise<Buffer> {
  const { drawBackground, lightColor } = LOCATIONS[location];
  const background = await renderBackground(framing, drawBackground(new SeededRandom(seed)));
  return background
    .composite([{ input: createSvgFile(framing, 1, drawRunners(runners, lightColor)) }])
    .withExif({ IFD2: exifTags })
    .jpeg({ quality: 90 })
    .toBuffer();
}
