import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs the Expo CLI offline, configured as for a release. */
export function runExpo(args: string[], projectDirectory = '.'): void {
  execFileSync('npx', ['expo', ...args], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      SPLITFRAME_API_URL: 'https://api.splitframe.test',
    },
  });
}

/** Returns a new directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'splitframe-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
