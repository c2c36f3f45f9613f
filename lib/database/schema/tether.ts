import { integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** The server's last list of the events that take the user's uploads, for a start without a signal. */
export const openEvents = sqliteTable('open_events', {
  id: text().primaryKey(),
  name: text().notNull(),
  city: text().notNull(),
  date: text().notNull(),
});

/** One row: the latest session's set-up. */
export const tetherSessions = sqliteTable('tether_sessions', {
  eventId: text().primaryKey(),
  eventName: text().notNull(),
  link: text({ enum: ['cable', 'wifi'] }).notNull(),
  brand: text({ enum: ['canon', 'nikon', 'sony', 'other'] }).notNull(),
  /** The camera's IP address on a hotspot or router. Null on the camera's own network. */
  host: text(),
  /** The camera's own network, if the app is to join it. */
  ssid: text(),
  passphrase: text(),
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

export type OpenEvent = typeof openEvents.$inferSelect;
export type TetherSetup = Omit<typeof tetherSessions.$inferSelect, 'resumeUntilMs'>;
