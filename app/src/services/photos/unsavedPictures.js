// A full disk refuses a capture's draft but still allows a rename. The picture then waits in the workspace's directory,
// under a name that holds enough to complete the capture after a restart, without its location or pairing.

const NAME_PREFIX = 'unsaved';

export function getUnsavedPictureUri(paths, { capture, annotation }) {
  const { id, projectId, source, capturedAt, widthPx, heightPx } = capture;
  const parts = [NAME_PREFIX, id, projectId, source, annotation.stage, Date.parse(capturedAt), widthPx, heightPx];
  return paths.getUri(`${parts.join('.')}.jpg`);
}

/** Resolves to `[{ id, shot }]`, where `shot` has the form that `saveCapture` takes. */
export async function listUnsavedPictures(files, paths) {
  const names = (await files.listFiles(paths.getRootUri())).map(({ name }) => name);
  return names.filter((name) => name.startsWith(NAME_PREFIX)).map((name) => parseName(paths, name));
}

/** Every full-size picture that this device holds for the workspace. */
export async function listOriginalUris(files, paths) {
  const originals = await paths.listStoredFiles('photo');
  const unsavedPictures = await listUnsavedPictures(files, paths);
  return [...originals.map(({ uri }) => uri), ...unsavedPictures.map(({ shot }) => shot.picture.uri)];
}

function parseName(paths, name) {
  const [, id, projectId, source, stage, capturedAtMs, widthPx, heightPx] = name.split('.');
  const picture = { uri: paths.getUri(name), widthPx: Number(widthPx), heightPx: Number(heightPx) };
  return { id, shot: { projectId, picture, capturedAtMs: Number(capturedAtMs), source, annotation: { stage } } };
}
