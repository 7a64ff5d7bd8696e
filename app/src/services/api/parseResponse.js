import { AppError } from '../errors.js';

/** Returns the JSON body of a successful API response, and throws an AppError for any other response. */
export function parseResponse({ status, body }) {
  if (status === 204) return null;
  const json = parseJson(body);
  if (status < 300 && json !== null) return json;
  if (typeof json?.code === 'string') throw new AppError(json.code, json.message);
  if (status === 413) throw new AppError('too_large', 'a reverse proxy refused the size of the request body');
  // A reverse proxy answers 5xx without our error body when the server behind it is down.
  throw new AppError(status >= 500 ? 'network' : 'invalid_response', `HTTP ${status} response is not from the API`);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
