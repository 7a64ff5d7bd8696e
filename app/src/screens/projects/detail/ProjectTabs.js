import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button.js';
import Chip from '../../../components/Chip.js';
import { useProjectCounts } from './useProjectCounts.js';

/** The Photos, Reports and Details chips, and the button that starts `selection`. */
export default function ProjectTabs({ projectId, selectedTab, onSelectTab, selection }) {
  const { t } = useTranslation();
  const { photoCount, reportCount } = useProjectCounts(projectId);
  const countsByTab = { photos: photoCount, reports: reportCount, details: 0 };
  const canSelect = selectedTab === 'photos' && photoCount > 0 && !selection.isActive;

  function selectTab(tab) {
    selection.endSelection();
    onSelectTab(tab);
  }

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-gutter">
      {Object.entries(countsByTab).map(([tab, count]) => (
        <Chip
          key={tab}
          label={t(`projects.detail.tabs.${tab}`)}
          count={count > 0 ? count : undefined}
          isSelected={tab === selectedTab}
          onPress={() => selectTab(tab)}
        />
      ))}
      {canSelect && (
        <Button
          variant="link"
          label={t('projects.selection.start')}
          onPress={() => selection.selectPhotos([])}
          className="ml-auto"
        />
      )}
    </View>
  );
}
