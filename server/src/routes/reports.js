import { LIMITS } from '@workmark/domain';
import { binarySchema, createBinaryResponse, idParamsSchema, storedFileSchema } from './schemas.js';
import { acceptRawBodies, receiveRawUpload, sendBlob } from './transfers.js';

export async function registerReportRoutes(app) {
  const { reports } = app.services;
  acceptRawBodies(app);

  app.put('/reports/:id/pdf', {
    schema: {
      summary: "Upload a report's PDF",
      params: idParamsSchema,
      consumes: ['application/pdf'],
      streamedBody: binarySchema,
      response: { 200: storedFileSchema },
    },
    handler: (request) =>
      receiveRawUpload(request, LIMITS.pdfBytes, (receiveFile) =>
        reports.storePdf(request.membership, request.params.id, receiveFile),
      ),
  });

  app.get('/reports/:id/pdf', {
    schema: {
      summary: "Download a report's PDF",
      params: idParamsSchema,
      response: createBinaryResponse('application/pdf'),
    },
    async handler({ membership, params }, reply) {
      return sendBlob(reply, await reports.openPdf(membership.workspaceId, params.id));
    },
  });
}
