import type { Command } from 'commander';
import { eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../context.js';
import { comments, postImages, posts, reports } from '../db/schema/posts.js';
import { users } from '../db/schema/users.js';
import { getPostImageKey } from '../features/posts/images.js';
import { dismissReport, upholdReport } from '../features/reports/reviews.js';
import { idArgument } from './arguments.js';

async function listPendingReports({ database, mediaStore }: AppContext): Promise<object[]> {
  const authors = alias(users, 'authors');
  const rows = await database
    .select({
      id: reports.id,
      postId: reports.postId,
      reason: reports.reason,
      reporter: users.email,
      author: authors.email,
      text: sql<string>`coalesce(${posts.text}, ${comments.text})`,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .leftJoin(posts, eq(posts.id, reports.postId))
    .leftJoin(comments, eq(comments.id, reports.commentId))
    .innerJoin(authors, eq(authors.id, sql`coalesce(${posts.authorId}, ${comments.authorId})`))
    .where(eq(reports.status, 'pending'))
    .orderBy(reports.createdAt);
  const postIds = rows.flatMap(({ postId }) => postId ?? []);
  const images = await database
    .select()
    .from(postImages)
    .where(inArray(postImages.postId, postIds));
  return rows.map(({ postId, ...report }) => ({
    ...report,
    contentType: postId ? 'post' : 'comment',
    imageFiles: images
      .filter((image) => image.postId === postId)
      .map((image) => mediaStore.getPath(getPostImageKey(image)))
      .join(' '),
  }));
}

export function addReportCommands(program: Command, context: AppContext, output: Console): void {
  const group = program.command('reports').description('Review reported posts and comments');

  group
    .command('list')
    .description('List pending reports, oldest first')
    .action(async () => output.table(await listPendingReports(context)));

  group
    .command('uphold')
    .description('Remove the post or comment for everyone, and tell its reporters')
    .addArgument(idArgument)
    .action(async (id: string) => {
      await upholdReport(context, id);
      output.log(`Report ${id} is upheld`);
    });

  group
    .command('dismiss')
    .description('Leave the post or comment up, and tell the reporter')
    .addArgument(idArgument)
    .action(async (id: string) => {
      await dismissReport(context, id);
      output.log(`Report ${id} is dismissed`);
    });
}
