import { workspaceNameSchema } from '@workmark/domain';
import { z } from 'zod';
import { memberSchema, recordSchema } from './schemas.js';

export async function registerWorkspaceRoutes(app) {
  app.post('/workspaces', {
    config: { access: 'user', rateLimit: app.rateLimits.perUser },
    schema: {
      summary: 'Create a workspace and become its owner',
      body: workspaceNameSchema,
      response: { 201: z.object({ workspace: recordSchema, member: memberSchema }) },
    },
    async handler(request, reply) {
      return reply.code(201).send(await app.services.workspaces.createWorkspace(request.user, request.body));
    },
  });
}
