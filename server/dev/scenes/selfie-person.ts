import { once } from 'es-toolkit';
import sharp from 'sharp';
import { PACKAGED_FACE_MODEL_DIRECTORY } from '../../scripts/face-model-package.js';
import { detectFaces } from '../../src/vision/face-detection.js';
import { alignFace } from '../../src/vision/face-embedding.js';
import type { Box } from '../../src/vision/geometry.js';
import { buildPyramid } from '../../src/vision/image-pyramid.js';
import { loadFaceModels } from '../../src/vision/models.js';
import type { RgbImage } from '../../src/vision/types.js';
import { PEOPLE, type Person } from './people.js';
import { drawGroup, drawShape } from './svg.js';

/** Where the box from `alignFace` lies in head coordinates. */
const ALIGNED_BOX = { side: 94, centerY: 3.7 };

const CROP_SIDE_PX = 360;
const CROP_BOUNDS = 'x="-60" y="-60" width="120" height="120"';
/** The cheeks and the bridge of the nose, in pixels of the crop. */
const SKIN_REGION = { left: 120, top: 202, width: 120, height: 20 };
const FACE_MASK = 'M-30-26H30C33 10 30 32 17 46Q0 58-17 46C-30 32-33 10-30-26Z';

const getFaceModels = once(() => loadFaceModels(PACKAGED_FACE_MODEL_DIRECTORY));

function drawJpeg(file: Buffer, bounds: string): string {
  return `<image ${bounds} href="data:image/jpeg;base64,${file.toString('base64')}"/>`;
}

/** Returns the upright face as a JPEG file that covers `CROP_BOUNDS`. */
async function cropFace({ data, width, height }: RgbImage, alignedBox: Box): Promise<Buffer> {
  const { center, angleRad } = alignedBox;
  const file = await sharp(data, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 92 })
    .toBuffer();
  const markup = drawGroup(
    `translate(0 ${ALIGNED_BOX.centerY}) scale(${ALIGNED_BOX.side / alignedBox.width}) rotate(${(-angleRad * 180) / Math.PI}) translate(${-center.x} ${-center.y})`,
    drawJpeg(file, `width="${width}" height="${height}"`),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CROP_SIDE_PX}" height="${CROP_SIDE_PX}" viewBox="-60 -60 120 120">${markup}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

/** Returns a runner with the largest face in `selfie` and its skin colour, or null without a face. */
export async function createPersonFromSelfie(selfie: RgbImage): Promise<Person | null> {
  const [models, pyramid] = await Promise.all([getFaceModels(), buildPyramid(selfie)]);
  const [face] = await detectFaces(models, pyramid);
  if (!face) return null;

  const crop = await cropFace(selfie, await alignFace(models, pyramid, face));
  const skinPixel = await sharp(crop)
    .extract(SKIN_REGION)
    .resize(1, 1, { fit: 'fill' })
    .raw()
    .toBuffer();
  return {
    ...PEOPLE.blue,
    skinColor: `#${skinPixel.toString('hex')}`,
    hairColor: '#3a2a24',
    kit: { ...PEOPLE.blue.kit, topColor: '#ff7a2f' },
    faceMarkup: `
      <filter id="feather"><feGaussianBlur stdDeviation="2"/></filter>
      <mask id="face"><g filter="url(#feather)">${drawShape(FACE_MASK, 'white')}</g></mask>
      <g mask="url(#face)">${drawJpeg(crop, CROP_BOUNDS)}</g>`,
  };
}
