/** Links live on the server only, so each call needs a connection. */
export function createReportLinkService({ api, store, sync, uploads }) {
  /** Uploads the PDF first if this device still holds it. Resolves to the link, with its `url`. */
  async function createLink(reportId) {
    if (store.state.getState().uploadTasks.has(reportId)) {
      await sync.syncNow();
      await uploads.uploadNow(reportId);
    }
    return api.request('POST', `/reports/${reportId}/links`);
  }

  return {
    createLink,
    listLinks: async (reportId) => (await api.request('GET', `/reports/${reportId}/links`)).links,
    revokeLink: (linkId) => api.request('DELETE', `/links/${linkId}`),
  };
}
