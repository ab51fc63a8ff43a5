import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../version.js';

function documentRoute(input, needsAccount) {
  const { schema, url } = jsonSchemaTransform(input);
  return { url, schema: needsAccount(input.route) ? { ...schema, security: [{ token: [] }] } : schema };
}

/** Serves /openapi.json, made from the schemas of the routes registered after it. */
export async function documentRoutes(app, needsAccount) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ultimate Tracker', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => documentRoute(input, needsAccount),
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
