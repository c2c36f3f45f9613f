import { customType, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { SpatialEffects } from '../../styles/style.js';
import { createdAtColumn, idColumn, TIMESTAMP_OPTIONS } from '../columns.js';
import { users } from './users.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The rendered form is stored, not the file, so a preset looks the same in every release. */
export const presets = pgTable(
  'presets',
  {
    ...idColumn,
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    lut: bytea().notNull(),
    effects: jsonb().$type<SpatialEffects>().notNull(),
    ignoredSettings: text().array().notNull(),
    /** A deleted preset is retained for a while, for the frames that are still queued on a phone. */
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
    ...createdAtColumn,
  },
  (table) => [index().on(table.ownerId)],
);

export type PresetRow = typeof presets.$inferSelect;
