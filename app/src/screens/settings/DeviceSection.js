import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import RetainedWorkRows from '../../components/account/RetainedWorkRows.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import SelectRow from '../../components/SelectRow.js';
import { useAppServices } from '../../hooks/useAppServices.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { usePendingWork } from '../../hooks/usePendingWork.js';
import { describePendingWork } from '../../i18n/describePendingWork.js';
import { formatByteCount } from '../../utils/format.js';
import { useStorageUsage } from './storage/useStorageUsage.js';

const APPEARANCE_ICONS = { system: 'phone-portrait-outline', light: 'sunny-outline', dark: 'moon-outline' };

function UploadsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingWork = usePendingWork();
  const errorCount = pendingWork.failedCount + pendingWork.rejectedCount;
  const work = describePendingWork(pendingWork);
  const queueSummary = work ? t('uploads.waitingSummary', { work }) : t('uploads.upToDate');
  return (
    <ListRow
      icon="cloud-upload-outline"
      title={t('uploads.title')}
      subtitle={errorCount > 0 ? t('uploads.attentionSummary', { count: errorCount }) : queueSummary}
      subtitleTone={errorCount > 0 ? 'danger-ink' : 'secondary'}
      onPress={() => navigation.navigate('Uploads')}
    />
  );
}

function StorageRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { usage } = useStorageUsage();
  const subtitle = usage
    ? t('settings.storage.used', { size: formatByteCount(usage.totalBytes) })
    : t('settings.storage.hint');
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={t('settings.storage.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Storage')}
    />
  );
}

function AppearanceRow() {
  const { t } = useTranslation();
  const { settings } = useAppServices();
  const { runAction } = useAsyncAction();
  const currentAppearance = useStore(settings.state, (state) => state.appearance);

  const options = Object.entries(APPEARANCE_ICONS).map(([appearance, icon]) => ({
    label: t(`settings.appearance.${appearance}`),
    description: t(`settings.appearance.descriptions.${appearance}`),
    icon,
    isSelected: appearance === currentAppearance,
    onPress: () => runAction(() => settings.update({ appearance })),
  }));
  return (
    <SelectRow
      icon="contrast-outline"
      title={t('settings.appearance.title')}
      subtitle={t(`settings.appearance.${currentAppearance}`)}
      options={options}
    />
  );
}

export default function DeviceSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sections.device')}>
      <UploadsRow />
      <RetainedWorkRows />
      <StorageRow />
      <AppearanceRow />
    </Section>
  );
}
