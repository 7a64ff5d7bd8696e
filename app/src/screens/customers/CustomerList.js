import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar.js';
import EmptyState from '../../components/EmptyState.js';
import ListRow from '../../components/ListRow.js';
import FirstSyncStatus from '../../components/records/FirstSyncStatus.js';
import RecordList from '../../components/records/RecordList.js';
import SearchField from '../../components/SearchField.js';
import { useRecords } from '../../hooks/useRecords.js';
import { joinDetails } from '../../utils/format.js';
import { searchEntries } from '../../utils/search.js';

export default function CustomerList({ customerIndex, selectedId, onOpenCustomer }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const hasCompletedFirstSync = useRecords((state) => state.hasCompletedFirstSync);
  const matches = useMemo(() => searchEntries(customerIndex, query), [customerIndex, query]);
  const hasCustomers = customerIndex.length > 0;

  const renderItem = ({ item: { customer, projectCount } }) => (
    <ListRow
      left={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={joinDetails([
        t('customers.projectCount', { count: projectCount }),
        customer.contactName ?? customer.phone,
      ])}
      aria-selected={customer.id === selectedId}
      isSelected={customer.id === selectedId}
      onPress={() => onOpenCustomer(customer.id)}
      className="my-1"
    />
  );

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        accessibilityLabel={t('customers.searchLabel')}
        placeholder={t('customers.searchPlaceholder')}
        className="mx-gutter mb-2"
      />
      <RecordList
        data={matches}
        filterKey={query}
        renderItem={renderItem}
        keyExtractor={({ customer }) => customer.id}
        ListHeaderComponent={hasCompletedFirstSync ? null : <FirstSyncStatus isListEmpty={!hasCustomers} />}
        ListEmptyComponent={
          hasCustomers ? (
            <EmptyState
              icon="search-outline"
              tone="neutral"
              title={t('customers.noMatchesTitle')}
              message={t('customers.noMatchesMessage')}
            />
          ) : null
        }
      />
    </>
  );
}
