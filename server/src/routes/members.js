import { inviteSchema } from '@workmark/domain';
import { getWorkspaceId } from '../plugins/authentication.js';
import { idParamsSchema, memberSchema, noContentSchema } from './schemas.js';

export async function registerMemberRoutes(app) {
  const { members } = app.services;

  app.post('/members', {
    config: { rateLimit: app.rateLimits.perUser },
    schema: { summary: 'Send or resend an invite', body: inviteSchema, response: { 201: memberSchema } },
    async handler(request, reply) {
      return reply.code(201).send(await members.inviteMember(request.membership, request.body));
    },
  });

  app.post('/members/:id/accept', {
    config: { access: 'user' },
    schema: { summary: "Accept one's own invite", params: idParamsSchema, response: { 200: memberSchema } },
    handler: (request) => members.acceptInvite(request.user, request.params.id),
  });

  app.patch('/members/:id', {
    schema: {
      summary: "Change a member's role",
      params: idParamsSchema,
      body: inviteSchema.pick({ role: true }),
      response: { 200: memberSchema },
    },
    handler: (request) => members.changeRole(request.membership, request.params.id, request.body.role),
  });

  app.delete('/members/:id', {
    // A user who declines an invite is not a member, so the service selects the workspace.
    config: { access: 'user' },
    schema: {
      summary: 'Remove a member, revoke or decline an invite, or leave',
      params: idParamsSchema,
      response: { 204: noContentSchema },
    },
    async handler(request, reply) {
      await members.removeMember(request.user, getWorkspaceId(request), request.params.id);
      return reply.code(204).send();
    },
  });
}
