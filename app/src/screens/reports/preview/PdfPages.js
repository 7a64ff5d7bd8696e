import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import ErrorState from '../../../components/ErrorState.js';
import { usePlatform } from '../../../hooks/usePlatform.js';

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'transparent' } });

// Android reloads the document on every prop update, so the viewer renders only when `uri` changes.
const PdfViewer = memo(function PdfViewer(props) {
  const { PdfView } = usePlatform();
  return <PdfView style={styles.viewer} {...props} />;
});

export default function PdfPages({ uri }) {
  const { t } = useTranslation();
  const [pageCount, setPageCount] = useState(null);
  const [pageNumber, setPageNumber] = useState(1);
  const [error, setError] = useState(null);

  if (error) {
    return (
      <ErrorState
        title={t('reports.preview.failedTitle')}
        message={t('reports.preview.displayFailedMessage')}
        onRetry={() => setError(null)}
      />
    );
  }
  return (
    <View className="flex-1 bg-fill px-gutter pt-gutter">
      <PdfViewer uri={uri} onLoad={setPageCount} onPageChange={setPageNumber} onError={setError} />
      <View className="h-16 items-center justify-center">
        {pageCount !== null && (
          <View aria-live="polite" className="rounded-full bg-ink px-3.5 py-[7px]">
            <AppText variant="caption" tone="page">
              {t('reports.preview.pageNumber', { pageNumber, pageCount })}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}
