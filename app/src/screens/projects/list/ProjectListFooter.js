import { PROJECT_STATUSES } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import EmptyState from '../../../components/EmptyState.js';
import ListRow from '../../../components/ListRow.js';

const STATUS_ICONS = { in_progress: 'hammer-outline', reported: 'document-text-outline', archived: 'archive-outline' };

/** Explains an empty list, and links to the other filters that have matches for a search. */
export default function ProjectListFooter({ matchesByStatus, selectedStatus, isSearching, onSelectStatus }) {
  const { t } = useTranslation();
  const hasMatches = matchesByStatus[selectedStatus].length > 0;
  const otherStatuses = PROJECT_STATUSES.filter(
    (status) => status !== selectedStatus && matchesByStatus[status].length > 0,
  );

  if (!isSearching && hasMatches) return null;
  if (!isSearching) {
    return (
      <EmptyState
        icon={STATUS_ICONS[selectedStatus]}
        title={t(`projects.emptyFilter.${selectedStatus}.title`)}
        message={t(`projects.emptyFilter.${selectedStatus}.message`)}
        className="mt-6"
      />
    );
  }
  if (!hasMatches && otherStatuses.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('projects.noMatchesTitle')}
        message={t('projects.noMatchesMessage')}
      />
    );
  }
  return (
    <View className="gap-2 pt-1.5">
      {!hasMatches && (
        <AppText variant="small" tone="secondary" className="py-2">
          {t('projects.noMatchesInFilter', { filter: t(`common.statuses.${selectedStatus}`) })}
        </AppText>
      )}
      {otherStatuses.map((status) => (
        <ListRow
          key={status}
          icon={STATUS_ICONS[status]}
          title={t('projects.otherMatches', {
            count: matchesByStatus[status].length,
            filter: t(`common.statuses.${status}`),
          })}
          onPress={() => onSelectStatus(status)}
        />
      ))}
    </View>
  );
}
