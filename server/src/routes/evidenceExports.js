import { logError } from '../plugins/errorHandling.js';
import { createBinaryResponse, idParamsSchema } from './schemas.js';
import { setFileName } from './transfers.js';

export async function registerEvidenceExportRoutes(app) {
  app.get('/projects/:id/export', {
    config: { rateLimit: app.rateLimits.perUser },
    // A HEAD response would build the whole archive and discard it.
    exposeHeadRoute: false,
    schema: {
      summary: "Download a project's originals, reports, capture data and hashes as a ZIP archive",
      params: idParamsSchema,
      response: createBinaryResponse('application/zip'),
    },
    async handler(request, reply) {
      const { membership, params } = request;
      const { project, writeArchive } = await app.services.evidenceExports.exportProject(membership, params.id);
      setFileName(reply, { type: 'attachment', baseName: `${project.reference} ${project.title}`, extension: 'zip' });
      const response = reply.type('application/zip').hijack().raw.writeHead(200, reply.getHeaders());
      try {
        await writeArchive(response);
      } catch (error) {
        // The status has been sent, so only an aborted transfer tells the client that the archive is incomplete.
        logError(error, request);
        response.destroy();
      }
    },
  });
}
