import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds at most one row. */
export const postDrafts = sqliteTable('post_drafts', {
  /** Becomes the post's id, so that sending a draft twice posts it once. */
  id: text().primaryKey(),
  text: text().notNull(),
  /** Keys of `FileService.storeFile`. */
  imageKeys: text({ mode: 'json' }).$type<string[]>().notNull(),
  runId: text(),
  clubId: text(),
});
