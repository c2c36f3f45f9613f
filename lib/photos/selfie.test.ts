import { delay } from 'es-toolkit';
import { resizeImage } from '@/lib/images/resize-image';
import { createTestServices } from '@/test/support/services';
import { captureSelfie, deleteLeftoverSelfies } from './selfie';

jest.mock('@/lib/images/resize-image', () => ({ resizeImage: jest.fn() }));

const services = createTestServices();
const { files } = services;

function writeImage(uri, byte) {
  files.contents.set(uri, Uint8Array.of(byte));
  return { uri };
}

function captureFaces(faceWidths) {
  const camera = { takePhoto: async () => writeImage('capture', 1) };
  return captureSelfie(camera, {
    ...services,
    faceDetector: { detectFaceWidths: async () => faceWidths },
  });
}

beforeEach(() => resizeImage.mockImplementation(async () => writeImage('resized', 2)));

it('returns the resized image and ignores background faces', async () => {
  expect(await captureFaces([400, 90, 60])).toEqual(Uint8Array.of(2));
});

it.each([[[]], [[400, 350]]])('refuses faces of widths %j', async (faceWidths) => {
  await expect(captureFaces(faceWidths)).rejects.toThrow('Show one face clearly');
});

it.each([[[400]], [[]]])('leaves no file after faces of widths %j', async (faceWidths) => {
  await Promise.allSettled([captureFaces(faceWidths)]);

  expect(files.contents.size).toBe(0);
});

it('leaves no file when resizing fails', async () => {
  resizeImage.mockRejectedValue(new Error('Out of memory'));

  await Promise.allSettled([captureFaces([400])]);

  expect(files.contents.size).toBe(0);
});

it('deletes at the next launch the files of a search that never finished', async () => {
  void captureFaces(new Promise(() => {}));
  await delay(0);
  expect(files.contents.size).toBe(2);

  await deleteLeftoverSelfies(services);

  expect(files.contents.size).toBe(0);
});
