// The user-editable fields of each record. Forms and mutations both build on these schemas.
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { ROLES } from '../permissions.js';
import { STAGES } from '../photos.js';
import {
  allowBlank,
  colourSchema,
  createLineSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  optionalLineSchema,
  optionalTextSchema,
  phoneSchema,
  requiredLineSchema,
  titleSchema,
  websiteSchema,
} from './fields.js';
import { markupSchema } from './markup.js';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const profileSchema = z.object({ name: optionalLineSchema });

export const inviteSchema = z.object({ email: emailSchema, role: z.enum(ROLES) });

export const workspaceNameSchema = z.object({
  name: createLineSchema(LIMITS.workspaceNameLength).min(LIMITS.workspaceNameMinLength),
});

export const brandingSchema = z.object({
  logoKey: idSchema.nullish(),
  accentColour: colourSchema,
  address: allowBlank(createTextSchema(LIMITS.lineLength)),
  phone: allowBlank(phoneSchema),
  email: allowBlank(emailSchema),
  website: allowBlank(websiteSchema),
  regNumber: optionalLineSchema,
  footer: allowBlank(createLineSchema(LIMITS.footerLength)),
});

export const customerSchema = z.object({
  name: requiredLineSchema,
  contactName: optionalLineSchema,
  phone: allowBlank(phoneSchema),
  email: allowBlank(emailSchema),
  notes: optionalTextSchema,
});

export const siteSchema = z.object({
  line1: requiredLineSchema,
  line2: optionalLineSchema,
  town: requiredLineSchema,
  postcode: allowBlank(z.string().toUpperCase().pipe(createLineSchema())),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});

export const projectSchema = z.object({
  title: titleSchema,
  customerId: idSchema,
  siteId: idSchema.nullish(),
  reference: requiredLineSchema.optional(),
  jobDetails: optionalTextSchema,
  notes: optionalTextSchema,
});

export const annotationSchema = z.object({
  stage: z.enum(STAGES).optional(),
  caption: allowBlank(createTextSchema(LIMITS.captionLength)),
  includeInReport: z.boolean().optional(),
  markup: markupSchema.nullish(),
  // Set on the later photo of a before-and-after pair.
  beforePhotoId: idSchema.nullish(),
});
