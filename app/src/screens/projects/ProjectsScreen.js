import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import FloatingButton from '../../components/FloatingButton.js';
import LargeHeader from '../../components/LargeHeader.js';
import NavigationPill from '../../components/NavigationPill.js';
import EmptyList from '../../components/records/EmptyList.js';
import EmptyPane from '../../components/records/EmptyPane.js';
import Screen from '../../components/Screen.js';
import SplitView from '../../components/SplitView.js';
import SyncChip from '../../components/SyncChip.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useProjectIndex } from '../../hooks/useProjectIndex.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSplitSelection } from '../../hooks/useSplitSelection.js';
import ProjectDetail from './detail/ProjectDetail.js';
import InterruptedImport from './import/InterruptedImport.js';
import ProjectList from './list/ProjectList.js';

export default function ProjectsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const workspaceName = useRecords((state) => state.workspace.name);
  const hasCompletedFirstSync = useRecords((state) => state.hasCompletedFirstSync);
  const projectIndex = useProjectIndex();
  const firstEntry = projectIndex.find(({ project }) => project.status === 'in_progress');
  const { selectedId, selectRecord } = useSplitSelection(hasCompletedFirstSync ? firstEntry?.project.id : null);

  const openForm = () => navigation.navigate('ProjectForm');
  const openProject = useCallback(
    (projectId) => (isTablet ? selectRecord(projectId) : navigation.navigate('ProjectDetail', { projectId })),
    [isTablet, selectRecord, navigation],
  );

  const list = (
    <>
      <LargeHeader title={t('projects.title')} overline={workspaceName} right={<SyncChip />} />
      <InterruptedImport />
      {hasCompletedFirstSync && projectIndex.length === 0 ? (
        <EmptyList
          icon="camera-outline"
          title={t('projects.emptyTitle')}
          message={t('projects.emptyMessage')}
          action={{ label: t('projects.newProject'), icon: 'add', onPress: openForm }}
        />
      ) : (
        <ProjectList projectIndex={projectIndex} selectedId={selectedId} onOpenProject={openProject} />
      )}
      <FloatingButton label={t('projects.newProject')} onPress={openForm} />
      <NavigationPill />
    </>
  );
  const detail = selectedId ? (
    <ProjectDetail key={selectedId} projectId={selectedId} isPane onClose={() => selectRecord(null)} />
  ) : (
    <EmptyPane icon="images-outline" message={t('projects.emptyPane')} />
  );

  return (
    <Screen>
      <SplitView list={list} detail={detail} />
    </Screen>
  );
}
