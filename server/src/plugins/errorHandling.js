import { MutationRejectedError } from '@workmark/domain';
import { ApiError, ERROR_STATUSES } from '../errors.js';

// For the client errors that Fastify and its plugins raise. Any other 4xx is `invalid_request`.
const CODES_BY_STATUS = { 413: 'too_large', 415: 'unsupported_media_type', 429: 'rate_limited' };

/** Answers every failure as `{ code, message }`. */
export function handleError(error, request, reply) {
  const { statusCode, code, message } = logError(error, request);

  // Many clients read the response only after sending the whole body, so the rest of a refused upload is discarded.
  request.raw.unpipe();
  request.raw.resume();
  return reply.code(statusCode).type('application/json').header('cache-control', 'no-store').send({ code, message });
}

/** Logs `error`, and returns it as an ApiError. */
export function logError(error, request) {
  const apiError = toApiError(error);
  if (apiError.statusCode >= 500) request.log.error({ err: error }, 'request failed');
  else request.log.info({ errorCode: apiError.code }, 'request refused');
  return apiError;
}

export function handleNotFound(request) {
  throw new ApiError('not_found', `no ${request.method} route matches the path`);
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof MutationRejectedError && error.code in ERROR_STATUSES) {
    return new ApiError(error.code, error.message);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(CODES_BY_STATUS[error.statusCode] ?? 'invalid_request', error.message);
  }
  return new ApiError('internal_error', 'unexpected server error');
}
