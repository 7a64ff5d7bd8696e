import { LIMITS } from '@workmark/domain';
import { binarySchema, createBinaryResponse, idParamsSchema, storedFileSchema } from './schemas.js';
import { acceptRawBodies, receiveRawUpload, sendBlob } from './transfers.js';

export async function registerLogoRoutes(app) {
  const { logos } = app.services;
  acceptRawBodies(app);

  app.put('/logos/:id', {
    schema: {
      summary: 'Upload a PNG or JPEG logo',
      params: idParamsSchema,
      consumes: ['application/octet-stream'],
      streamedBody: binarySchema,
      response: { 200: storedFileSchema },
    },
    handler: (request) =>
      receiveRawUpload(request, LIMITS.logoBytes, (receiveFile) =>
        logos.storeLogo(request.membership, request.params.id, receiveFile),
      ),
  });

  app.get('/logos/:id', {
    schema: {
      summary: 'Download a logo',
      params: idParamsSchema,
      response: createBinaryResponse('image/*'),
    },
    async handler({ membership, params }, reply) {
      return sendBlob(reply, await logos.openLogo(membership.workspaceId, params.id));
    },
  });
}
