/** `npm run seed`: makes an event from a directory, with an API and a worker of its own. */
import path from 'node:path';
import { program } from 'commander';
import { closeContext } from '../../src/context.js';
import { startDevServer } from '../dev-server.js';
import { listJpegPaths, seedEventFromFiles } from './photo-directory.js';

const { photos } = program
  .name('npm run seed --')
  .description('Create an event in the development database from your own photos')
  .requiredOption('--photos <directory>', 'a directory of JPEG files')
  .parse()
  .opts<{ photos: string }>();

// npm runs scripts in server/, and sets INIT_CWD to the directory where the command was typed.
const directory = path.resolve(process.env.INIT_CWD ?? '', photos);
const filePaths = await listJpegPaths(directory).catch((error: Error) =>
  program.error(error.message),
);

// A free port leaves the usual one to a development server that may be running.
Object.assign(process.env, { HOST: '127.0.0.1', PORT: '0' });
const { context, port, stop } = await startDevServer(() => true);
context.config.PUBLIC_URL = `http://127.0.0.1:${port}`;
await seedEventFromFiles(
  context,
  `Photos from ${path.basename(directory)}`.slice(0, 80),
  filePaths,
);
await stop();
await closeContext(context);
