import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { reports } from '../src/db/schema/posts.js';
import { runAdminCommand } from './support/commerce.js';
import {
  createComment,
  createPost,
  listIds,
  listItems,
  reportContent,
} from './support/community.js';
import { createRunner } from './support/factories.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

describe.each(['post', 'comment'])('a reported %s', (contentType) => {
  async function createReport(text = 'Buy followers') {
    const [author, reporter] = [await createRunner(server), await createRunner(server)];
    const post = await createPost(author, { text });
    const [contentId, listPath] =
      contentType === 'post'
        ? [post.id, `/people/${author.id}/posts`]
        : [await createComment(author, post, text), `/posts/${post.id}/comments`];
    await reportContent(reporter, contentType, contentId).expect(204);
    const [report] = await server.database
      .select()
      .from(reports)
      .where(eq(reports.reporterId, reporter.id));
    return { author, reporter, post, report, contentId, listPath };
  }

  it('is hidden from the reporter alone', async () => {
    const { author, reporter, contentId, listPath } = await createReport();

    expect(await listIds(reporter, listPath)).toEqual([]);
    expect(await listIds(author, listPath)).toEqual([contentId]);
  });

  it('is listed for the operator with control characters escaped', async () => {
    const { report } = await createReport('Red \u001b[31m text');

    const output = await runAdminCommand(server, 'reports', 'list');

    expect(output.split('\n').find((line) => line.includes(report.id))).toContain(
      'Red \\x1B[31m text',
    );
  });

  it('cannot be replaced by its author', async () => {
    const { author, post, contentId, listPath } = await createReport('Reported text');

    await author.api
      .put(`/${contentType}s/${contentId}`)
      .send({ postId: post.id, text: 'Other text' })
      .expect(403);

    expect(await listItems(author, listPath)).toMatchObject([{ text: 'Reported text' }]);
  });

  it('is removed for everyone when upheld', async () => {
    const { author, report, listPath } = await createReport();

    await runAdminCommand(server, 'reports', 'uphold', report.id);

    expect(await listIds(author, listPath)).toEqual([]);
  });

  it('notifies each of its reporters when upheld', async () => {
    const { reporter, report, contentId } = await createReport();
    const secondReporter = await createRunner(server);
    await reportContent(secondReporter, contentType, contentId);

    await runAdminCommand(server, 'reports', 'uphold', report.id);

    const expected = [{ body: expect.stringContaining(`The ${contentType} has been removed`) }];
    expect(await listItems(reporter, '/notifications')).toMatchObject(expected);
    expect(await listItems(secondReporter, '/notifications')).toMatchObject(expected);
  });

  it('leaves the queue and stays hidden from the reporter alone when dismissed', async () => {
    const { author, reporter, report, contentId, listPath } = await createReport();

    await runAdminCommand(server, 'reports', 'dismiss', report.id);

    expect(await runAdminCommand(server, 'reports', 'list')).not.toContain(report.id);
    expect(await listIds(reporter, listPath)).toEqual([]);
    expect(await listIds(author, listPath)).toEqual([contentId]);
  });
});
