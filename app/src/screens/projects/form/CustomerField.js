import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Avatar from '../../../components/Avatar.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import FormField from '../../../components/FormField.js';
import ListRow from '../../../components/ListRow.js';
import SectionLabel from '../../../components/SectionLabel.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useSearchIndex } from '../../../hooks/useSearchIndex.js';
import { joinDetails } from '../../../utils/format.js';
import { getNextFieldProps } from '../../../utils/getNextFieldProps.js';
import { buildCustomerIndex } from '../../../utils/searchIndexes.js';
import { findCustomerByName, getDefaultSiteId, listCustomerSuggestions } from './projectForm.js';

function CustomerSuggestion({ customer, projectCount, onPress }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('projects.form.chooseCustomer', { name: customer.name })}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3 py-1.5 active:opacity-60"
    >
      <Avatar name={customer.name} />
      <View className="flex-1">
        <AppText variant="rowTitle" numberOfLines={1}>
          {customer.name}
        </AppText>
        <AppText variant="meta" tone="secondary" numberOfLines={1}>
          {joinDetails([t('customers.projectCount', { count: projectCount }), customer.phone])}
        </AppText>
      </View>
    </Pressable>
  );
}

/** The chosen customer, or a name field that suggests existing customers and otherwise names a new one. */
export default function CustomerField({ form }) {
  const { t } = useTranslation();
  const [customerId, customerName] = useWatch({ control: form.control, name: ['customerId', 'customerName'] });
  const customers = useRecords((state) => state.customers);
  const sites = useRecords((state) => state.sites);
  const customerIndex = useSearchIndex(buildCustomerIndex);
  const selectedCustomer = customers.get(customerId);

  function selectCustomer(customer) {
    form.setValue('customerId', customer?.id ?? null, { shouldDirty: true });
    form.setValue('customerName', customer?.name ?? '', { shouldDirty: true });
    form.setValue('siteId', getDefaultSiteId(sites, customer?.id, form.getValues('address')), { shouldDirty: true });
    form.clearErrors('customerName');
  }

  if (selectedCustomer) {
    return (
      <View>
        <SectionLabel className="mb-1.5">{t('projects.form.customer')}</SectionLabel>
        <ListRow
          left={<Avatar name={selectedCustomer.name} />}
          title={selectedCustomer.name}
          subtitle={selectedCustomer.contactName ?? selectedCustomer.phone}
          right={
            <Button
              variant="link"
              label={t('common.change')}
              accessibilityLabel={t('projects.form.changeCustomer')}
              onPress={() => selectCustomer(null)}
            />
          }
        />
      </View>
    );
  }

  const suggestions = listCustomerSuggestions(customerIndex, customerName);
  const isNewCustomer = customerName.trim() !== '' && !findCustomerByName(customers, customerName);
  const hintKey = suggestions.length > 0 ? 'projects.form.chooseCustomerHint' : 'projects.form.newCustomerHint';
  return (
    <View className="gap-2">
      <FormField
        control={form.control}
        name="customerName"
        label={t('projects.form.customer')}
        placeholder={t('projects.form.customerPlaceholder')}
        hint={isNewCustomer ? t(hintKey) : undefined}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...getNextFieldProps(form, 'address.line1')}
      />
      {suggestions.length > 0 && (
        <Card className="py-1.5">
          {suggestions.map(({ customer, projectCount }) => (
            <CustomerSuggestion
              key={customer.id}
              customer={customer}
              projectCount={projectCount}
              onPress={() => selectCustomer(customer)}
            />
          ))}
        </Card>
      )}
    </View>
  );
}
