import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCloseSheet } from '../../hooks/useCloseSheet.js';
import { useProjectIndex } from '../../hooks/useProjectIndex.js';
import { searchEntries } from '../../utils/search.js';
import EmptyState from '../EmptyState.js';
import SearchField from '../SearchField.js';
import VirtualList from '../VirtualList.js';
import ProjectRow from './ProjectRow.js';

/** A searchable list of projects for a Sheet. It closes the sheet, then calls `onSelect(project)`. */
export default function ProjectPicker({ excludedProjectId, onSelect }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState('');
  const entries = useProjectIndex().filter(({ project }) => project.id !== excludedProjectId);

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="folder-open-outline"
        title={t('projects.selection.moveEmptyTitle')}
        message={t('projects.selection.moveEmptyMessage')}
      />
    );
  }
  return (
    <View className="h-[460px] shrink gap-3 px-gutter">
      <SearchField
        value={query}
        onChangeText={setQuery}
        accessibilityLabel={t('projects.searchLabel')}
        placeholder={t('projects.searchPlaceholder')}
      />
      <VirtualList
        data={searchEntries(entries, query)}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item: { project, customer } }) => (
          <ProjectRow project={project} detail={customer?.name} onPress={() => closeSheet(() => onSelect(project))} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t('projects.noMatchesTitle')}
            message={t('projects.noMatchesMessage')}
          />
        }
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
