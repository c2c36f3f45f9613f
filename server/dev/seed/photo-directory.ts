import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { DateTime } from 'luxon';
import type { AppContext } from '../../src/context.js';
import { createEvent, getEvent } from '../../src/features/events/service.js';
import { findOrCreateTestUser, TEST_ACCOUNTS } from '../test-accounts.js';
import { uploadPhoto, waitUntilProcessed } from '../upload-client.js';
import { createApiSession } from './uploads.js';

/** Returns the paths of the JPEG files in and below `directory`, without dot files. */
export async function listJpegPaths(directory: string): Promise<string[]> {
  const relativePaths = await readdir(directory, { recursive: true });
  const filePaths = relativePaths
    .filter((relativePath) => /^[^.].*\.jpe?g$/i.test(path.basename(relativePath)))
    .map((relativePath) => path.join(directory, relativePath));
  if (filePaths.length === 0) throw new Error(`${directory} contains no .jpg or .jpeg file`);
  return filePaths.sort();
}

/** Uploads `filePaths` to a new event of the test photographer, and prints the outcome. */
export async function seedEventFromFiles(
  context: AppContext,
  name: string,
  filePaths: string[],
): Promise<void> {
  const owner = await findOrCreateTestUser(context, TEST_ACCOUNTS.photographer);
  const session = await createApiSession(context, owner);
  const today = DateTime.now();
  const event = await createEvent(context, owner, {
    name,
    date: today.toISODate(),
    city: 'Local',
    timeZone: today.zoneName,
    pricePerPhotoCents: 900,
    currency: 'EUR',
    status: 'open',
  });

  console.log(`Uploading ${filePaths.length} files to "${event.name}"…`);
  const photoIds: string[] = [];
  for (const filePath of filePaths) {
    const filename = path.basename(filePath);
    try {
      photoIds.push(await uploadPhoto(session, event.id, await readFile(filePath), filename));
    } catch (error) {
      console.error(`${filename} failed: ${String(error)}`);
    }
  }
  for (const { filename, failureReason } of await waitUntilProcessed(session, photoIds)) {
    if (failureReason) console.error(`${filename} failed: ${failureReason}`);
  }
  const { photoCount } = await getEvent(context, owner, event.id);
  console.log(`${photoCount} photos are on sale in "${event.name}".`);
}
