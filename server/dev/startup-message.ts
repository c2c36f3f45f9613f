import { networkInterfaces } from 'node:os';
import { PREVIEW_URL } from './config.js';
import { TEST_ACCOUNTS } from './test-accounts.js';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

export function formatStartupMessage(apiPort: number): string {
  const lanAddress = findLanAddress();
  return [
    '',
    'Splitframe is ready.',
    `  Browser preview            ${PREVIEW_URL}`,
    `  Phone (development build)  http://${lanAddress}:${new URL(PREVIEW_URL).port}`,
    `  API                        http://localhost:${apiPort}`,
    '',
    'Test logins (press "Test logins" on the Welcome screen; emailed codes are printed here):',
    ...Object.values(TEST_ACCOUNTS).map(
      ({ email, description }) => `  ${email.padEnd(30)} ${description}`,
    ),
    '',
  ].join('\n');
}
