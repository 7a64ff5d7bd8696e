import { useTranslation } from 'react-i18next';
import { getMemberName } from '../services/store/selectors.js';
import { formatByteCount, formatDateTime, joinDetails } from '../utils/format.js';
import { useRecords } from './useRecords.js';

/** Returns `{ origin: 'Sam Taylor · 8 Jan 2027, 10:42', contents: '12 photos · 5 pages · 1.8 MB' }`. */
export function useReportDetails({ generatedBy, generatedAt, photoIds, pageCount, pdfByteCount }) {
  const { t } = useTranslation();
  const authorName = useRecords((state) => getMemberName(state, generatedBy));
  return {
    origin: joinDetails([authorName, formatDateTime(generatedAt)]),
    contents: joinDetails([
      t('common.photoCount', { count: photoIds.length }),
      pageCount && t('reports.pageCount', { count: pageCount }),
      pdfByteCount && formatByteCount(pdfByteCount),
    ]),
  };
}
