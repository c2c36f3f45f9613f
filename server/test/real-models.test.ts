import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawBib } from '../dev/scenes/bib.js';
import { PEOPLE } from '../dev/scenes/people.js';
import { PORTRAITS } from '../dev/scenes/samples.js';
import { createScene, enterRunner, renderScene } from '../dev/scenes/scene.js';
import { createDevVision } from '../dev/vision.js';
import { decodePhoto } from '../src/features/processing/decoding.js';
import { publishPhoto } from './support/photos.js';
import { createSearchFixture, getMatches } from './support/search.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer({ vision: createDevVision() });
const photoFile = await renderRunners(enterRunner(PEOPLE.coral, '1234')('stride'));
const selfieFile = await renderScene(PORTRAITS.runner, 'test');

function renderRunners(...runners) {
  return renderScene(createScene('avenue', 'landscape', ...runners), 'test');
}

/** Renders `markup` on a grey ground of 600 by 450 px, with the origin at the centre. */
function renderCard(markup) {
  const svg = `<svg width="600" height="450" viewBox="-100 -75 200 150">${markup}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'grey' }).png().toBuffer();
}

async function analyzeFile(file) {
  return server.context.vision.analyzePhoto((await decodePhoto(file)).image);
}

describe('bib reading', () => {
  it.each(['7', '42', '2026', '104729'])('reads bib %s', async (bib) => {
    const file = await renderRunners(enterRunner(PEOPLE.blue, bib)('cheer'));

    expect((await analyzeFile(file)).bibs).toEqual([bib]);
  });

  it('records which face wears which bib', async () => {
    const nearRunner = enterRunner(PEOPLE.blue, '512')('stride', -0.3);
    const farRunner = enterRunner(PEOPLE.green, '3594')('stride', 0.5, 3.4);

    const { faces } = await analyzeFile(await renderRunners(nearRunner, farRunner));

    expect(faces.map(({ bib }) => bib)).toEqual(['512', '3594']);
  });

  it('reads a bib whose wearer’s face is outside the frame', async () => {
    expect((await analyzeFile(await renderCard(drawBib('318', 'red')))).bibs).toEqual(['318']);
  });

  it('ignores a smaller number printed below the bib number', async () => {
    const smallPrint = `<g transform="translate(0 30) scale(0.4)">${drawBib('1998', 'white')}</g>`;
    const file = await renderCard(drawBib('318', 'white') + smallPrint);

    expect((await analyzeFile(file)).bibs).toEqual(['318']);
  });

  it('ignores a year that nobody wears', async () => {
    expect((await analyzeFile(await renderCard(drawBib('2026', 'white')))).bibs).toEqual([]);
  });

  it('ignores the lit digits of a clock', async () => {
    const clock = await sharp(await renderCard(drawBib('3540', 'white')))
      .negate()
      .toBuffer();

    expect((await analyzeFile(clock)).bibs).toEqual([]);
  });

  it('ignores a sign above the runners’ heads', async () => {
    const sign = await renderCard(drawBib('400', 'white'));
    const file = await sharp(photoFile)
      .extend({ top: 300 })
      .composite([{ input: sign, left: 0, top: 0 }])
      .toBuffer();

    expect((await analyzeFile(file)).bibs).toEqual(['1234']);
  });

  it('ignores the two visible digits of a covered bib', async () => {
    const arm = '<path d="M-1-50H60V50H-1Z" fill="#532"/>';

    expect((await analyzeFile(await renderCard(drawBib('3894', 'red') + arm))).bibs).toEqual([]);
  });
});

describe('real files', () => {
  it.each([
    ['EXIF orientation 6', (image) => image.rotate(270).withMetadata({ orientation: 6 })],
    ['EXIF orientation 2', (image) => image.flop().withMetadata({ orientation: 2 })],
    ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
    ['CMYK', (image) => image.toColourspace('cmyk').withIccProfile('cmyk')],
    ['greyscale', (image) => image.toColourspace('b-w')],
    ['wide gamut', (image) => image.withIccProfile('p3')],
    ['PNG', (image) => image.png()],
  ])('finds a photo saved as %s by bib and by selfie', async (_name, encodeImage) => {
    const race = await createSearchFixture(server);
    const file = await encodeImage(sharp(photoFile)).toBuffer();

    const photo = await publishPhoto(server, race.photographer, race.event, { file });

    expect(await race.searchBib('1234')).toEqual([[photo.id, 'bib']]);
    expect(getMatches(await race.sendSelfie(selfieFile))).toEqual([[photo.id, 'face']]);
  });

  it.each([
    ['mirrored', (image) => image.flop()],
    ['rotated by 90°', (image) => image.rotate(90)],
    ['rotated by 180°', (image) => image.rotate(180)],
    ['rotated by 270°', (image) => image.rotate(270)],
  ])('finds the photo with a selfie that is %s', async (_name, transformImage) => {
    const race = await createSearchFixture(server);
    const photo = await publishPhoto(server, race.photographer, race.event, { file: photoFile });

    const response = await race.sendSelfie(await transformImage(sharp(selfieFile)).toBuffer());

    expect(getMatches(response)).toEqual([[photo.id, 'face']]);
  });
});
