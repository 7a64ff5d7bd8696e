import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import ListRow from '../../../components/ListRow.js';
import { describeMutation } from './describeMutation.js';
import RowThumbnail from './RowThumbnail.js';

export default function RejectedChangeRow({ records, group, onPress }) {
  const { t } = useTranslation();
  const { change, subject } = describeMutation(records, group.entries[0].mutation);
  const relatedCount = group.entries.length - 1;
  return (
    <ListRow
      title={subject ?? change}
      subtitle={t('uploads.rejected.summary', { change })}
      subtitleTone="danger-ink"
      left={<RowThumbnail icon="create-outline" />}
      onPress={onPress}
    >
      {relatedCount > 0 && (
        <AppText variant="meta" tone="secondary">
          {t('uploads.rejected.related', { count: relatedCount })}
        </AppText>
      )}
    </ListRow>
  );
}
