import { t } from './i18n.js';

/** Returns `3 photos, 1 file and 2 changes`, or null when nothing is pending. `fileCount` includes the photos. */
export function describePendingWork({ photoCount, fileCount = photoCount, changeCount = 0, rejectedCount = 0 }) {
  const countsByKey = {
    'common.photoCount': photoCount,
    'common.fileCount': fileCount - photoCount,
    'common.changeCount': changeCount + rejectedCount,
  };
  const parts = Object.entries(countsByKey)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }));
  const last = parts.pop() ?? null;
  return parts.length === 0 ? last : t('common.list', { others: parts.join(', '), last });
}
