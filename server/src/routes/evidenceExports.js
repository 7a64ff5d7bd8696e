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
    async handler({ membership, params }, reply) {
      const { project, stream } = await app.services.evidenceExports.exportProject(membership, params.id);
      setFileName(reply, { type: 'attachment', baseName: `${project.reference} ${project.title}`, extension: 'zip' });
      return reply.type('application/zip').send(stream);
    },
  });
}
