import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import BottomBar from '../../components/BottomBar.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import IconTile from '../../components/IconTile.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollColumn from '../../components/ScrollColumn.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

function PermissionCard({ icon, title, reason }) {
  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <IconTile icon={icon} />
      <View className="flex-1 gap-0.5">
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="meta" tone="secondary">
          {reason}
        </AppText>
      </View>
    </Card>
  );
}

export default function PermissionExplanation({ onContinue }) {
  const { t } = useTranslation();
  const { runAction, isRunning } = useAsyncAction();
  return (
    <>
      <ScreenHeader />
      <ScrollColumn bottomOffset={0} className="justify-center gap-2.5">
        <View className="mb-4 items-center gap-3">
          <View className="mb-1 h-[104px] w-[104px] items-center justify-center rounded-full bg-accent-tint">
            <Icon name="camera-outline" size={44} tone="link" />
          </View>
          <AppText role="heading" variant="headline" className="max-w-[260px] text-center">
            {t('camera.permission.title')}
          </AppText>
          <AppText variant="small" tone="secondary" className="max-w-[280px] text-center">
            {t('camera.permission.message')}
          </AppText>
        </View>
        <PermissionCard
          icon="camera-outline"
          title={t('camera.permission.cameraTitle')}
          reason={t('camera.permission.cameraReason')}
        />
        <PermissionCard
          icon="location-outline"
          title={t('camera.permission.locationTitle')}
          reason={t('camera.permission.locationReason')}
        />
      </ScrollColumn>
      <BottomBar isNarrow>
        <Button
          label={t('common.continue')}
          isLoading={isRunning}
          onPress={() => runAction(onContinue)}
          className="flex-1"
        />
      </BottomBar>
    </>
  );
}
