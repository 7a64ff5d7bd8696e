import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';

/** With `onToggle` it ends in a button that selects or deselects the stage's photos. */
export default function StageHeading({ stage, photoCount, isSelected, onToggle }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const stageName = t(`common.stages.${stage}`);
  return (
    <View className="min-h-11 flex-row items-center gap-2 px-gutter">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colours[stage] }} />
      <View
        accessible
        role="heading"
        aria-label={`${stageName}, ${t('common.photoCount', { count: photoCount })}`}
        className="flex-row items-baseline gap-2"
      >
        <AppText variant="cardTitle">{stageName}</AppText>
        <AppText variant="meta" tone="secondary">
          {photoCount}
        </AppText>
      </View>
      <View className="h-px flex-1 bg-border" />
      {onToggle && (
        <Button
          variant="link"
          label={t(isSelected ? 'common.deselectAll' : 'common.selectAll')}
          accessibilityLabel={t(isSelected ? 'photos.grid.deselectStage' : 'photos.grid.selectStage', {
            stage: stageName,
          })}
          onPress={onToggle}
        />
      )}
    </View>
  );
}
