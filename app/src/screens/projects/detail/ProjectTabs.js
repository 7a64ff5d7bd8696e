import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button.js';
import Chip from '../../../components/Chip.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useProjectCounts } from './useProjectCounts.js';

/** The Photos, Reports and Details chips, and the button that starts `selection`. */
export default function ProjectTabs({ projectId, selectedTab, onSelectTab, selection }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { photoCount, reportCount } = useProjectCounts(projectId);
  const countsByTab = { photos: photoCount, reports: reportCount, details: 0 };
  const canSelect = selectedTab === 'photos' && photoCount > 0 && !selection.isActive;

  function selectTab(tab) {
    selection.endSelection();
    onSelectTab(tab);
  }

  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 px-gutter">
      <View className={`max-w-full flex-row flex-wrap gap-x-1.5 ${isTablet ? 'min-w-[280px]' : 'min-w-[78%]'}`}>
        {Object.entries(countsByTab).map(([tab, count]) => (
          <Chip
            key={tab}
            label={t(`projects.detail.tabs.${tab}`)}
            count={count > 0 ? count : undefined}
            isSelected={tab === selectedTab}
            isStretched
            onPress={() => selectTab(tab)}
          />
        ))}
      </View>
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
