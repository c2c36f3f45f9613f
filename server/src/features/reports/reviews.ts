import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { QueryExecutor } from '../../db/database.js';
import { comments, reports, type ReportRow } from '../../db/schema/posts.js';
import { ApiError } from '../../http/api-error.js';
import { notifyUser } from '../notifications/service.js';
import { removePost } from '../posts/service.js';

const DECISION_TEXTS = {
  upheld: 'has been removed for everyone. Thank you for telling us.',
  dismissed: 'stays up, and stays hidden for you.',
};

async function requirePendingReport(
  transaction: QueryExecutor,
  reportId: string,
): Promise<ReportRow> {
  const [report] = await transaction
    .select()
    .from(reports)
    .where(and(eq(reports.id, reportId), eq(reports.status, 'pending')));
  if (!report) throw new ApiError('not_found', `No report ${reportId} is pending`);
  return report;
}

async function closeReports(
  transaction: QueryExecutor,
  filter: SQL,
  status: keyof typeof DECISION_TEXTS,
): Promise<void> {
  const closedReports = await transaction
    .update(reports)
    .set({ status })
    .where(and(filter, eq(reports.status, 'pending')))
    .returning();
  for (const { reporterId, postId } of closedReports) {
    await notifyUser(transaction, reporterId, {
      type: 'review',
      title: 'We reviewed your report',
      body: `The ${postId ? 'post' : 'comment'} ${DECISION_TEXTS[status]}`,
      path: '/notifications',
    });
  }
}

/** Removes the post or comment for everyone, and tells each user whose report of it is pending. */
export function upholdReport(context: AppContext, reportId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const { postId, commentId } = await requirePendingReport(transaction, reportId);
    if (postId) {
      await closeReports(transaction, eq(reports.postId, postId), 'upheld');
      await removePost(transaction, postId);
    } else if (commentId) {
      await closeReports(transaction, eq(reports.commentId, commentId), 'upheld');
      await transaction.delete(comments).where(eq(comments.id, commentId));
    }
  });
}

export function dismissReport(context: AppContext, reportId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    await requirePendingReport(transaction, reportId);
    await closeReports(transaction, eq(reports.id, reportId), 'dismissed');
  });
}
