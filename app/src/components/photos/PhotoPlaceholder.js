import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Icon from '../Icon.js';

const PLACEHOLDER_ICONS = { waiting: 'time-outline', unavailable: 'cloud-offline-outline', purged: 'trash-outline' };

/** Says why a photo has no image. `status` is that of `usePhotoUri`. */
export default function PhotoPlaceholder({ status, isDetailed, onRetry }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  if (status === 'loading') {
    return isDetailed && <ActivityIndicator size="large" aria-label={t('common.loading')} color={colours.muted} />;
  }
  if (!isDetailed) return <Icon name={PLACEHOLDER_ICONS[status]} size={24} tone="muted" />;
  return (
    <View className="max-w-[260px] items-center gap-1 px-4">
      <Icon name={PLACEHOLDER_ICONS[status]} size={36} tone="muted" />
      <AppText variant="cardTitle" className="mt-1 text-center">
        {t(`photos.placeholder.${status}Title`)}
      </AppText>
      <AppText variant="meta" tone="secondary" className="text-center">
        {t(`photos.placeholder.${status}Message`)}
      </AppText>
      {status === 'unavailable' && <Button variant="link" label={t('common.tryAgain')} onPress={onRetry} />}
    </View>
  );
}
