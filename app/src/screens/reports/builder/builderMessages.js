import { LIMITS } from '@workmark/domain';
import { getErrorMessage } from '../../../i18n/getErrorMessage.js';
import { t } from '../../../i18n/i18n.js';
import { EMAIL_LIMIT_BYTES } from '../../../services/reports/resolveReportImages.js';
import { formatByteCount, joinDetails } from '../../../utils/format.js';

/** Null when a report can hold `selectedCount` photos. */
export function getSelectionError(selectedCount) {
  const limit = LIMITS.reportPhotoCount;
  if (selectedCount === 0) return t('reports.photos.noneSelected');
  return selectedCount > limit ? t('reports.photos.tooMany', { limit, excessCount: selectedCount - limit }) : null;
}

/** `5 pages · about 1.8 MB · fits in an e-mail`, for a result of `useReportEstimate`. */
export function formatEstimate({ status, error, pageCount, byteCount }) {
  if (status === 'loading') return t('reports.estimate.pending');
  if (status === 'error') return getErrorMessage(error);
  return joinDetails([
    t('reports.pageCount', { count: pageCount }),
    t('reports.estimate.size', { size: formatByteCount(byteCount) }),
    t(byteCount > EMAIL_LIMIT_BYTES ? 'reports.estimate.exceedsEmail' : 'reports.estimate.fitsEmail'),
  ]);
}
