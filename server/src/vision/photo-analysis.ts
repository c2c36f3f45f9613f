import { uniq } from 'es-toolkit';
import { readBibs } from './bib-reading.js';
import { detectFaces } from './face-detection.js';
import { alignFace, embedFace } from './face-embedding.js';
import { buildPyramid } from './image-pyramid.js';
import type { FaceModels, TextModels } from './models.js';
import type { AnalyzedFace, PhotoAnalysis, RgbImage } from './types.js';

export async function analyzePhoto(
  faceModels: FaceModels,
  textModels: TextModels,
  image: RgbImage,
): Promise<PhotoAnalysis> {
  const pyramid = await buildPyramid(image);
  const faceBoxes = await detectFaces(faceModels, pyramid);
  const reads = await readBibs(textModels, pyramid, faceBoxes);
  const faces: AnalyzedFace[] = [];
  for (const box of faceBoxes) {
    faces.push({
      embedding: await embedFace(faceModels, pyramid, await alignFace(faceModels, pyramid, box)),
      bib: reads.find(({ wearer }) => wearer === box)?.bib ?? null,
    });
  }
  return { bibs: uniq(reads.map(({ bib }) => bib)), faces };
}
