import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { transfers } from '../../src/platform/transfers.js';
import { installStrictFileSystem } from './support/installStrictFileSystem.js';

jest.mock('react-native-blob-util', () => ({}));

installStrictFileSystem();

const url = 'https://api.workmark.example/photos';
const uri = `${Paths.document.uri}photos/photo.jpg`;
const headers = { Authorization: 'Bearer token' };

describe('upload', () => {
  const request = { url, uri, headers, method: 'PUT', contentType: 'image/jpeg' };
  const getNativeOptions = () => File.prototype.upload.mock.lastCall[1];

  beforeEach(() => {
    jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, { onProgress }) => {
      onProgress({ bytesSent: 5, totalBytes: 10 });
      return { status: 422, body: '{"code":"hash_mismatch"}', headers: {} };
    });
  });

  it('resolves with the status and body of an error response', async () => {
    expect(await transfers.upload(request)).toEqual({ status: 422, body: '{"code":"hash_mismatch"}' });
  });

  it('sends the content type of a raw body as a header', async () => {
    await transfers.upload(request);

    expect(getNativeOptions()).toMatchObject({
      httpMethod: 'PUT',
      uploadType: UploadType.BINARY_CONTENT,
      headers: { ...headers, 'Content-Type': 'image/jpeg' },
    });
  });

  it('leaves the Content-Type header of a multipart body to the native side', async () => {
    const multipart = { fieldName: 'file', parameters: { metadata: '{}' } };

    await transfers.upload({ ...request, multipart });

    expect(getNativeOptions()).toEqual(
      expect.objectContaining({ ...multipart, uploadType: UploadType.MULTIPART, mimeType: 'image/jpeg', headers }),
    );
  });

  it('uses a foreground session that the signal can abort', async () => {
    const { signal } = new AbortController();

    await transfers.upload({ ...request, signal });

    expect(getNativeOptions()).toMatchObject({ sessionType: 'foreground', signal });
  });

  it('reports progress', async () => {
    const onProgress = jest.fn();

    await transfers.upload({ ...request, onProgress });

    expect(onProgress).toHaveBeenCalledWith({ transferredBytes: 5, totalBytes: 10 });
  });
});

describe('download', () => {
  beforeEach(() => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file, { onProgress }) => {
      onProgress({ bytesWritten: 5, totalBytes: -1 });
      return file;
    });
  });

  it('creates the parent directory', async () => {
    await transfers.download({ url, uri, headers });

    expect(new Directory(Paths.document, 'photos').exists).toBe(true);
  });

  it('reports an unknown length as null', async () => {
    const onProgress = jest.fn();

    await transfers.download({ url, uri, headers, onProgress });

    expect(onProgress).toHaveBeenCalledWith({ transferredBytes: 5, totalBytes: null });
  });

  it.each([
    ['iOS', 'Unable to download a file: response has status 404'],
    ['Android', 'Unable to download a file: response has status: 404'],
  ])('resolves with the status in the %s error message', async (_platformName, message) => {
    File.downloadFileAsync.mockRejectedValue(new Error(message));

    expect(await transfers.download({ url, uri, headers })).toEqual({ status: 404 });
  });

  it('rejects on a network failure', async () => {
    File.downloadFileAsync.mockRejectedValue(new Error('Failed to connect to port 443'));

    await expect(transfers.download({ url, uri, headers })).rejects.toThrow('Failed to connect');
  });
});
