// Streams files to and from the server natively. Both calls resolve for every HTTP status.
import { File, UploadType } from 'expo-file-system';
import { prepareDestination } from './files.js';

// A download rejects on a non-2xx response, with the status only in the message. Android adds the colon.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

function buildProgress(transferredBytes, totalBytes) {
  return { transferredBytes, totalBytes: totalBytes < 0 ? null : totalBytes };
}

function getBodyOptions({ headers, contentType, multipart }) {
  if (multipart) return { ...multipart, uploadType: UploadType.MULTIPART, mimeType: contentType, headers };
  // `mimeType` applies to multipart bodies only.
  return { uploadType: UploadType.BINARY_CONTENT, headers: { ...headers, 'Content-Type': contentType } };
}

async function upload({ url, method, uri, headers, contentType, multipart, signal, onProgress }) {
  const { status, body } = await new File(uri).upload(url, {
    ...getBodyOptions({ headers, contentType, multipart }),
    httpMethod: method,
    // An iOS background session waits for a connection instead of failing, and outlives the JavaScript that awaits it.
    sessionType: 'foreground',
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(buildProgress(bytesSent, totalBytes)),
  });
  return { status, body };
}

async function download({ url, uri, headers, signal, onProgress }) {
  try {
    await File.downloadFileAsync(url, prepareDestination(uri), {
      headers,
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(buildProgress(bytesWritten, totalBytes)),
    });
    return { status: 200 };
  } catch (error) {
    const statusMatch = DOWNLOAD_STATUS_PATTERN.exec(error.message);
    if (!statusMatch) throw error;
    return { status: Number(statusMatch[1]) };
  }
}

export const transfers = { upload, download };
