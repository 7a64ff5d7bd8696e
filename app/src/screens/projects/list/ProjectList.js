import { PROJECT_STATUSES } from '@workmark/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip.js';
import ChipRow from '../../../components/ChipRow.js';
import FirstSyncStatus from '../../../components/records/FirstSyncStatus.js';
import RecordList from '../../../components/records/RecordList.js';
import SearchField from '../../../components/SearchField.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { countUploadsByProject } from '../../../services/store/selectors.js';
import { joinDetails } from '../../../utils/format.js';
import { searchProjectsByStatus } from '../../../utils/searchIndexes.js';
import ProjectCard from './ProjectCard.js';
import ProjectListFooter from './ProjectListFooter.js';
import ReferenceNotice from './ReferenceNotice.js';

/** The search field, the status filters and the cards that match both. */
export default function ProjectList({ projectIndex, selectedId, onOpenProject }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedStatus, setSelectedStatus] = useState('in_progress');
  const hasCompletedFirstSync = useRecords((state) => state.hasCompletedFirstSync);
  const uploadCounts = useRecords(countUploadsByProject);
  const matchesByStatus = useMemo(() => searchProjectsByStatus(projectIndex, query), [projectIndex, query]);
  const hasProjects = projectIndex.length > 0;

  const renderItem = ({ item: { project, customer, site } }) => (
    <ProjectCard
      project={project}
      subtitle={joinDetails([customer?.name, site?.town])}
      uploadCount={uploadCounts.get(project.id)}
      isSelected={project.id === selectedId}
      onOpen={onOpenProject}
    />
  );

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        accessibilityLabel={t('projects.searchLabel')}
        placeholder={t('projects.searchPlaceholder')}
        className="mx-gutter"
      />
      <ChipRow className="pb-1 pt-[9px]">
        {PROJECT_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`common.statuses.${status}`)}
            count={hasProjects ? matchesByStatus[status].length : undefined}
            isSelected={status === selectedStatus}
            isStretched
            onPress={() => setSelectedStatus(status)}
          />
        ))}
      </ChipRow>
      <RecordList
        data={matchesByStatus[selectedStatus]}
        filterKey={`${selectedStatus}:${query}`}
        renderItem={renderItem}
        keyExtractor={({ project }) => project.id}
        ListHeaderComponent={
          hasCompletedFirstSync ? <ReferenceNotice /> : <FirstSyncStatus isListEmpty={!hasProjects} />
        }
        ListFooterComponent={
          hasProjects ? (
            <ProjectListFooter
              matchesByStatus={matchesByStatus}
              selectedStatus={selectedStatus}
              isSearching={query.trim() !== ''}
              onSelectStatus={setSelectedStatus}
            />
          ) : null
        }
      />
    </>
  );
}
