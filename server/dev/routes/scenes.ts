import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';
import { events } from '../../src/db/schema/events.js';
import { users } from '../../src/db/schema/users.js';
import { bibSchema } from '../../src/features/photos/bibs.js';
import { decodePhoto } from '../../src/features/processing/decoding.js';
import { requireOpenEvent } from '../../src/features/uploads/service.js';
import { ApiError } from '../../src/http/api-error.js';
import { acceptImage } from '../../src/http/request-bodies.js';
import { idParamsSchema, parseRequestPart } from '../../src/http/validation.js';
import { MAX_USER_IMAGE_BYTES } from '../../src/media/user-images.js';
import type { DevContext } from '../dev-context.js';
import { SeededRandom } from '../scenes/random.js';
import { generateScene, listScenesOfPerson, PORTRAITS } from '../scenes/samples.js';
import { renderScene } from '../scenes/scene.js';
import { createPersonFromSelfie } from '../scenes/selfie-person.js';
import { createApiSession, uploadScenes } from '../seed/uploads.js';
import { waitUntilProcessed } from '../upload-client.js';

const FIRST_CAPTURE_HOUR = 8;

const sceneQuerySchema = z.object({ bib: bibSchema.optional() });
const selfieBody = acceptImage({ limitBytes: MAX_USER_IMAGE_BYTES });

/** Uploads scenes with the face in `selfie` as the event's owner, and waits for their processing. */
async function addSelfieToEvent(
  context: DevContext,
  eventId: string,
  selfie: Buffer,
): Promise<{ bib: string; photoIds: string[] }> {
  const [row] = await context.database
    .select({ event: events, owner: users })
    .from(events)
    .innerJoin(users, eq(users.id, events.ownerId))
    .where(eq(events.id, eventId));
  if (!row) throw new ApiError('not_found', `Event ${eventId} does not exist`);
  await requireOpenEvent(context, row.owner, eventId);

  const { image } = await decodePhoto(selfie).catch((error: Error) => {
    throw new ApiError('invalid_image', error.message);
  });
  const person = await createPersonFromSelfie(image);
  if (!person) throw new ApiError('no_face_found', 'The image has no face');

  // Each selfie gets a bib of its own, since search joins the photos that share one.
  const bib = String(Math.floor(new SeededRandom(selfie).getNumber(5000, 6000)));
  const session = await createApiSession(context, row.owner);
  const photoIds = await uploadScenes(
    session,
    row.event,
    listScenesOfPerson(person, bib),
    FIRST_CAPTURE_HOUR,
  );
  await waitUntilProcessed(session, photoIds);
  return { bib, photoIds };
}

/** Drawn selfies and race photos, for the app's camera and photo library stand-ins. */
export function createSceneRouter(context: DevContext): Router {
  const router = Router();

  for (const [name, scene] of Object.entries(PORTRAITS)) {
    router.get(`/portraits/${name}.jpg`, async (_request, response) => {
      response.type('jpeg').send(await renderScene(scene, name));
    });
  }

  router.get('/scenes/:seed.jpg', async (request, response) => {
    const { bib } = parseRequestPart(sceneQuerySchema, request.query, 'query');
    const { seed } = request.params;
    response.type('jpeg').send(await renderScene(generateScene(seed, bib), seed));
  });

  router.post('/events/:id/put-me-in', async (request, response) => {
    const { id } = parseRequestPart(idParamsSchema, request.params, 'path');
    response.json(
      await addSelfieToEvent(context, id, await selfieBody.readBody(request, response)),
    );
  });

  return router;
}
