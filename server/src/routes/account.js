import { createLineSchema, profileSchema } from '@workmark/domain';
import { z } from 'zod';
import { accountSchema } from './schemas.js';

export async function registerAccountRoutes(app) {
  const { accounts } = app.services;

  app.get('/me', {
    config: { access: 'user' },
    schema: { summary: 'Get the profile and memberships', response: { 200: accountSchema } },
    handler: (request) => accounts.getAccount(request.user),
  });

  app.patch('/me', {
    config: { access: 'user' },
    schema: { summary: 'Change the profile', body: profileSchema, response: { 200: accountSchema } },
    handler: (request) => accounts.updateProfile(request.user, request.body),
  });

  app.delete('/me', {
    config: { access: 'user' },
    schema: {
      summary: 'Delete the account, and each workspace that has no other active member',
      body: z.object({ confirmedWorkspaceNames: z.array(createLineSchema()).optional() }).nullish(),
      response: { 200: z.object({ deletedWorkspaceIds: z.array(z.guid()) }) },
    },
    handler: (request) => accounts.deleteAccount(request.user, request.body?.confirmedWorkspaceNames ?? []),
  });
}
