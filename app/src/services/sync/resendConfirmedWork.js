import { canEditWorkspace } from '@workmark/domain';
import { createUploadTask } from '../uploads/uploadTasks.js';

/**
 * After a server restore, queues this user's confirmed mutations and local files again.
 * The server skips the mutations that it still has, and the next pull drops the tasks of the files that it still has.
 */
export async function resendConfirmedWork({ platform, store, paths }) {
  const { actor, workspace, reports, uploadTasks } = store.state.getState();
  const storedFiles = (await Promise.all(['photo', 'report', 'logo'].map(paths.listStoredFiles))).flat();
  const photos = await store.readConfirmedPhotos(storedFiles.map((file) => file.id));

  // A colleague's files are left to that colleague, because the server takes authorship from the session.
  async function getOwnFileFields({ id, uri }) {
    if (uploadTasks.has(id)) return uploadTasks.get(id);
    const capture = photos.get(id)?.capture;
    if (capture?.capturedBy === actor.userId) return { sha256: capture.sha256, capture };
    if (reports.get(id)?.generatedBy === actor.userId) return { sha256: reports.get(id).pdfSha256 };
    if (id === workspace.logoKey && canEditWorkspace(actor)) return { sha256: await platform.crypto.hashFile(uri) };
    return null;
  }

  const tasks = [];
  for (const file of storedFiles) {
    const fields = await getOwnFileFields(file);
    if (fields) tasks.push(createUploadTask({ ...file, ...fields }));
  }
  await store.requeueConfirmedWork(tasks);
}
