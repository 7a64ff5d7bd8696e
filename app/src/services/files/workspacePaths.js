// The layout of a workspace's files. Only relative paths are persisted, because iOS moves the documents directory.

const FILE_KINDS = {
  photo: { directory: 'originals', extension: 'jpg' },
  small: { directory: 'small', extension: 'jpg' },
  large: { directory: 'large', extension: 'jpg' },
  report: { directory: 'reports', extension: 'pdf' },
  logo: { directory: 'logos', extension: 'png' },
};

export const FILE_KIND_NAMES = Object.keys(FILE_KINDS);

/** The path of a file relative to its workspace's directory. */
export function getLocalPath(kind, id) {
  const { directory, extension } = FILE_KINDS[kind];
  return `${directory}/${id}.${extension}`;
}

/** @param {string} scopeId Identifies one server, user and workspace. */
export function createWorkspacePaths(files, scopeId) {
  const rootPath = `workspaces/${scopeId}`;
  const getUri = (localPath) => files.getDocumentUri(`${rootPath}/${localPath}`);

  /** Resolves to `[{ kind, id, uri, byteCount }]`. */
  async function listStoredFiles(kind) {
    const { directory } = FILE_KINDS[kind];
    const entries = await files.listFiles(getUri(directory));
    return entries.map(({ name, byteCount }) => ({
      kind,
      id: name.split('.')[0],
      uri: getUri(`${directory}/${name}`),
      byteCount,
    }));
  }

  return {
    getUri,
    getRootUri: () => files.getDocumentUri(rootPath),
    getPhotoUri: (photoId, size) => getUri(getLocalPath(size === 'original' ? 'photo' : size, photoId)),
    getReportUri: (reportId) => getUri(getLocalPath('report', reportId)),
    getLogoUri: (logoKey) => getUri(getLocalPath('logo', logoKey)),
    listStoredFiles,
  };
}
