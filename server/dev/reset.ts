/** Deletes the development database and its media, so that the next start seeds them again. */
import { rm } from 'node:fs/promises';
import { loadDevConfig } from './config.js';
import { dropDatabase } from './databases.js';

const config = loadDevConfig();
await dropDatabase(decodeURIComponent(new URL(config.DATABASE_URL).pathname.slice(1)));
await rm(config.MEDIA_DIRECTORY, { recursive: true, force: true });
