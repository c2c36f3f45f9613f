import { lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { presets } from '../../db/schema/presets.js';
import type { Job } from '../../jobs/job.js';

const DELETED_PRESET_RETENTION = { days: 7 };

export const purgeDeletedPresetsJob: Job = {
  name: 'purge_deleted_presets',
  payloadSchema: z.unknown(),
  schedule: '41 3 * * *',
  async runJob({ database }) {
    await database
      .delete(presets)
      .where(lt(presets.deletedAt, DateTime.utc().minus(DELETED_PRESET_RETENTION).toJSDate()));
  },
};
