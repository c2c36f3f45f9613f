import { Mutex } from 'async-mutex';
import { enforceTimeout, waitForDelay, type Timers } from '@/lib/background/timers';
import { ByteReader } from './bytes';
import { OPERATIONS, RESPONSES } from './codes';
import { parseDeviceInfo, parseObjectInfo, type DeviceInfo, type ObjectInfo } from './datasets';
import { hasResponseCode, PtpResponseError } from './errors';
import type { PtpTransport } from './transport';

const SESSION_ID = 1;
const ALL_STORAGES = 0xffff_ffff;
const TRANSACTION_TIMEOUT_MS = 20_000;
const WHOLE_OBJECT_TIMEOUT_MS = 180_000;
const BUSY_RETRY_DELAY_MS = 100;
const MAX_BUSY_RETRY_COUNT = 100;

/** Numbers and serialises transactions, and runs the standard operations. */
export class PtpClient {
  private readonly mutex = new Mutex();
  private nextTransactionId = 0;

  constructor(
    private readonly transport: PtpTransport,
    readonly timers: Timers,
  ) {}

  /** Returns the operation's data. It waits for a busy camera, and throws any other refusal. */
  runOperation(operationCode: number, ...parameters: number[]): Promise<Uint8Array> {
    const timeoutMs =
      operationCode === OPERATIONS.getObject ? WHOLE_OBJECT_TIMEOUT_MS : TRANSACTION_TIMEOUT_MS;
    return this.mutex.runExclusive(async () => {
      for (let retryCount = 0; ; retryCount++) {
        const request = { operationCode, parameters, transactionId: this.nextTransactionId++ };
        const transaction = this.transport.runTransaction(request);
        const { responseCode, data } = await enforceTimeout(this.timers, timeoutMs, transaction);
        if (responseCode === RESPONSES.ok) return data;
        if (responseCode !== RESPONSES.deviceBusy || retryCount === MAX_BUSY_RETRY_COUNT) {
          throw new PtpResponseError(operationCode, responseCode);
        }
        await waitForDelay(this.timers, BUSY_RETRY_DELAY_MS);
      }
    });
  }

  async openSession(): Promise<DeviceInfo> {
    try {
      if (!this.transport.isSessionManaged)
        await this.runOperation(OPERATIONS.openSession, SESSION_ID);
    } catch (error) {
      if (!hasResponseCode(error, RESPONSES.sessionAlreadyOpen)) throw error;
    }
    return parseDeviceInfo(await this.runOperation(OPERATIONS.getDeviceInfo));
  }

  async closeSession(): Promise<void> {
    if (!this.transport.isSessionManaged) await this.runOperation(OPERATIONS.closeSession);
  }

  /** Returns the handles of the ObjectAdded events since the last call. */
  takeAddedHandles(): number[] {
    return this.transport.addedHandles.splice(0);
  }

  async listStorageIds(): Promise<number[]> {
    return new ByteReader(await this.runOperation(OPERATIONS.getStorageIds)).readArray(4);
  }

  async listObjectHandles(): Promise<number[]> {
    const data = await this.runOperation(OPERATIONS.getObjectHandles, ALL_STORAGES, 0, 0);
    return new ByteReader(data).readArray(4);
  }

  async getObjectInfo(handle: number): Promise<ObjectInfo> {
    return parseObjectInfo(await this.runOperation(OPERATIONS.getObjectInfo, handle));
  }

  /** Returns a reader over the property's value, or null if the camera gives none. */
  async readProperty(propertyCode: number): Promise<ByteReader | null> {
    try {
      const data = await this.runOperation(OPERATIONS.getPropertyValue, propertyCode);
      return data.length > 0 ? new ByteReader(data) : null;
    } catch (error) {
      if (error instanceof PtpResponseError) return null;
      throw error;
    }
  }
}
