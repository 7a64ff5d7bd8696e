import { KNOWN_BROWSER_ERRORS } from '../../dev/preview/src/knownBrowserErrors.js';

// Chromium logs every failed request, including the API responses and missing files that the app handles.
const HANDLED_REQUEST_FAILURE = /^Failed to load resource.*\/(api|__dev\/devices\/[^/]+\/files)\//;

export function watchConsoleErrors(context) {
  const allowedPatterns = [...KNOWN_BROWSER_ERRORS, HANDLED_REQUEST_FAILURE];
  const errors = [];

  context.on('weberror', (webError) => errors.push(webError.error().stack || webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
  });

  return {
    allowConsoleError: (pattern) => allowedPatterns.push(pattern),
    listUnexpectedErrors: () => errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error))),
  };
}
