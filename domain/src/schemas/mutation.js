import { z } from 'zod';
import { MutationRejectedError, REJECTION_CODES } from '../errors.js';
import { captureSchema } from './capture.js';
import { idSchema, timestampSchema } from './fields.js';
import {
  annotationSchema,
  brandingSchema,
  customerSchema,
  projectSchema,
  siteSchema,
  workspaceNameSchema,
} from './records.js';
import { reportSchema } from './report.js';

const noFieldsSchema = z.strictObject({});

// A create drops fields that the server assigns. An update that names a field outside its schema is rejected.
const FIELD_SCHEMAS = {
  'workspace.update': brandingSchema.extend(workspaceNameSchema.shape).partial().strict(),
  'customer.create': customerSchema,
  'customer.update': customerSchema.partial().strict(),
  'customer.delete': noFieldsSchema,
  'site.create': siteSchema.extend({ customerId: idSchema }),
  'site.update': siteSchema.partial().strict(),
  'site.delete': noFieldsSchema,
  'project.create': projectSchema,
  'project.update': projectSchema.extend({ archivedAt: timestampSchema.nullable() }).partial().strict(),
  'project.delete': noFieldsSchema,
  'photo.create': z.object({ capture: captureSchema, annotation: annotationSchema.default({}) }),
  'photo.move': z.strictObject({ projectId: idSchema }),
  'photo.delete': noFieldsSchema,
  'photo.restore': noFieldsSchema,
  'annotation.update': annotationSchema.strict(),
  'report.create': reportSchema,
};

export const MUTATION_TYPES = Object.freeze(Object.keys(FIELD_SCHEMAS));

const mutationSchema = z.discriminatedUnion(
  'type',
  MUTATION_TYPES.map((type) =>
    z.object({
      id: idSchema,
      type: z.literal(type),
      recordId: idSchema,
      fields: FIELD_SCHEMAS[type].prefault({}),
      updatedAt: timestampSchema,
    }),
  ),
);

/** Returns the normalised mutation, or throws a MutationRejectedError that names the invalid fields. */
export function parseMutation(input) {
  const result = mutationSchema.safeParse(input);
  if (!result.success) throw new MutationRejectedError(REJECTION_CODES.invalidMutation, z.prettifyError(result.error));
  return result.data;
}
