import { emailSchema, signInCodeSchema } from '@workmark/domain';
import { z } from 'zod';
import { accountSchema, noContentSchema } from './schemas.js';

export async function registerAuthRoutes(app) {
  const { accounts, sessions, signInCodes } = app.services;

  app.post('/auth/code', {
    config: { access: 'public', rateLimit: app.rateLimits.perAddress },
    schema: {
      summary: 'Send a sign-in code by e-mail',
      body: z.object({ email: emailSchema }),
      response: { 204: noContentSchema },
    },
    async handler(request, reply) {
      await signInCodes.sendCode(request.body.email);
      return reply.code(204).send();
    },
  });

  app.post('/auth/verify', {
    config: { access: 'public', rateLimit: app.rateLimits.perAddress },
    schema: {
      summary: 'Exchange a sign-in code for a session token',
      body: z.object({ email: emailSchema, code: signInCodeSchema }),
      response: { 200: accountSchema.extend({ token: z.string(), joinedMemberId: z.guid().nullable() }) },
    },
    handler: (request) => accounts.signIn(request.body),
  });

  app.delete('/auth/session', {
    config: { access: 'user' },
    schema: { summary: 'Sign out', response: { 204: noContentSchema } },
    async handler(request, reply) {
      await sessions.deleteSession(request.token);
      return reply.code(204).send();
    },
  });
}
