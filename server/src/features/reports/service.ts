import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { comments, posts, reports } from '../../db/schema/posts.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limit.js';
import type { NewReport } from './schemas.js';

const REPORT_LIMIT_PER_USER: RateLimit = { name: 'report', maxRequestCount: 60, windowS: 60 * 60 };

export async function reportContent(
  context: AppContext,
  user: UserRow,
  { contentType, contentId, reason }: NewReport,
): Promise<void> {
  await enforceRateLimit(context, REPORT_LIMIT_PER_USER, user.id);
  const table = contentType === 'post' ? posts : comments;
  const target = contentType === 'post' ? { postId: contentId } : { commentId: contentId };
  await context.database.transaction(async (transaction) => {
    const [content] = await transaction
      .select({ authorId: table.authorId })
      .from(table)
      .where(eq(table.id, contentId))
      .for('key share');
    if (!content) throw new ApiError('not_found', `The ${contentType} ${contentId} does not exist`);
    if (content.authorId === user.id)
      throw new ApiError('forbidden', `The ${contentType} ${contentId} is the caller’s own`);
    await transaction
      .insert(reports)
      .values({ ...target, reporterId: user.id, reason })
      .onConflictDoNothing();
  });
}
