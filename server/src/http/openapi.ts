import { createDocument, type ZodOpenApiPathsObject } from 'zod-openapi';
import type { Route } from './route.js';

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: route.operation };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Splitframe API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer' },
        signedUrl: { type: 'apiKey', in: 'query', name: 'signature' },
      },
    },
  });
}
