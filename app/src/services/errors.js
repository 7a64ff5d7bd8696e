import { MutationRejectedError } from '@workmark/domain';

// Neither platform gives a full disk an error code. These are the messages of POSIX, Foundation and SQLite.
const DISK_FULL_PATTERN = /ENOSPC|No space left|out of space|enough space|SQLITE_FULL|disk is full/i;

/** An error whose `code` selects the text that the user sees. `message` is for developers. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error) {
  if (error instanceof AppError || error instanceof MutationRejectedError) return error.code;
  return DISK_FULL_PATTERN.test(error?.message) ? 'disk_full' : 'unknown';
}

/** Whether no answer came from our server: no route, a timeout, or a captive portal answering instead. */
export function isConnectionError(error) {
  return ['network', 'timeout', 'invalid_response'].includes(getErrorCode(error));
}

export function isAuthError(error) {
  return ['unauthorized', 'member_removed'].includes(getErrorCode(error));
}

/** Native decoders report an unreadable image with no stable error code. */
export function rethrowDecodeError(error) {
  throw getErrorCode(error) === 'disk_full' ? error : new AppError('invalid_image', error.message, { cause: error });
}

/** Awaits best-effort work whose failure loses nothing. Resolves to whether it succeeded. */
export function ignoreFailure(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}
