// The layout of the blob store. A key ends with the file's extension, which gives its content type.
import path from 'node:path';
import { RENDITION_EDGE_PX } from '@workmark/domain';
import { fileTypeFromBuffer } from 'file-type';

const IMAGE_CONTENT_TYPES = {
  avif: 'image/avif',
  gif: 'image/gif',
  heic: 'image/heic',
  jpg: 'image/jpeg',
  png: 'image/png',
  tif: 'image/tiff',
  webp: 'image/webp',
};
const CONTENT_TYPES = { ...IMAGE_CONTENT_TYPES, pdf: 'application/pdf', bin: 'application/octet-stream' };

/** Returns the extension of the image format that `leadingBytes` start, or "bin" for any other content. */
export async function detectImageExtension(leadingBytes) {
  // file-type rejects when a header is truncated, which is one more kind of unknown content.
  const fileType = await fileTypeFromBuffer(leadingBytes).catch(() => undefined);
  return IMAGE_CONTENT_TYPES[fileType?.ext] ? fileType.ext : 'bin';
}

export function getContentType(key) {
  return CONTENT_TYPES[path.extname(key).slice(1)];
}

export function getWorkspacePrefix(workspaceId) {
  return `workspaces/${workspaceId}/`;
}

export function getPhotoKey(workspaceId, photoId, extension) {
  return `${getWorkspacePrefix(workspaceId)}photos/${photoId}.${extension}`;
}

export function getRenditionKey(workspaceId, photoId, size) {
  return `${getWorkspacePrefix(workspaceId)}renditions/${photoId}-${size}.jpg`;
}

export function listRenditionKeys(workspaceId, photoId) {
  return Object.keys(RENDITION_EDGE_PX).map((size) => getRenditionKey(workspaceId, photoId, size));
}

export function getReportKey(workspaceId, reportId) {
  return `${getWorkspacePrefix(workspaceId)}reports/${reportId}.pdf`;
}

/** Named by content, so that two uploads that race for one logo id cannot overwrite each other. */
export function getLogoKey(workspaceId, sha256, extension) {
  return `${getWorkspacePrefix(workspaceId)}logos/${sha256}.${extension}`;
}
