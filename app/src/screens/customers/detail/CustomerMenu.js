import { useNavigation } from '@react-navigation/native';
import { canDeleteRecords } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import ActionMenu from '../../../components/ActionMenu.js';
import { useActor } from '../../../hooks/useActor.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { listCustomerRecords } from '../../../utils/searchIndexes.js';
import { useRecordDeletion } from '../useRecordDeletion.js';

export default function CustomerMenu({ customer: { id: customerId, name }, onDeleted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useActor();
  const projectCount = useRecords((state) => listCustomerRecords(state.projects, customerId).length);
  const requestDeletion = useRecordDeletion({
    recordType: 'customer',
    recordId: customerId,
    name,
    projectCount,
    onDeleted,
  });

  const actions = [
    {
      icon: 'create-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('CustomerForm', { customerId }),
    },
    canDeleteRecords(actor) && {
      icon: 'trash-outline',
      label: t('customers.menu.delete'),
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];
  return <ActionMenu label={t('customers.menu.open')} title={name} actions={actions} />;
}
