import { writeFile } from 'node:fs/promises';
import { routes } from '../src/features/routes.js';
import { createOpenApiDocument } from '../src/http/openapi.js';

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
