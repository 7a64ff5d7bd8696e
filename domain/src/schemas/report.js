import { z } from 'zod';
import { getJsonByteCount } from '../json.js';
import { LIMITS } from '../limits.js';
import {
  idSchema,
  optionalLineSchema,
  optionalTextSchema,
  requiredLineSchema,
  sha256Schema,
  timestampSchema,
  titleSchema,
} from './fields.js';

/** What the user chooses in Report Builder. */
export const reportOptionsSchema = z.object({
  title: titleSchema,
  summary: optionalTextSchema,
  layout: z.enum(['two', 'four']),
  showLocation: z.boolean(),
  showTimestamps: z.boolean(),
  showEvidenceRecord: z.boolean().default(true),
  showPairs: z.boolean().default(false),
  photoIds: z.array(idSchema).max(LIMITS.reportPhotoCount),
});

export const reportTextSchema = reportOptionsSchema.pick({ title: true, summary: true });

export const signerSchema = z.object({ name: requiredLineSchema });

export const reportSchema = reportOptionsSchema.extend({
  projectId: idSchema,
  // The version that the device showed. The server assigns the final one.
  version: z.int32().positive().optional(),
  generatedAt: timestampSchema.optional(),
  signedBy: optionalLineSchema,
  pageCount: z.int32().positive().nullable().default(null),
  pdfByteCount: z.int().positive().max(LIMITS.pdfBytes).nullable().default(null),
  pdfSha256: sha256Schema,
  contentSha256: sha256Schema.nullable().default(null),
  snapshot: z
    .record(z.string(), z.unknown())
    .refine(
      (snapshot) => getJsonByteCount(snapshot) <= LIMITS.snapshotBytes,
      `snapshot exceeds ${LIMITS.snapshotBytes} bytes`,
    )
    .default({}),
});
