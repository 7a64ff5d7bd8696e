// Request and response schemas that several routes share.
import { idSchema, ROLES } from '@workmark/domain';
import { z } from 'zod';
import { ERROR_STATUSES } from '../errors.js';

export const idParamsSchema = z.object({ id: idSchema });

export const noContentSchema = z.null().describe('No content');
export const binarySchema = z.string().meta({ format: 'binary' });
export const errorSchema = z.object({ code: z.enum(Object.keys(ERROR_STATUSES)), message: z.string() });
export const storedFileSchema = z.object({ id: z.guid(), sha256: z.hash('sha256') });

export function createBinaryResponse(contentType) {
  return { 200: { content: { [contentType]: { schema: binarySchema } } } };
}

/** A synced record. The domain package defines the fields of each type. */
export const recordSchema = z.looseObject({ id: z.guid() });

export const memberSchema = z.object({
  id: z.guid(),
  workspaceId: z.guid(),
  userId: z.guid().nullable(),
  email: z.string(),
  name: z.string().nullable(),
  role: z.enum(ROLES),
  status: z.enum(['invited', 'active', 'removed']),
  invitedAt: z.iso.datetime(),
});

export const accountSchema = z.object({
  user: z.object({ id: z.guid(), email: z.string(), name: z.string().nullable() }),
  memberships: z.array(memberSchema.extend({ workspaceName: z.string() })),
  removedWorkspaceIds: z.array(z.guid()),
});
