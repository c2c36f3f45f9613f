import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { events } from '../src/db/schema/events.js';
import { signMediaUrl } from '../src/media/signed-urls.js';
import {
  addEventPhotographer,
  createEvent,
  createPhotographer,
  createRunner,
  EVENT_FIELDS,
} from './support/factories.js';
import { createSolidImage } from './support/images.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const owner = await createPhotographer(server);
const runner = await createRunner(server);

describe('creating', () => {
  it('returns the event with its creator as owner', async () => {
    expect(await createEvent(owner)).toMatchObject({
      ...EVENT_FIELDS,
      membership: 'owner',
      photoCount: 0,
    });
  });

  it('requires the photographer role', async () => {
    const response = await runner.api.post('/events').send(EVENT_FIELDS);

    expect(response.body.code).toBe('photographer_role_required');
  });

  it('accepts a currency in lower case', async () => {
    expect((await createEvent(owner, { currency: ' brl ' })).currency).toBe('BRL');
  });

  it.each([
    ['name', 'ab'],
    ['name', 'a'.repeat(81)],
    ['pricePerPhotoCents', 99],
    ['pricePerPhotoCents', 50_001],
    ['pricePerPhotoCents', 100.5],
    ['currency', 'JPY'],
    ['currency', 'KWD'],
    ['currency', 'ZZZ'],
    ['timeZone', 'Europe/Atlantis'],
    ['date', '2026-02-30'],
    ['date', '0000-01-01'],
  ])('refuses %s %j', async (field, value) => {
    const response = await owner.api.post('/events').send({ ...EVENT_FIELDS, [field]: value });

    expect(response.status).toBe(400);
    expect(response.body.message).toContain(`body.${field}`);
  });
});

describe('drafts', () => {
  it('do not exist for a runner', async () => {
    const draft = await createEvent(owner, { status: 'draft' });

    expect((await runner.api.get(`/events/${draft.id}`)).status).toBe(404);
  });

  it('are listed for a photographer who has joined', async () => {
    const draft = await createEvent(owner, { status: 'draft' });
    const photographer = await addEventPhotographer(server, draft);

    const response = await photographer.api.get('/me/events');

    expect(response.body.items).toMatchObject([{ id: draft.id, membership: 'photographer' }]);
  });

  it('do not exist for the photographer of another event', async () => {
    const draft = await createEvent(owner, { status: 'draft' });
    const photographer = await addEventPhotographer(server, await createEvent(owner));

    expect((await photographer.api.get(`/events/${draft.id}`)).status).toBe(404);
  });
});

describe('editing', () => {
  it('is for the owner only', async () => {
    const event = await createEvent(owner);
    const photographer = await addEventPhotographer(server, event);

    const response = await photographer.api.patch(`/events/${event.id}`).send({ name: 'Renamed' });

    expect(response.status).toBe(403);
  });

  it('ends when the event closes', async () => {
    const event = await createEvent(owner);
    await owner.api.patch(`/events/${event.id}`).send({ status: 'closed' }).expect(200);

    const response = await owner.api.patch(`/events/${event.id}`).send({ status: 'open' });

    expect(response.body.code).toBe('event_closed');
  });

  it.each([
    [{ currency: 'USD' }, 409],
    [{ currency: 'EUR', pricePerPhotoCents: 1200 }, 200],
  ])('responds to %j after the first sale with %i', async (changes, expectedStatus) => {
    const event = await createEvent(owner);
    await server.database
      .update(events)
      .set({ firstSaleAt: new Date() })
      .where(eq(events.id, event.id));

    const response = await owner.api.patch(`/events/${event.id}`).send(changes);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('covers', () => {
  function putCover(user, event, image) {
    return user.api.put(`/events/${event.id}/cover`).type('image/jpeg').send(image);
  }

  async function createEventWithCover() {
    const image = await createSolidImage()
      .withExif({ IFD0: { Artist: 'Owner' } })
      .jpeg()
      .toBuffer();
    return (await putCover(owner, await createEvent(owner), image).expect(200)).body;
  }

  it('serves a 16:9 copy without metadata at its signed URL', async () => {
    const { coverUrl } = await createEventWithCover();

    const metadata = await sharp((await server.api.get(coverUrl)).body).metadata();

    expect([metadata.width, metadata.height, metadata.exif]).toEqual([1600, 900, undefined]);
  });

  it('deletes the cover that it replaces', async () => {
    const event = await createEventWithCover();

    await putCover(owner, event, await createSolidImage().jpeg().toBuffer());
    await server.runDueJobs();

    expect((await server.api.get(event.coverUrl)).body.code).toBe('not_found');
  });

  it('refuses the signature of another path', async () => {
    const [path] = (await createEventWithCover()).coverUrl.split('?');
    const [, query] = (await createEventWithCover()).coverUrl.split('?');

    expect((await server.api.get(`${path}?${query}`)).body.code).toBe('invalid_signature');
  });

  it('refuses an expired signature', async () => {
    const [path] = (await createEventWithCover()).coverUrl.split('?');
    const expiredUrl = signMediaUrl(server.context.config, path, Date.now() - 13 * 3_600_000);

    expect((await server.api.get(expiredUrl)).body.code).toBe('invalid_signature');
  });

  it.each([
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('refuses %s', async (_description, contents) => {
    const response = await putCover(owner, await createEvent(owner), Buffer.from(contents));

    expect(response.body.code).toBe('invalid_image');
  });
});
