import { z } from 'zod';

export async function registerSystemRoutes(app) {
  app.get('/health', {
    config: { access: 'public' },
    schema: { summary: 'Check that the database answers', response: { 200: z.object({ status: z.literal('ok') }) } },
    async handler() {
      await app.services.health.checkDatabase();
      return { status: 'ok' };
    },
  });

  app.get('/openapi.json', {
    config: { access: 'public', rateLimit: app.rateLimits.perAddress },
    schema: { summary: 'Get this OpenAPI document', response: { 200: z.looseObject({ openapi: z.string() }) } },
    handler: async () => app.swagger(),
  });
}
