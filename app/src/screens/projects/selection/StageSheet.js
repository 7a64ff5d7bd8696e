import { STAGES } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet from '../../../components/ActionSheet.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { buildAnnotationEdit } from '../../../services/photos/bulkEdits.js';

function StageTile({ stage }) {
  const { colours } = useTheme();
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-tile"
      style={{ backgroundColor: colours[`${stage}-tint`] }}
    >
      <View className="h-3.5 w-3.5 rounded-full" style={{ backgroundColor: colours[stage] }} />
    </View>
  );
}

export default function StageSheet({ photos, onApply, onClose }) {
  const { t } = useTranslation();
  const count = photos.length;
  const actions = STAGES.map((stage) => {
    const label = t(`common.stages.${stage}`);
    return {
      label,
      left: <StageTile stage={stage} />,
      isSelected: photos.every((photo) => photo.annotation.stage === stage),
      onPress: () =>
        onApply(buildAnnotationEdit(photos, 'stage', stage), t('projects.selection.staged', { count, stage: label })),
    };
  });
  return (
    <ActionSheet isVisible title={t('projects.selection.stageTitle', { count })} actions={actions} onClose={onClose} />
  );
}
