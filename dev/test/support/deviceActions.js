// Steps that let a test act between the shutter and the save, or kill the app inside a call.

/** Resolves to `{ id, sha256 }` of each new photo. */
export async function capturePhotos(device, projectId, photoCount) {
  const photos = [];
  while (photos.length < photoCount) {
    const { sha256, saveCapture } = await takeUnsavedPicture(device, projectId);
    photos.push({ id: await saveCapture(), sha256 });
  }
  return photos;
}

/** Takes a picture and hashes it before the app has touched it. */
export async function takeUnsavedPicture(device, projectId) {
  const { clock, crypto } = device.getPlatform();
  const picture = await device.controls.takePicture();
  const shot = { projectId, picture, capturedAtMs: clock.now(), annotation: { stage: 'before' } };
  return {
    uri: picture.uri,
    sha256: await crypto.hashFile(picture.uri),
    saveCapture: () => device.getServices().captures.saveCapture(shot),
  };
}

/** Kills the app at the first platform call event that satisfies `isTarget`. `killed` resolves afterwards. */
export function scheduleKill(controls, isTarget) {
  let cancelKill;
  const killed = new Promise((resolve) => {
    cancelKill = controls.subscribeToCalls((call) => {
      if (!isTarget(call)) return;
      cancelKill();
      resolve(controls.kill());
    });
  });
  return { killed, cancelKill };
}
