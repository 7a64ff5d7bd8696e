import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createLineSchema, idSchema, sha256Schema, timestampSchema } from './fields.js';
import { latitudeSchema, longitudeSchema } from './records.js';

const MAX_UTC_OFFSET_MIN = 14 * 60;

/** A CaptureRecord as a device sends it. `capturedBy` is absent because authorship comes from the session. */
export const captureSchema = z
  .object({
    id: idSchema.optional(),
    projectId: idSchema,
    source: z.enum(['camera', 'import']).default('camera'),
    capturedAt: timestampSchema,
    // Minutes east of UTC: 60 in British Summer Time.
    tzOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
    // Server time minus device time at the last sync before the capture.
    clockOffsetMs: z.int().nullable().default(null),
    locationStatus: z.enum(['ok', 'denied', 'unavailable']),
    lat: latitudeSchema.nullable().default(null),
    lng: longitudeSchema.nullable().default(null),
    accuracyM: z.number().nonnegative().nullable().default(null),
    locationAgeMs: z.int().nonnegative().nullable().default(null),
    isLocationMocked: z.boolean().default(false),
    deviceModel: createLineSchema(),
    widthPx: z.int().positive(),
    heightPx: z.int().positive(),
    sha256: sha256Schema,
  })
  .refine(
    ({ widthPx, heightPx }) => widthPx * heightPx <= LIMITS.photoPixels,
    `widthPx * heightPx exceeds ${LIMITS.photoPixels}`,
  )
  .refine(
    ({ locationStatus, lat, lng }) => locationStatus !== 'ok' || (lat !== null && lng !== null),
    'lat and lng are required when locationStatus is "ok"',
  )
  .refine(
    ({ source, locationStatus }) => source !== 'import' || locationStatus !== 'ok',
    'locationStatus must not be "ok" when source is "import"',
  );
