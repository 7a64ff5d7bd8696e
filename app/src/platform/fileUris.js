/**
 * Appends an unencoded `relativePath` to a file:// `directoryUri`. expo-file-system's own join leaves
 * characters such as [ and | unencoded, which java.net.URI rejects on Android.
 */
export function joinFileUri(directoryUri, relativePath) {
  const encodedPath = relativePath.split('/').map(encodeURIComponent).join('/');
  return `${directoryUri.replace(/\/$/, '')}/${encodedPath}`;
}

export function getEncodedPath(fileUri) {
  return new URL(fileUri).pathname;
}
