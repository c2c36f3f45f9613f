import type { ByteChannel } from '@/lib/services/camera-link';
import { ByteReader, encodeUint32 } from './bytes';

const LENGTH_BYTE_COUNT = 4;
/** Above the largest RAW file, which a Sony camera sends as one packet. */
const MAX_PACKET_BYTES = 256 * 1024 * 1024;

/** USB containers and PTP/IP packets both start with a 32-bit length that counts itself. */
export function encodePacket(body: number[]): Uint8Array {
  return Uint8Array.from([...encodeUint32(LENGTH_BYTE_COUNT + body.length), ...body]);
}

export function readPacketBody(packet: Uint8Array): ByteReader {
  return new ByteReader(packet.subarray(LENGTH_BYTE_COUNT));
}

/** Splits the bytes of a channel into length-prefixed packets. */
export class PacketStream {
  private unreadBytes: Uint8Array = new Uint8Array();

  constructor(private readonly channel: ByteChannel) {}

  writePacket(body: number[]): Promise<void> {
    return this.channel.writeBytes(encodePacket(body));
  }

  /** Returns a reader over the next packet, after its length. */
  async readPacket(): Promise<ByteReader> {
    const length = new ByteReader(await this.readExactBytes(LENGTH_BYTE_COUNT)).readUint32();
    if (length < LENGTH_BYTE_COUNT || length > MAX_PACKET_BYTES) {
      throw new RangeError(`Packet length ${length} is outside 4 to ${MAX_PACKET_BYTES}`);
    }
    return new ByteReader(await this.readExactBytes(length - LENGTH_BYTE_COUNT));
  }

  private async readExactBytes(byteCount: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(byteCount);
    let offset = 0;
    while (offset < byteCount) {
      if (this.unreadBytes.length === 0) this.unreadBytes = await this.channel.readBytes();
      const chunk = this.unreadBytes.subarray(0, byteCount - offset);
      bytes.set(chunk, offset);
      offset += chunk.length;
      this.unreadBytes = this.unreadBytes.subarray(chunk.length);
    }
    return bytes;
  }
}
