import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet from '../../../components/ActionSheet.js';
import ListRow from '../../../components/ListRow.js';

const QUALITY_ICONS = { auto: 'mail-outline', large: 'print-outline', small: 'flash-outline' };

export default function QualityRow({ value, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actions = Object.entries(QUALITY_ICONS).map(([quality, icon]) => ({
    icon,
    label: t(`reports.quality.${quality}.label`),
    description: t(`reports.quality.${quality}.description`),
    isSelected: quality === value,
    onPress: () => onChange(quality),
  }));

  return (
    <View>
      <ListRow
        icon="image-outline"
        title={t('reports.quality.title')}
        subtitle={t(`reports.quality.${value}.label`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('reports.quality.title')}
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
