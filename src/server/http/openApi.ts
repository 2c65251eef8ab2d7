import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { API_VERSION } from '#core/api/contract.ts';

/** Describes every contract that is served after this call. */
export async function serveOpenApi(app: FastifyInstance, publicUrl: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'GLP-1 Workout Coach', version: String(API_VERSION) },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      route.url.startsWith('/v1/')
        ? jsonSchemaTransform(route)
        : { url: route.url, schema: { hide: true } },
  });

  app.get('/openapi.json', () => app.swagger());
}
