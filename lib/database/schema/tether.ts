import { integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** One row: the latest session's set-up, which also lets a new session start offline. */
export const tetherSessions = sqliteTable('tether_sessions', {
  eventId: text().primaryKey(),
  eventName: text().notNull(),
  link: text({ enum: ['cable', 'wifi'] }).notNull(),
  brand: text({ enum: ['canon', 'nikon', 'sony', 'other'] }).notNull(),
  /** The camera's IP address, or null to find it. */
  host: text(),
  /** Epoch milliseconds until which a launch resumes the session. 0 once the user has ended it. */
  resumeUntilMs: integer().notNull(),
});

/** The point from which one camera's frames belong to one event. */
export const cameraBaselines = sqliteTable(
  'camera_baselines',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    eventId: text().notNull(),
    /** The model and serial number. */
    cameraId: text().notNull(),
    /** The start of the first and of the latest session, as `YYYYMMDDThhmmss` on the camera's clock. */
    firstStartTime: text().notNull(),
    startTime: text().notNull(),
    /** 0 once its session is over. */
    lastUsedAtMs: integer().notNull(),
  },
  (table) => [uniqueIndex('camera_baselines_camera_index').on(table.eventId, table.cameraId)],
);

/** Every JPEG that has been seen on a camera's card. */
export const cameraFrames = sqliteTable(
  'camera_frames',
  {
    baselineId: integer()
      .notNull()
      .references(() => cameraBaselines.id, { onDelete: 'cascade' }),
    /** The filename, capture time and size, since filenames repeat and handles last one session. */
    frameKey: text().notNull(),
    /** `existing` predates the baseline, and becomes `requested` when the user asks for it. */
    status: text({ enum: ['existing', 'requested', 'copied'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.baselineId, table.frameKey] })],
);

export type TetherSetup = Omit<typeof tetherSessions.$inferSelect, 'resumeUntilMs'>;
