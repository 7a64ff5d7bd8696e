// Reads what the server holds through a device's API client, without its local store.

export async function pullServerRecords(device) {
  const recordsByType = { workspace: [], member: [], customer: [], site: [], project: [], photo: [], report: [] };
  let page = { cursor: '', hasMore: true };
  while (page.hasMore) {
    page = await device.getServices().api.request('GET', `/sync?since=${encodeURIComponent(page.cursor)}`);
    for (const { type, record } of page.changes) recordsByType[type].push(record);
  }
  return recordsByType;
}

export async function hashServerFile(device, path) {
  const { crypto, files } = device.getPlatform();
  const uri = files.getCacheUri(crypto.createUuid());
  await device.getServices().api.downloadFile({ path, uri });
  return crypto.hashFile(uri);
}

/** Downloads every photo's original and resolves to the sorted hashes. Rejects if one is not uploaded. */
export async function hashServerOriginals(device) {
  const { photo: photos } = await pullServerRecords(device);
  const hashes = [];
  for (const { id } of photos) hashes.push(await hashServerFile(device, `/photos/${id}/file`));
  return hashes.sort();
}

export const getSortedHashes = (photos) => photos.map(({ sha256 }) => sha256).sort();
