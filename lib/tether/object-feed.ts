import { isEqual } from 'es-toolkit';
import type { CameraDriver, CameraObject } from '@/lib/ptp/drivers/driver';
import type { PtpClient } from '@/lib/ptp/ptp-client';

export interface PendingObject extends CameraObject {
  /** The object appeared during this connection, so it is a new shot whatever its capture time. */
  isLive: boolean;
  failureCount?: number;
}

/** The objects of one connection that are still to be examined, from events and from listings. */
export class ObjectFeed {
  private readonly liveObjects: PendingObject[] = [];
  private listedObjects: PendingObject[] = [];
  private listing: { storageIds: number[]; handles: Set<number>; timeMs: number } | null = null;

  constructor(
    private readonly client: PtpClient,
    private readonly driver: CameraDriver,
  ) {}

  get hasListedObjects(): boolean {
    return this.listedObjects.length > 0;
  }

  /** New shots go first. The card is examined from its newest object, where missed shots are. */
  takeNextObject(): PendingObject | undefined {
    return this.liveObjects.shift() ?? this.listedObjects.pop();
  }

  addObject(object: PendingObject): void {
    (object.isLive ? this.liveObjects : this.listedObjects).push(object);
  }

  async pollEvents(): Promise<void> {
    for (const object of await this.driver.pollObjects())
      this.addObject({ ...object, isLive: true });
  }

  /** Finds the objects that no event has announced. */
  async listCardIfDue(): Promise<void> {
    const {
      listing: previous,
      driver: { listingIntervalMs },
    } = this;
    if (listingIntervalMs === null) return;
    if (previous && Date.now() - previous.timeMs < listingIntervalMs) return;

    const handles = new Set(await this.client.listObjectHandles());
    const storageIds = await this.client.listStorageIds();
    // The objects of a card that has just been inserted are not new shots.
    const isLive =
      previous !== null &&
      isEqual(previous.storageIds, storageIds) &&
      [...previous.handles].every((handle) => handles.has(handle));
    if (!isLive) this.listedObjects = [];
    for (const handle of handles) {
      if (!isLive || !previous.handles.has(handle)) this.addObject({ handle, isLive });
    }
    this.listing = { storageIds, handles, timeMs: Date.now() };
  }
}
