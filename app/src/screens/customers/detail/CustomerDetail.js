import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BottomBar from '../../../components/BottomBar.js';
import Button from '../../../components/Button.js';
import DeletedRecordState from '../../../components/records/DeletedRecordState.js';
import ScreenHeader from '../../../components/ScreenHeader.js';
import { useRecords } from '../../../hooks/useRecords.js';
import ContactCard from './ContactCard.js';
import CustomerHistory from './CustomerHistory.js';
import CustomerMenu from './CustomerMenu.js';

/** The content of Customer Detail, as a screen or, with `isPane`, beside the list. `onClose` leaves a deleted one. */
export default function CustomerDetail({ customerId, isPane = false, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customer = useRecords((state) => state.customers.get(customerId));
  const headerLeft = isPane ? null : undefined;

  if (!customer || customer.deletedAt) {
    return (
      <>
        <ScreenHeader left={headerLeft} />
        <DeletedRecordState title={t('customers.detail.deletedTitle')} onClose={onClose} />
      </>
    );
  }
  return (
    <>
      <ScreenHeader
        title={t('customers.detail.title')}
        left={headerLeft}
        right={<CustomerMenu customer={customer} onDeleted={onClose} />}
      />
      <CustomerHistory customerId={customerId} header={<ContactCard customer={customer} />} />
      <BottomBar>
        <Button
          label={t('customers.detail.newProject')}
          onPress={() => navigation.navigate('ProjectForm', { customerId })}
          className="flex-1"
        />
      </BottomBar>
    </>
  );
}
