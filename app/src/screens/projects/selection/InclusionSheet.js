import { useTranslation } from 'react-i18next';
import ActionSheet from '../../../components/ActionSheet.js';
import { buildAnnotationEdit } from '../../../services/photos/bulkEdits.js';

const OPTIONS = [
  { isIncluded: true, icon: 'eye-outline', labelKey: 'include', messageKey: 'included' },
  { isIncluded: false, icon: 'eye-off-outline', labelKey: 'exclude', messageKey: 'excluded' },
];

export default function InclusionSheet({ photos, onApply, onClose }) {
  const { t } = useTranslation();
  const count = photos.length;
  const actions = OPTIONS.map(({ isIncluded, icon, labelKey, messageKey }) => ({
    icon,
    label: t(`projects.selection.${labelKey}`),
    isSelected: photos.every((photo) => photo.annotation.includeInReport === isIncluded),
    onPress: () =>
      onApply(
        buildAnnotationEdit(photos, 'includeInReport', isIncluded),
        t(`projects.selection.${messageKey}`, { count }),
      ),
  }));
  return (
    <ActionSheet isVisible title={t('projects.selection.reportTitle', { count })} actions={actions} onClose={onClose} />
  );
}
