import multipart from '@fastify/multipart';
import { captureSchema, idSchema, LIMITS, RENDITION_EDGE_PX } from '@workmark/domain';
import { z } from 'zod';
import { ApiError, toBodyError } from '../errors.js';
import { binarySchema, createBinaryResponse, idParamsSchema, storedFileSchema } from './schemas.js';
import { requireContentLengthWithin, runWithStaging, sendBlob } from './transfers.js';

const MAX_METADATA_BYTES = 16 * 1024;
const MAX_PART_COUNT = 4;
const MAX_BODY_BYTES = LIMITS.photoBytes + MAX_PART_COUNT * MAX_METADATA_BYTES;

const metadataSchema = captureSchema.safeExtend({ id: idSchema });

export async function registerPhotoRoutes(app) {
  const { blobs, photos } = app.services;
  await app.register(multipart, {
    isPartAFile: (fieldName) => fieldName === 'file',
    // The parser truncates a file at `fileSize`, so that value is above the limit that staging enforces.
    limits: { fileSize: MAX_BODY_BYTES, files: 1, fieldSize: MAX_METADATA_BYTES, parts: MAX_PART_COUNT },
  });

  app.post('/photos', {
    schema: {
      summary: "Upload a photo's original",
      consumes: ['multipart/form-data'],
      streamedBody: z.object({ metadata: metadataSchema, file: binarySchema }),
      response: { 200: storedFileSchema },
    },
    async handler(request) {
      if (!request.isMultipart()) throw new ApiError('unsupported_media_type', 'the body must be multipart/form-data');
      requireContentLengthWithin(request, MAX_BODY_BYTES);

      return runWithStaging(blobs, async (stageStream) => {
        const { capture, file } = await readParts(request, stageStream);
        await photos.storePhoto(request.membership, capture, file);
        return { id: capture.id, sha256: file.sha256 };
      });
    },
  });

  app.get('/photos/:id/file', {
    schema: {
      summary: "Download a photo's original, or a JPEG rendition",
      params: idParamsSchema,
      querystring: z.object({ size: z.enum(Object.keys(RENDITION_EDGE_PX)).optional() }),
      response: createBinaryResponse('image/*'),
    },
    async handler({ membership, params, query }, reply) {
      return sendBlob(reply, await photos.openPhoto(membership.workspaceId, params.id, query.size));
    },
  });
}

async function readParts(request, stageStream) {
  let capture;
  let file;
  try {
    for await (const part of request.parts()) {
      if (part.fieldname === 'metadata') capture = parseMetadata(part.value);
      if (part.fieldname === 'file') file = await stageStream(part.file, LIMITS.photoBytes);
    }
  } catch (error) {
    throw toBodyError(error);
  }
  if (!capture || !file) throw new ApiError('invalid_request', 'the body must have the parts "metadata" and "file"');
  return { capture, file };
}

function parseMetadata(value) {
  // The multipart plugin has parsed the value already when the part's type is application/json.
  const { data, error } = metadataSchema.safeParse(typeof value === 'string' ? JSON.parse(value) : value);
  if (error) throw new ApiError('invalid_request', `metadata is invalid: ${z.prettifyError(error)}`);
  return data;
}
