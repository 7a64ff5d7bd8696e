import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import BottomBar from '../../components/BottomBar.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Screen from '../../components/Screen.js';
import ScrollColumn from '../../components/ScrollColumn.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useSavePhotos } from '../../hooks/useSavePhotos.js';
import { useSession } from '../../hooks/useSession.js';
import { describePendingWork } from '../../i18n/describePendingWork.js';

export default function RemovedMemberScreen() {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const notice = useSession((state) => state.removalNotice);
  const { runAction } = useAsyncAction();
  const { savePhotos, isSaving } = useSavePhotos(() => session.saveRetainedPhotos(notice.workspaceId));
  const work = describePendingWork(notice);
  const hasPhotos = notice.photoCount > 0;

  return (
    <Screen>
      <ScrollColumn bottomOffset={0} className="justify-center">
        <EmptyState
          icon="person-remove-outline"
          title={t('auth.removed.title', { company: notice.workspaceName })}
          message={t('auth.removed.message')}
          className="!grow-0"
        />
        {work && (
          <Banner
            tone="success"
            icon="shield-checkmark-outline"
            title={t('auth.removed.pendingTitle', { work })}
            message={t('auth.removed.pendingMessage')}
          />
        )}
      </ScrollColumn>
      <BottomBar isNarrow>
        <Button
          variant={hasPhotos ? 'secondary' : 'primary'}
          label={t('common.continue')}
          onPress={() => runAction(session.dismissRemovalNotice)}
          className="shrink grow !px-2"
        />
        {hasPhotos && (
          <Button
            icon="download-outline"
            label={t('auth.removed.savePhotos')}
            isLoading={isSaving}
            onPress={savePhotos}
            className="shrink grow !px-2"
          />
        )}
      </BottomBar>
    </Screen>
  );
}
