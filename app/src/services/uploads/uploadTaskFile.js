import { AppError } from '../errors.js';

/** Resolves only when the server has echoed the task's hash. */
export async function uploadTaskFile({ api, files, paths }, task, onProgress) {
  const uri = paths.getUri(task.localPath);
  if (!(await files.exists(uri))) throw new AppError('file_missing', `${task.localPath} does not exist`);

  const response = await api.uploadFile({ ...buildRequest(task), uri, onProgress });
  if (response?.sha256 !== task.sha256) {
    const message = `sha256 mismatch for ${task.kind} ${task.id}: expected ${task.sha256}, received ${response?.sha256}`;
    throw new AppError('invalid_response', message);
  }
}

function buildRequest({ kind, id, capture }) {
  if (kind === 'report') return { method: 'PUT', path: `/reports/${id}/pdf`, contentType: 'application/pdf' };
  if (kind === 'logo') return { method: 'PUT', path: `/logos/${id}`, contentType: 'application/octet-stream' };
  const multipart = { fieldName: 'file', parameters: { metadata: JSON.stringify(capture) } };
  return { method: 'POST', path: '/photos', contentType: 'image/jpeg', multipart };
}
