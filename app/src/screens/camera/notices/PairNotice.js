import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { buildUnpairMutation } from '../../../services/photos/pairing.js';
import NoticeBar from './NoticeBar.js';

/** "Retake" only unpairs `afterPhoto`; the photo stays in the project. */
export default function PairNotice({ afterPhoto, onUnpaired }) {
  const { t } = useTranslation();
  const { store } = useWorkspaceServices();
  const { runAction } = useAsyncAction();

  async function unpairPhoto() {
    await store.commit([buildUnpairMutation({ after: afterPhoto })]);
    onUnpaired();
  }

  return (
    <NoticeBar
      icon="checkmark-circle"
      iconTone="success-ink"
      message={t('camera.overlay.paired')}
      action={{ label: t('camera.overlay.retake'), onPress: () => runAction(unpairPhoto) }}
    />
  );
}
