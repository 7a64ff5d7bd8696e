import { REJECTION_CODES } from '@workmark/domain';

/** The error catalogue: every `code` that a response can carry, with its HTTP status. */
export const ERROR_STATUSES = Object.freeze({
  invalid_request: 400,
  invalid_cursor: 400,
  workspace_required: 400,
  unauthorized: 401,
  code_invalid: 401,
  code_expired: 401,
  code_voided: 401,
  [REJECTION_CODES.forbidden]: 403,
  member_removed: 403,
  [REJECTION_CODES.notFound]: 404,
  already_member: 409,
  last_owner: 409,
  confirmation_required: 409,
  hash_conflict: 409,
  pdf_not_uploaded: 409,
  invite_expired: 410,
  [REJECTION_CODES.photoPurged]: 410,
  too_large: 413,
  unsupported_media_type: 415,
  hash_mismatch: 422,
  invalid_image: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  storage_unavailable: 503,
  storage_full: 507,
});

/** `code` and `message` are sent to the client. `options.cause` is only logged. */
export class ApiError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = ERROR_STATUSES[code];
  }
}

export function createNotFoundError(type, id) {
  return new ApiError('not_found', `${type} ${id} does not exist`);
}

export function requirePermission(isPermitted, actor, action) {
  if (!isPermitted) throw new ApiError('forbidden', `role ${actor.role} may not ${action}`);
}

/** Classifies a failure to read a body, such as a disconnect or malformed multipart data, as the client's. */
export function toBodyError(error) {
  if (error instanceof ApiError) return error;
  return new ApiError('invalid_request', `the request body cannot be read: ${error.message}`, { cause: error });
}
