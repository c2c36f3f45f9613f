import type { ByteChannel } from '@/lib/services/camera-link';

/** Not a power of two, so that reads end in the middle of headers and ranges. */
const MAX_READ_BYTES = 100_003;

interface Pipe {
  chunks: Uint8Array[];
  wakeReader?: () => void;
}

/** Returns the two ends of a connection in memory. Closing either end discards unread bytes. */
export function createChannelPair(): [ByteChannel, ByteChannel] {
  let isOpen = true;

  function assertOpen(): void {
    if (!isOpen) throw new Error('The simulated connection is closed');
  }

  function createChannel(input: Pipe, output: Pipe): ByteChannel {
    return {
      async readBytes() {
        for (;;) {
          assertOpen();
          const chunk = input.chunks.shift();
          if (chunk) return chunk;
          await new Promise<void>((resolve) => (input.wakeReader = resolve));
        }
      },
      async writeBytes(bytes) {
        assertOpen();
        for (let offset = 0; offset < bytes.length; offset += MAX_READ_BYTES) {
          output.chunks.push(bytes.subarray(offset, offset + MAX_READ_BYTES));
        }
        output.wakeReader?.();
      },
      close() {
        isOpen = false;
        input.wakeReader?.();
        output.wakeReader?.();
      },
    };
  }

  const requests: Pipe = { chunks: [] };
  const responses: Pipe = { chunks: [] };
  return [createChannel(responses, requests), createChannel(requests, responses)];
}
