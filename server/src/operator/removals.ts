import type { Command } from 'commander';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { photos, removalRequests } from '../db/schema/photos.js';
import { users } from '../db/schema/users.js';
import { dismissRemovalRequest, upholdRemovalRequest } from '../features/corrections/reviews.js';
import { getRenditionKey } from '../features/photos/files.js';
import { idArgument } from './arguments.js';

export function addRemovalCommands(program: Command, context: AppContext, output: Console): void {
  const group = program.command('removals').description('Review requests to remove a photo');

  group
    .command('list')
    .description('List pending requests, oldest first')
    .action(async () => {
      const rows = await context.database
        .select({
          id: removalRequests.id,
          requester: users.email,
          reason: removalRequests.reason,
          photo: photos,
        })
        .from(removalRequests)
        .innerJoin(users, eq(users.id, removalRequests.requesterId))
        .innerJoin(photos, eq(photos.id, removalRequests.photoId))
        .where(eq(removalRequests.status, 'pending'))
        .orderBy(removalRequests.createdAt);
      output.table(
        rows.map(({ photo, ...request }) => ({
          ...request,
          previewFile: context.mediaStore.getPath(getRenditionKey(photo, 'preview')),
        })),
      );
    });

  group
    .command('uphold')
    .description('Remove the photo and its face data for everyone, and refund its buyers')
    .addArgument(idArgument)
    .action(async (id: string) => {
      await upholdRemovalRequest(context, id);
      output.log(`Removal request ${id} is upheld`);
    });

  group
    .command('dismiss')
    .description('Leave the photo on sale')
    .addArgument(idArgument)
    .action(async (id: string) => {
      await dismissRemovalRequest(context, id);
      output.log(`Removal request ${id} is dismissed`);
    });
}
