import { buildFaceOutline, drawFacialFeatures } from './face.js';
import type { HairStyle, Person } from './people.js';
import {
  darkenColor,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradient,
  drawGroup,
  drawLine,
  drawMirrored,
  drawRepeated,
  drawShape,
  drawSolid,
  mixColors,
} from './svg.js';

interface HairLayers {
  back: string;
  front: string;
}

const PARTED_HAIR = 'M-36 2C-50-42-24-60 0-59 26-60 50-42 36 2 34-16 22-24 8-37-4-26-32-24-36 2Z';
const SHORT_HAIR =
  'M-35 4C-42-18-43-38-32-47-28-62-4-67 12-62 30-62 38-50 37-42 43-32 40-12 35 4 33-10 32-20 26-31 10-27-10-36-25-32-32-22-33-10-35 4Z';
const PONYTAIL =
  'M10-54C30-82 66-70 74-40 79-20 88-8 104-6 92 4 78 2 70-4 74 6 80 12 88 16 56 18 46-6 42-24 38-40 28-44 10-54Z';
const HEADBAND = 'M-38-17Q0-42 38-17L37-28Q0-54-37-28Z';

function drawPartedHair({ hairColor }: Person, lightColor: string): string {
  const strands = 'M5-44C-8-38-28-36-35-18M0-52C-14-50-28-44-34-33M14-44C24-38 32-30 35-20';
  return drawSolid([PARTED_HAIR], hairColor, lightColor, drawLine(strands, lightColor, 1.6, 0.22));
}

function drawCurls({ hairColor }: Person, lightColor: string): string {
  const drawRing = (color: string): string =>
    drawRepeated(13, (index) => {
      const angleRad = 2.6 + index * 0.352;
      return drawCircle([Math.cos(angleRad) * 39, Math.sin(angleRad) * 39 - 26], 14, color);
    }) + drawCircle([0, -26], 40, color);
  return (
    drawGroup('translate(-2 -1)', drawRing(mixColors(hairColor, lightColor, 0.6))) +
    drawRing(hairColor)
  );
}

const HAIR_STYLES: Record<HairStyle, (person: Person, lightColor: string) => HairLayers> = {
  short: ({ hairColor }, lightColor) => ({
    back: '',
    front: drawSolid(
      [SHORT_HAIR],
      hairColor,
      hairColor,
      drawLine('M-24-42q8-13 24-14M-8-40q8-11 22-13M8-38q8-8 18-9', lightColor, 1.6, 0.18),
    ),
  }),
  ponytail: (person, lightColor) => ({
    back:
      drawSolid(
        [PONYTAIL],
        person.hairColor,
        lightColor,
        drawLine('M34-62C64-64 60-20 80-8M40-50C54-40 50-10 68 6', lightColor, 1.6, 0.22),
      ) + drawCircle([25, -53], 8, person.kit.accentColor),
    front: drawPartedHair(person, lightColor),
  }),
  bun: (person, lightColor) => ({
    back:
      drawSolid(['M-19-64a19 17 0 1 1 0 1Z'], person.hairColor, lightColor) +
      drawEllipse([0, -58], [15, 5], person.kit.accentColor),
    front: drawPartedHair(person, lightColor),
  }),
  curls: (person, lightColor) => ({
    back: drawCurls(person, lightColor),
    front:
      drawShape('M-38-22C-40-68 40-68 38-22Q0-46-38-22Z', person.hairColor) +
      drawSolid([HEADBAND], person.kit.accentColor, lightColor),
  }),
  cap: ({ hairColor, kit }, lightColor) => ({
    back: '',
    front: [
      drawMirrored(drawShape('M39-24 35 4 31-24Z', hairColor)),
      drawGlow([0, -22], [38, 9], 'black', 0.3),
      drawSolid(
        ['M-39-20C-44-72 44-72 39-20Q0-38-39-20Z'],
        kit.accentColor,
        lightColor,
        drawLine('M-8-59Q-20-50-21-32M8-59Q20-50 21-32', 'black', 0.8, 0.15),
      ),
      drawShape('M-44-16C-36-44 36-44 44-16Q0-32-44-16Z', darkenColor(kit.accentColor, 0.35)),
    ].join(''),
  }),
};

function drawSunglasses(): string {
  const lens = 'M-37-9Q0-14 37-9L34 6Q20 15 7 8L2 1H-2L-7 8Q-20 15-34 6Z';
  return (
    drawGradient(lens, ['#1b1b4b', '#7a3fc4', '#ff9a56']) +
    drawLine('M-37-9Q0-14 37-9', '#15152b', 2.5) +
    drawLine('M-24 5l7-11M-17 5l4-6', 'white', 2, 0.4)
  );
}

function drawGlasses(): string {
  return drawMirrored(drawLine('M0-3H4M4-6Q16-9 29-6 30 10 17 10 4 10 4-6M29-5l7-2', '#2b2530', 2));
}

const EYEWEAR = { sunglasses: drawSunglasses, glasses: drawGlasses };

export function drawHead(person: Person, lightColor: string): string {
  const { skinColor } = person;
  const outline = buildFaceOutline(person);
  const hair = HAIR_STYLES[person.hairStyle](person, lightColor);
  return [
    hair.back,
    drawMirrored(
      drawShape('M34-2C44-10 45 8 39 17Q35 22 32 18Z', darkenColor(skinColor, 0.08)),
      drawLine('M38 1q3 3-1 11', darkenColor(skinColor, 0.3), 1.5),
    ),
    drawGroup('translate(-1.2 0)', drawShape(outline, mixColors(skinColor, lightColor, 0.6))),
    drawShape(outline, skinColor),
    person.faceMarkup ?? drawFacialFeatures(person),
    hair.front,
    person.eyewear ? EYEWEAR[person.eyewear]() : '',
  ].join('');
}
