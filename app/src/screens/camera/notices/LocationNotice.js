import { isLocationApproximate } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import OverlayLabel from '../../../components/photos/OverlayLabel.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import NoticeBar from './NoticeBar.js';

/** The props are a result of `useCaptureLocation`. */
export default function LocationNotice({ location, isSearching, canPrompt, requestPermission }) {
  const { t } = useTranslation();
  const { clock, device } = usePlatform();
  const { runAction } = useAsyncAction();

  if (isSearching) return <OverlayLabel icon="location-outline" label={t('camera.location.searching')} />;

  if (location.status === 'ok') {
    const { accuracyM, timestampMs } = location.fix;
    if (isLocationApproximate({ accuracyM, locationAgeMs: clock.now() - timestampMs })) {
      return <OverlayLabel icon="location" iconTone="warning" label={t('camera.location.approximate')} />;
    }
    return <OverlayLabel icon="location" label={t('camera.location.exact', { accuracyM: Math.ceil(accuracyM) })} />;
  }

  const turnOnAction = {
    label: t('camera.location.turnOn'),
    accessibilityLabel: t('camera.location.turnOnLabel'),
    onPress: () => runAction(() => (canPrompt ? requestPermission() : device.openSettings())),
  };
  return (
    <NoticeBar
      icon="warning"
      iconTone="warning"
      message={t('camera.location.notRecorded')}
      action={location.status === 'denied' && turnOnAction}
    />
  );
}
