import { AppError } from '../errors.js';
import { removePurgedCaptions } from '../photos/createCaptionDrafts.js';

const MAX_ROUND_TRIP_MS = 30_000;

/**
 * Pulls and stores pages until none remains.
 *
 * @param {(progress: { receivedCount: number, totalCount: number }) => void} onProgress Called during a first sync.
 * @returns {Promise<'complete' | 'epochChanged'>} 'epochChanged' means that the server was restored from a backup.
 */
export async function pullChanges({ api, store, photoFiles, clock }, onProgress) {
  let receivedCount = 0;
  let totalCount = null;
  for (;;) {
    const { cursor, databaseEpoch, clockOffsetMs } = store.getPullState();
    const requestedAtMs = clock.now();
    const page = await api.request('GET', cursor ? `/sync?since=${encodeURIComponent(cursor)}` : '/sync');
    if (!Array.isArray(page?.changes)) throw new AppError('invalid_response', 'GET /sync returned no changes array');
    if (databaseEpoch !== null && page.databaseEpoch !== databaseEpoch) return 'epochChanged';

    const measuredOffsetMs = measureClockOffsetMs(page.serverTime, requestedAtMs, clock.now());
    const photos = page.changes.filter(({ type }) => type === 'photo').map(({ record }) => record);
    await photoFiles.removePurgedImages(photos);
    await removePurgedCaptions(store, photos);
    await store.storePulledPage(page, measuredOffsetMs ?? clockOffsetMs);
    if (!page.hasMore) return 'complete';

    receivedCount += page.changes.length;
    if (page.remainingCount) totalCount = receivedCount + page.remainingCount;
    if (totalCount !== null) onProgress({ receivedCount, totalCount: Math.max(totalCount, receivedCount) });
  }
}

/** Server time minus device time. Null when the app was suspended or its clock was set during the request. */
function measureClockOffsetMs(serverTime, requestedAtMs, receivedAtMs) {
  const roundTripMs = receivedAtMs - requestedAtMs;
  if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) return null;
  return Math.round(Date.parse(serverTime) - requestedAtMs - roundTripMs / 2);
}
