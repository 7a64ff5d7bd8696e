import { z } from 'zod';
import { idParamsSchema, noContentSchema } from './schemas.js';

const linkSchema = z.object({
  id: z.guid(),
  createdBy: z.guid(),
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
  openedAt: z.iso.datetime().nullable(),
  revokedAt: z.iso.datetime().nullable(),
});

export async function registerReportLinkRoutes(app) {
  const { reportLinks } = app.services;

  app.post('/reports/:id/links', {
    config: { rateLimit: app.rateLimits.perUser },
    schema: {
      summary: 'Create a public link to a report',
      params: idParamsSchema,
      response: { 201: linkSchema.extend({ url: z.url() }) },
    },
    async handler({ membership, params }, reply) {
      return reply.code(201).send(await reportLinks.createLink(membership, params.id));
    },
  });

  app.get('/reports/:id/links', {
    schema: {
      summary: "List a report's links, newest first",
      params: idParamsSchema,
      response: { 200: z.object({ links: z.array(linkSchema) }) },
    },
    handler: async ({ membership, params }) => ({ links: await reportLinks.listLinks(membership, params.id) }),
  });

  app.delete('/links/:id', {
    schema: { summary: 'Revoke a report link', params: idParamsSchema, response: { 204: noContentSchema } },
    async handler({ membership, params }, reply) {
      await reportLinks.revokeLink(membership, params.id);
      return reply.code(204).send();
    },
  });
}
