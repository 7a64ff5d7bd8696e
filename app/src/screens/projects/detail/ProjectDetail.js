import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import DeletedRecordState from '../../../components/records/DeletedRecordState.js';
import ScreenHeader from '../../../components/ScreenHeader.js';
import { useProjectPhotos } from '../../../hooks/useProjectPhotos.js';
import { useRecords } from '../../../hooks/useRecords.js';
import ImportProgress from '../import/ImportProgress.js';
import { usePhotoImport } from '../import/usePhotoImport.js';
import SelectionActions from '../selection/SelectionActions.js';
import SelectionHeader from '../selection/SelectionHeader.js';
import { usePhotoSelection } from '../selection/usePhotoSelection.js';
import DetailsTab from './DetailsTab.js';
import PhotosTab from './PhotosTab.js';
import ProjectActions from './ProjectActions.js';
import ProjectMenu from './ProjectMenu.js';
import ProjectSummary from './ProjectSummary.js';
import ProjectTabs from './ProjectTabs.js';
import ReportsTab from './ReportsTab.js';

/** The content of Project Detail, as a screen or, with `isPane`, beside the list. `onClose` leaves a deleted project. */
export default function ProjectDetail({ projectId, isPane = false, onClose }) {
  const { t } = useTranslation();
  const project = useRecords((state) => state.projects.get(projectId));
  const { status, photos, deletedPhotos, reload } = useProjectPhotos(projectId);
  const selection = usePhotoSelection(photos);
  const { progress, startImport } = usePhotoImport();
  const [selectedTab, setSelectedTab] = useState('photos');
  const headerLeft = isPane ? null : undefined;

  if (!project || project.deletedAt) {
    return (
      <>
        <ScreenHeader left={headerLeft} />
        <DeletedRecordState title={t('projects.detail.deletedTitle')} onClose={onClose} />
      </>
    );
  }

  function handleImport() {
    setSelectedTab('photos');
    startImport(projectId);
  }

  const menu = (
    <ProjectMenu
      project={project}
      deletedPhotoCount={deletedPhotos.length}
      onImport={handleImport}
      onDeleted={onClose}
    />
  );
  const scrollingHeader = (
    <>
      <ProjectSummary project={project} />
      <ProjectTabs projectId={projectId} selectedTab={selectedTab} onSelectTab={setSelectedTab} selection={selection} />
    </>
  );

  return (
    <>
      {selection.isActive ? (
        <SelectionHeader selection={selection} photos={photos} />
      ) : (
        <ScreenHeader title={project.reference} left={headerLeft} right={menu} />
      )}
      <ImportProgress progress={progress} />
      {selectedTab === 'photos' ? (
        <PhotosTab
          status={status}
          photos={photos}
          selection={selection}
          header={scrollingHeader}
          onRetry={reload}
          onImport={handleImport}
        />
      ) : (
        <ScrollView className="flex-1">
          {scrollingHeader}
          <View className="px-gutter pb-gutter pt-3">
            {selectedTab === 'reports' ? <ReportsTab projectId={projectId} /> : <DetailsTab project={project} />}
          </View>
        </ScrollView>
      )}
      {selection.isActive ? (
        <SelectionActions projectId={projectId} photos={selection.photos} onDone={selection.endSelection} />
      ) : (
        <ProjectActions projectId={projectId} />
      )}
    </>
  );
}
