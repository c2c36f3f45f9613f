import { DateTime } from 'luxon';
import type { AppContext } from '../../src/context.js';
import type { EventRow } from '../../src/db/schema/events.js';
import type { UserRow } from '../../src/db/schema/users.js';
import { createSession } from '../../src/features/auth/sessions.js';
import { renderScene, type Scene } from '../scenes/scene.js';
import { uploadPhoto, type ApiSession } from '../upload-client.js';

const CAPTURE_INTERVAL_S = 571;

export async function createApiSession(context: AppContext, user: UserRow): Promise<ApiSession> {
  const { token } = await createSession(context, user);
  return { apiUrl: context.config.PUBLIC_URL, token };
}

/** Uploads `scenes` with capture times that follow `startHour`, and returns the photo ids. */
export async function uploadScenes(
  session: ApiSession,
  event: Pick<EventRow, 'id' | 'date'>,
  scenes: Scene[],
  startHour: number,
): Promise<string[]> {
  const photoIds: string[] = [];
  for (const [index, scene] of scenes.entries()) {
    const takenAt = DateTime.fromISO(event.date, { zone: 'UTC' }).plus({
      hours: startHour,
      seconds: index * CAPTURE_INTERVAL_S,
    });
    const filename = `IMG_${takenAt.toFormat('HHmm')}.JPG`;
    const file = await renderScene(scene, filename, {
      DateTimeOriginal: takenAt.toFormat('yyyy:MM:dd HH:mm:ss'),
    });
    photoIds.push(await uploadPhoto(session, event.id, file, filename));
  }
  return photoIds;
}
