import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Banner from '../../../components/Banner.js';
import Card from '../../../components/Card.js';
import Sheet from '../../../components/Sheet.js';
import SheetButton from '../../../components/SheetButton.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useCloseSheet } from '../../../hooks/useCloseSheet.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { getErrorCodeMessage } from '../../../i18n/getErrorMessage.js';
import { listCreatedPhotoIds } from '../../../services/store/selectors.js';
import { joinDetails } from '../../../utils/format.js';
import { describeMutation } from './describeMutation.js';

function ChangeCard({ change, subject, values }) {
  return (
    <Card className="gap-2 p-3.5">
      <AppText variant="rowTitle">{joinDetails([change, subject])}</AppText>
      {values.map(({ label, text }) => (
        <View key={label}>
          <AppText variant="meta" tone="muted">
            {label}
          </AppText>
          <AppText variant="small" selectable>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

function KeptPhotosBanner({ onMovePhotos }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <Banner
      tone="success"
      icon="shield-checkmark-outline"
      message={t('uploads.rejected.photosKept')}
      action={{ label: t('uploads.rejected.movePhotos'), onPress: () => closeSheet(onMovePhotos) }}
    />
  );
}

/** The content of one group from `groupRejectedMutations`, which is retried or discarded as a whole. */
export default function RejectedChangeSheet({ records, group, onMovePhotos, onClose }) {
  const { t } = useTranslation();
  const { store } = useWorkspaceServices();
  const { runAction } = useAsyncAction();
  const requestConfirmation = useConfirm();
  const photoCount = listCreatedPhotoIds(group.entries).length;

  function handleDiscard() {
    requestConfirmation({
      title: t('uploads.rejected.discardTitle'),
      message: t('uploads.rejected.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
      onConfirm: () => runAction(() => store.discardRejected(group.mutationIds)),
    });
  }

  const buttons = (
    <View className="flex-row gap-2.5">
      {photoCount < group.entries.length && (
        <SheetButton variant="danger" label={t('common.discard')} onPress={handleDiscard} className="flex-1" />
      )}
      <SheetButton
        label={t('common.retry')}
        onPress={() => runAction(() => store.retryRejected(group.mutationIds))}
        className="flex-1"
      />
    </View>
  );
  return (
    <Sheet isVisible onClose={onClose} title={t('uploads.rejected.title')} footer={buttons}>
      <View className="gap-2">
        <Banner tone="danger" message={getErrorCodeMessage(group.code)} />
        {photoCount > 0 && <KeptPhotosBanner onMovePhotos={onMovePhotos} />}
        {group.entries.map(({ mutation }) => (
          <ChangeCard key={mutation.id} {...describeMutation(records, mutation)} />
        ))}
      </View>
    </Sheet>
  );
}
