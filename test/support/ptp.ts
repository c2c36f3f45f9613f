import { Buffer } from 'node:buffer';
import { startJavaScriptTimer } from '@/lib/background/timers';
import { openDriver } from '@/lib/ptp/drivers/open-driver';
import { PtpClient } from '@/lib/ptp/ptp-client';

export function parseHex(text) {
  return Uint8Array.from(Buffer.from(text.replace(/\s/g, ''), 'hex'));
}

/**
 * Opens the driver for a camera that supports the operations in `responses`, and answers each with
 * the next of its hexadecimal data phases. `requests` lists the code and parameters of each request.
 */
export async function openScriptedDriver(manufacturer, responses) {
  const requests = [];
  const transport = {
    addedHandles: [],
    async runTransaction({ operationCode, parameters }) {
      requests.push([operationCode, ...parameters]);
      const response = responses[operationCode].shift() ?? '';
      return typeof response === 'number'
        ? { responseCode: response }
        : { responseCode: 0x2001, data: parseHex(response) };
    },
  };
  const client = new PtpClient(transport, { startTimer: startJavaScriptTimer });
  const operationCodes = Object.keys(responses).map(Number);
  const driver = await openDriver(client, {
    manufacturer,
    operationCodes,
    propertyCodes: [0x5011],
  });

  async function readObject(object, sizeBytes) {
    const chunks = [];
    await driver.readObject(object, sizeBytes, async (bytes) => chunks.push(bytes));
    return Buffer.concat(chunks).toString('hex');
  }
  return { driver, requests, readObject };
}
