import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Icon from '../../../components/Icon.js';
import ListRow from '../../../components/ListRow.js';
import PhotoImage from '../../../components/photos/PhotoImage.js';
import ProgressBar from '../../../components/ProgressBar.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { getErrorCodeMessage } from '../../../i18n/getErrorMessage.js';
import { canRemoveTask } from '../../../services/uploads/uploadTasks.js';
import { formatRelativeTime } from '../../../utils/format.js';
import RowThumbnail from './RowThumbnail.js';

const KIND_ICONS = { report: 'document-text-outline', logo: 'image-outline' };

function TaskAction({ task, title }) {
  const { t } = useTranslation();
  const { uploads } = useWorkspaceServices();
  const { runAction } = useAsyncAction();
  const requestConfirmation = useConfirm();

  function handleRemove() {
    requestConfirmation({
      title: t('uploads.remove.title'),
      message: t(`uploads.remove.reasons.${task.errorCode}`),
      confirmLabel: t('common.remove'),
      isDestructive: true,
      onConfirm: () => runAction(() => uploads.removeTask(task)),
    });
  }

  if (canRemoveTask(task)) return <Button variant="link" label={t('common.remove')} onPress={handleRemove} />;
  return (
    <Button
      variant="pill"
      label={t('common.retry')}
      accessibilityLabel={t('uploads.retryLabel', { title })}
      onPress={() => runAction(() => uploads.retry([task.id]))}
    />
  );
}

function TaskErrorFooter({ task, title }) {
  return (
    <View className="flex-row items-center gap-3 border-t border-border pt-3">
      <AppText variant="meta" tone="secondary" className="flex-1">
        {getErrorCodeMessage(task.errorCode)}
      </AppText>
      <TaskAction task={task} title={title} />
    </View>
  );
}

export default function UploadTaskRow({ row: { task, title, details } }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { uploads } = useWorkspaceServices();
  const progress = useStore(uploads.state, (state) => state.progressById.get(task.id));
  const thumbnail = (
    <RowThumbnail icon={KIND_ICONS[task.kind]}>
      {task.kind === 'photo' && <PhotoImage photo={{ id: task.id, remoteFile: null }} />}
    </RowThumbnail>
  );

  if (progress !== undefined) {
    return (
      <ListRow title={title} subtitle={details} left={thumbnail}>
        <View className="flex-row items-center gap-2">
          <ProgressBar progress={progress} label={t('uploads.progress', { title })} className="flex-1" />
          <AppText variant="caption" tone="secondary" className="min-w-9 text-right">
            {Math.round(progress * 100)}%
          </AppText>
        </View>
      </ListRow>
    );
  }

  function getSubtitleProps() {
    if (task.uploadState === 'failed')
      return { subtitle: t('uploads.failed', { count: task.uploadAttempts }), subtitleTone: 'danger-ink' };
    if (!task.nextAttemptAt) return { subtitle: details };
    return {
      subtitle: t('uploads.nextTry', { time: formatRelativeTime(task.nextAttemptAt, clock.now()) }),
      subtitleTone: 'warning-ink',
    };
  }

  return (
    <ListRow
      title={title}
      left={thumbnail}
      right={task.errorCode ? null : <Icon name="time-outline" />}
      footer={task.errorCode ? <TaskErrorFooter task={task} title={title} /> : null}
      {...getSubtitleProps()}
    />
  );
}
