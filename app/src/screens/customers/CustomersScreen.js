import { useTranslation } from 'react-i18next';
import FloatingButton from '../../components/FloatingButton.js';
import LargeHeader from '../../components/LargeHeader.js';
import NavigationPill from '../../components/NavigationPill.js';
import EmptyList from '../../components/records/EmptyList.js';
import EmptyPane from '../../components/records/EmptyPane.js';
import Screen from '../../components/Screen.js';
import SplitView from '../../components/SplitView.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSearchIndex } from '../../hooks/useSearchIndex.js';
import { useSplitSelection } from '../../hooks/useSplitSelection.js';
import { buildCustomerIndex } from '../../utils/searchIndexes.js';
import CustomerList from './CustomerList.js';
import CustomerDetail from './detail/CustomerDetail.js';

export default function CustomersScreen({ navigation }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const workspaceName = useRecords((state) => state.workspace.name);
  const hasCompletedFirstSync = useRecords((state) => state.hasCompletedFirstSync);
  const customerIndex = useSearchIndex(buildCustomerIndex);
  const { selectedId, selectRecord } = useSplitSelection(hasCompletedFirstSync ? customerIndex[0]?.customer.id : null);

  const openForm = () => navigation.navigate('CustomerForm');
  const openCustomer = (customerId) =>
    isTablet ? selectRecord(customerId) : navigation.navigate('CustomerDetail', { customerId });

  const list = (
    <>
      <LargeHeader title={t('customers.title')} overline={workspaceName} />
      {hasCompletedFirstSync && customerIndex.length === 0 ? (
        <EmptyList
          icon="people-outline"
          title={t('customers.emptyTitle')}
          message={t('customers.emptyMessage')}
          action={{ label: t('customers.newCustomer'), icon: 'add', onPress: openForm }}
        />
      ) : (
        <CustomerList customerIndex={customerIndex} selectedId={selectedId} onOpenCustomer={openCustomer} />
      )}
      <FloatingButton label={t('customers.newCustomer')} onPress={openForm} />
      <NavigationPill />
    </>
  );
  const detail = selectedId ? (
    <CustomerDetail key={selectedId} customerId={selectedId} isPane onClose={() => selectRecord(null)} />
  ) : (
    <EmptyPane icon="person-outline" message={t('customers.emptyPane')} />
  );

  return (
    <Screen>
      <SplitView list={list} detail={detail} />
    </Screen>
  );
}
