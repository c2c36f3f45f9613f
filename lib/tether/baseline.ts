import { format } from 'date-fns';
import { and, desc, eq } from 'drizzle-orm';
import type { LocalDatabase } from '@/lib/database/database';
import { cameraBaselines, cameraFrames } from '@/lib/database/schema/tether';
import type { ObjectInfo } from '@/lib/ptp/datasets';
import type { ExistingGroup } from './tether-state';

type BaselineRow = typeof cameraBaselines.$inferSelect;
type FrameStatus = (typeof cameraFrames.$inferSelect)['status'];

/** Frames shot during a longer break may have nothing to do with the event. */
const MAX_BREAK_MS = 12 * 60 * 60 * 1000;

export function getFrameKey({ filename, captureTime, sizeBytes }: ObjectInfo): string {
  return `${filename} ${captureTime} ${sizeBytes}`;
}

/** Decides which frames on a camera's card belong to an event, and records those already copied. */
export class Baseline {
  constructor(
    private readonly database: LocalDatabase,
    private readonly row: BaselineRow,
    /** False during the connection that started the baseline. */
    private readonly isContinued: boolean,
  ) {}

  /**
   * `isLive` means that the frame appeared during the current connection. Any other unknown frame
   * is new only if it was shot after the baseline, so an old card publishes nothing.
   */
  async classifyFrame(info: ObjectInfo, isLive: boolean): Promise<'new' | 'existing' | 'copied'> {
    const frame = await this.database
      .select()
      .from(cameraFrames)
      .where(
        and(eq(cameraFrames.baselineId, this.row.id), eq(cameraFrames.frameKey, getFrameKey(info))),
      )
      .get();
    if (frame) return frame.status === 'requested' ? 'new' : frame.status;
    if (isLive || (this.isContinued && info.captureTime >= this.row.startTime)) return 'new';
    await this.markExisting(info);
    return 'existing';
  }

  getExistingGroup({ captureTime }: ObjectInfo): ExistingGroup {
    const { firstStartTime, startTime } = this.row;
    return firstStartTime < captureTime && captureTime <= startTime ? 'betweenSessions' : 'earlier';
  }

  markRequested(infos: ObjectInfo[]): Promise<void> {
    return this.database.transaction(async (transaction) => {
      for (const info of infos) await this.writeStatus(transaction, info, 'requested');
    });
  }

  async markCopied(transaction: LocalDatabase, info: ObjectInfo, isLive: boolean): Promise<void> {
    await this.writeStatus(transaction, info, 'copied');
    const { captureTime } = info;
    const isClockBehind = isLive && captureTime !== '' && captureTime < this.row.startTime;
    await this.updateRow(transaction, {
      startTime: isClockBehind ? captureTime : this.row.startTime,
      lastUsedAtMs: Date.now(),
    });
  }

  private async markExisting(info: ObjectInfo): Promise<void> {
    await this.writeStatus(this.database, info, 'existing');
    const { firstStartTime, startTime } = this.row;
    const isClockAhead = info.captureTime > startTime;
    if (!isClockAhead) return;
    await this.updateRow(this.database, {
      firstStartTime: firstStartTime === startTime ? info.captureTime : firstStartTime,
      startTime: info.captureTime,
    });
  }

  /** The start may have come from the phone's clock, so the capture times of frames correct it. */
  private async updateRow(database: LocalDatabase, changes: Partial<BaselineRow>): Promise<void> {
    Object.assign(this.row, changes);
    await database.update(cameraBaselines).set(changes).where(eq(cameraBaselines.id, this.row.id));
  }

  private async writeStatus(
    database: LocalDatabase,
    info: ObjectInfo,
    status: FrameStatus,
  ): Promise<void> {
    await database
      .insert(cameraFrames)
      .values({ baselineId: this.row.id, frameKey: getFrameKey(info), status })
      .onConflictDoUpdate({
        target: [cameraFrames.baselineId, cameraFrames.frameKey],
        set: { status },
      });
  }
}

/**
 * Continues the camera's baseline for the event. It starts anew, from `clockTime` or else the
 * phone's time, after `closeBaselines`, a long break, or the camera's use for another event.
 */
export async function openBaseline(
  database: LocalDatabase,
  { eventId, cameraId, clockTime }: { eventId: string; cameraId: string; clockTime: string | null },
): Promise<Baseline> {
  const nowMs = Date.now();
  const [latestRow] = await database
    .select()
    .from(cameraBaselines)
    .where(eq(cameraBaselines.cameraId, cameraId))
    .orderBy(desc(cameraBaselines.lastUsedAtMs))
    .limit(1);
  const isContinued =
    latestRow?.eventId === eventId && nowMs - latestRow.lastUsedAtMs < MAX_BREAK_MS;
  const values = {
    startTime: isContinued
      ? latestRow.startTime
      : (clockTime ?? format(nowMs, "yyyyMMdd'T'HHmmss")),
    lastUsedAtMs: nowMs,
  };
  const row = await database
    .insert(cameraBaselines)
    .values({ eventId, cameraId, firstStartTime: values.startTime, ...values })
    .onConflictDoUpdate({
      target: [cameraBaselines.eventId, cameraBaselines.cameraId],
      set: values,
    })
    .returning()
    .get();
  return new Baseline(database, row, isContinued);
}

/** A new session must not catch up on what was shot after the user ended the last one. */
export async function closeBaselines(database: LocalDatabase): Promise<void> {
  await database.update(cameraBaselines).set({ lastUsedAtMs: 0 });
}
