import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { buildXmpPreset } from '../dev/seed/presets.js';
import { uploadPhoto } from '../dev/upload-client.js';
import { getOriginalKey } from '../src/features/photos/files.js';
import { buyPhotos, createShop, listPurchases } from './support/commerce.js';
import { createPhotographer } from './support/factories.js';
import { createSolidImage } from './support/images.js';
import { subscribeUser } from './support/subscriptions.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const RED_PHOTO = await createSolidImage({ background: '#c03020' }).jpeg().toBuffer();
const GRAYSCALE_PRESET = buildXmpPreset({ ConvertToGrayscale: 'True', GrainAmount: 20 });

function importPreset(user, text = GRAYSCALE_PRESET) {
  return user.api
    .post('/presets')
    .query({ filename: 'Race mono.xmp' })
    .type('application/octet-stream')
    .send(Buffer.from(text));
}

async function createStudio() {
  const shop = await createShop(server, { photoCount: 0 });
  await subscribeUser(server, shop.photographer);
  return { ...shop, preset: (await importPreset(shop.photographer).expect(201)).body };
}

async function publishStyledPhoto({ photographer, event, preset }) {
  const id = await uploadPhoto(
    { apiUrl: server.url, token: photographer.token },
    event.id,
    RED_PHOTO,
    'IMG_0001.JPG',
    preset.id,
  );
  await server.runDueJobs();
  return { id, eventId: event.id };
}

async function isGray(request) {
  const [red, green] = (await sharp((await request.expect(200)).body).stats()).channels;
  return Math.abs(red.mean - green.mean) < 3;
}

describe('presets', () => {
  it('are named after their file and list what is ignored', async () => {
    expect((await createStudio()).preset).toMatchObject({
      name: 'Race mono',
      ignoredSettings: ['Grain'],
      preview: null,
    });
  });

  it('need Pro', async () => {
    expect((await importPreset(await createPhotographer(server))).body.code).toBe('pro_required');
  });

  it('are refused with the cause', async () => {
    const { photographer } = await createStudio();

    expect((await importPreset(photographer, buildXmpPreset({}))).body.code).toBe(
      'preset_not_develop',
    );
  });

  it('are hidden by expiry and return with a new subscription', async () => {
    const { photographer } = await createStudio();
    await subscribeUser(server, photographer, 'expired');
    await photographer.api.get('/presets').expect(402);

    await subscribeUser(server, photographer);

    expect((await photographer.api.get('/presets')).body.items).toHaveLength(1);
  });

  it('are previewed on the untouched upload', async () => {
    const studio = await createStudio();
    await publishStyledPhoto(studio);

    const [{ preview }] = (await studio.photographer.api.get('/presets')).body.items;

    expect(await isGray(server.api.get(preview.beforeUrl))).toBe(false);
    expect(await isGray(server.api.get(preview.afterUrl))).toBe(true);
  });

  it('are never previewed on another photographer’s photo', async () => {
    const { photographer, preset } = await createStudio();
    const otherPhoto = await publishStyledPhoto(await createStudio());

    expect(
      (await photographer.api.get(`/presets/${preset.id}/previews/${otherPhoto.id}/before`)).status,
    ).toBe(404);
  });
});

describe('an upload with a preset', () => {
  it('has a styled preview', async () => {
    const studio = await createStudio();

    const photo = await publishStyledPhoto(studio);

    expect(await isGray(studio.buyer.api.get(`/photos/${photo.id}/preview`))).toBe(true);
  });

  it('gives its buyer a styled download', async () => {
    const studio = await createStudio();
    await buyPhotos(server, { ...studio, photos: [await publishStyledPhoto(studio)] });

    const [{ originalUrl }] = await listPurchases(studio);

    expect(await isGray(server.api.get(originalUrl))).toBe(true);
  });

  it('keeps the untouched file', async () => {
    const photo = await publishStyledPhoto(await createStudio());

    expect(await readFile(server.context.mediaStore.getPath(getOriginalKey(photo)))).toEqual(
      RED_PHOTO,
    );
  });

  it('is analysed without the style', async () => {
    const studio = await createStudio();
    vi.spyOn(server.context.vision, 'analyzePhoto').mockImplementationOnce(
      async ({ data: [red, green] }) => ({ bibs: red > green + 50 ? ['77'] : [], faces: [] }),
    );

    const photo = await publishStyledPhoto(studio);

    expect((await studio.photographer.api.get(`/photos/${photo.id}`)).body.bibs).toEqual(['77']);
  });

  it('is styled even if the preset was deleted while it was queued', async () => {
    const studio = await createStudio();
    await studio.photographer.api.delete(`/presets/${studio.preset.id}`).expect(204);

    const photo = await publishStyledPhoto(studio);

    expect(await isGray(studio.buyer.api.get(`/photos/${photo.id}/preview`))).toBe(true);
  });

  it('is refused with another user’s preset', async () => {
    const { preset } = await createStudio();

    await expect(publishStyledPhoto({ ...(await createStudio()), preset })).rejects.toThrow(
      'preset_not_found',
    );
  });

  it('is refused after Pro has expired', async () => {
    const studio = await createStudio();
    await subscribeUser(server, studio.photographer, 'expired');

    await expect(publishStyledPhoto(studio)).rejects.toThrow('pro_required');
  });
});
