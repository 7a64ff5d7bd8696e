import { useTranslation } from 'react-i18next';
import SelectRow from '../../../components/SelectRow.js';

const QUALITY_ICONS = { auto: 'mail-outline', large: 'print-outline', small: 'flash-outline' };

export default function QualityRow({ value, onChange }) {
  const { t } = useTranslation();

  const options = Object.entries(QUALITY_ICONS).map(([quality, icon]) => ({
    icon,
    label: t(`reports.quality.${quality}.label`),
    description: t(`reports.quality.${quality}.description`),
    isSelected: quality === value,
    onPress: () => onChange(quality),
  }));

  return (
    <SelectRow
      icon="image-outline"
      title={t('reports.quality.title')}
      subtitle={t(`reports.quality.${value}.label`)}
      options={options}
    />
  );
}
