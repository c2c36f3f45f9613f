/** Exports the iOS and Android release bundles, and fails if either holds development code. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, runExpo } from './run-expo';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|server|node_modules\/(splitframe-dev|react-native-web))\//;

const outputDirectory = createTemporaryDirectory();
runExpo([
  'export',
  '--platform=ios',
  '--platform=android',
  '--source-maps',
  '--no-bytecode',
  `--output-dir=${outputDirectory}`,
]);

const sourceMapPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).filter(
  (filePath) => filePath.endsWith('.map'),
);
assert.equal(sourceMapPaths.length, 2, 'Expected one source map for each platform');

for (const sourceMapPath of sourceMapPaths) {
  const { sources } = JSON.parse(
    readFileSync(path.join(outputDirectory, sourceMapPath), 'utf8'),
  ) as { sources: string[] };
  assert.ok(sources.includes('/index.ts'), `${sourceMapPath} lacks the production entry`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${path.dirname(sourceMapPath)}: ${sources.length} modules, none for development`);
}
