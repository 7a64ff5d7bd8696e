import compress from '@fastify/compress';
import { LIMITS, MUTATION_TYPES, REJECTION_CODES } from '@workmark/domain';
import { z } from 'zod';
import { recordSchema } from './schemas.js';

// The service validates each mutation on its own, so that an invalid one does not fail the others.
const mutationInputSchema = z
  .unknown()
  .describe(`{ id, type, recordId, fields, updatedAt }, where type is one of ${MUTATION_TYPES.join(', ')}`);

const resultSchema = z.discriminatedUnion('status', [
  z.object({ id: z.string(), status: z.literal('applied'), revision: z.int() }),
  z.object({
    id: z.string().nullable(),
    status: z.literal('rejected'),
    code: z.enum(REJECTION_CODES),
    message: z.string(),
  }),
]);

const changeSchema = z.object({
  type: z.enum(['workspace', 'member', 'customer', 'site', 'project', 'photo', 'report']),
  record: recordSchema,
});

const pageSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  remainingCount: z.int().nullable(),
  databaseEpoch: z.guid(),
  revision: z.int(),
  serverTime: z.iso.datetime(),
});

export async function registerSyncRoutes(app) {
  const { sync } = app.services;
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });

  app.post('/sync', {
    bodyLimit: LIMITS.pushBytes,
    schema: {
      summary: `Push up to ${LIMITS.pushMutationCount} mutations`,
      body: z.object({ mutations: z.array(mutationInputSchema) }),
      response: { 200: z.object({ results: z.array(resultSchema) }) },
    },
    handler: async (request) => ({ results: await sync.pushMutations(request.membership, request.body.mutations) }),
  });

  app.get('/sync', {
    schema: {
      summary: `Pull up to ${LIMITS.pullRecordCount} changed records`,
      querystring: z.object({ since: z.string().optional() }),
      response: { 200: pageSchema },
    },
    handler: (request) => sync.pullChanges(request.membership, request.query.since),
  });
}
