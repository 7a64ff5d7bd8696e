import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Badge from '../../../components/Badge.js';
import Card from '../../../components/Card.js';
import ProjectCover from '../../../components/projects/ProjectCover.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import { useRecords } from '../../../hooks/useRecords.js';
import StageBar from './StageBar.js';

const NARROW_WINDOW_WIDTH = 360;

/** A press calls `onOpen(projectId)`. A long press opens the project's camera. */
function ProjectCard({ project, subtitle, uploadCount, isSelected, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const coverSize = useLayout().width < NARROW_WINDOW_WIDTH ? 68 : 88;
  const summary = useRecords((state) => state.summaries.get(project.id));
  const photoCountText = t('common.photoCount', { count: summary?.photoCount ?? 0 });
  const uploadText = uploadCount ? t('projects.toUpload', { count: uploadCount }) : null;

  function openCamera() {
    haptics.triggerImpact();
    // Project Detail opens under the camera, so that Done returns to it.
    onOpen(project.id);
    navigation.navigate('Camera', { projectId: project.id });
  }

  return (
    <Card
      accessibilityLabel={[project.title, project.reference, subtitle, photoCountText, uploadText]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={[{ name: 'longpress', label: t('projects.openCamera') }]}
      onAccessibilityAction={openCamera}
      aria-selected={isSelected}
      isSelected={isSelected}
      onPress={() => onOpen(project.id)}
      onLongPress={openCamera}
      className="my-1.5 flex-row items-center gap-3 p-3"
    >
      <ProjectCover projectId={project.id} size={coverSize} />
      <View className="flex-1 gap-px">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="caption" tone="muted" numberOfLines={1} className="shrink py-[3px] tracking-[0.8px]">
            {project.reference}
          </AppText>
          {uploadText && <Badge tone="warning" icon="cloud-upload-outline" label={uploadText} />}
        </View>
        <AppText variant="cardTitle" numberOfLines={2}>
          {project.title}
        </AppText>
        <AppText variant="meta" tone="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
        <View className="mt-1 flex-row items-center gap-3">
          <StageBar stageCounts={summary?.stageCounts} />
          <AppText variant="meta" tone="secondary">
            {photoCountText}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

export default memo(ProjectCard);
