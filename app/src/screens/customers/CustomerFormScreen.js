import { customerSchema, LIMITS } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import FormField from '../../components/FormField.js';
import FormScreen from '../../components/FormScreen.js';
import { EMAIL_INPUT_PROPS } from '../../constants/inputProps.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToast } from '../../hooks/useToast.js';
import { getCustomerValues } from '../../utils/formValues.js';
import { getNextFieldProps } from '../../utils/getNextFieldProps.js';
import { useRecordForm } from './useRecordForm.js';

export default function CustomerFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { showToast } = useToast();
  const customer = useRecords((state) => state.customers.get(route.params?.customerId));
  const isDeleted = Boolean(customer?.deletedAt);
  const { form, submitForm } = useRecordForm({
    recordType: 'customer',
    record: customer,
    schema: customerSchema,
    defaultValues: getCustomerValues(customer),
    onSaved: handleSaved,
  });

  function handleSaved(customerId) {
    if (customer) {
      showToast({ message: t('customers.form.saved') });
      navigation.goBack();
    } else if (isTablet) {
      navigation.popTo('Customers', { selectedId: customerId });
    } else {
      navigation.replace('CustomerDetail', { customerId });
    }
  }

  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`customers.form.${name}`),
    placeholder: t('common.optional'),
    // Autofill would offer the user's own details, not the customer's.
    autoComplete: 'off',
  });

  return (
    <FormScreen
      title={t(customer ? 'customers.form.editTitle' : 'customers.newCustomer')}
      submitLabel={t(customer ? 'common.save' : 'customers.form.create')}
      isSubmitting={form.formState.isSubmitting}
      isSubmitDisabled={isDeleted}
      onSubmit={submitForm}
    >
      {isDeleted && <Banner tone="danger" icon="trash-outline" title={t('customers.detail.deletedTitle')} />}
      <FormField
        {...getFieldProps('name')}
        {...getNextFieldProps(form, 'contactName')}
        icon="people-outline"
        placeholder={t('customers.form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!customer}
      />
      <FormField
        {...getFieldProps('contactName')}
        {...getNextFieldProps(form, 'phone')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        {...getFieldProps('phone')}
        {...getNextFieldProps(form, 'email')}
        icon="call-outline"
        inputMode="tel"
      />
      <FormField {...EMAIL_INPUT_PROPS} {...getFieldProps('email')} {...getNextFieldProps(form, 'notes')} />
      <FormField
        {...getFieldProps('notes')}
        hint={t('common.notesHint')}
        characterLimit={LIMITS.longTextLength}
        multiline
      />
    </FormScreen>
  );
}
