import { format } from 'date-fns/format';
import { t } from '../../i18n/i18n.js';
import { getCaptureDate } from '../../utils/format.js';

const MAX_EDGE_PX = 4096;
const JPEG_QUALITY = 0.85;

/** Shares a re-encoded copy of `photo`, which has no EXIF data and so no location. */
export async function sharePhoto(photo, { platform, services, anchor }) {
  const { store, photoFiles, fileSharing } = services;
  const project = store.state.getState().projects.get(photo.annotation.projectId);
  const sourceUri = await getBestImageUri(photo, photoFiles);
  const { uri } = await platform.images.resize({
    uri: sourceUri,
    maxEdgePx: MAX_EDGE_PX,
    format: 'jpeg',
    quality: JPEG_QUALITY,
  });
  try {
    await fileSharing.shareFile({ uri, fileName: buildFileName(photo, project), mimeType: 'image/jpeg', anchor });
  } finally {
    await platform.files.remove(uri);
  }
}

// Without a connection, the rendition that is on screen stands in for an original that is not on this device.
async function getBestImageUri(photo, photoFiles) {
  try {
    return await photoFiles.getImageUri(photo, 'original');
  } catch (downloadError) {
    const renditionUri = await photoFiles.getLocalImageUri(photo.id, 'large');
    if (!renditionUri) throw downloadError;
    return renditionUri;
  }
}

function buildFileName({ annotation, capture }, project) {
  const stage = annotation.stage !== 'unassigned' && t(`common.stages.${annotation.stage}`);
  const source = capture.source === 'import' && t('photos.capture.imported');
  const time = format(getCaptureDate(capture), 'yyyy-MM-dd HH.mm.ss');
  return `${[project.reference, stage, source, time].filter(Boolean).join(' ')}.jpg`;
}
