import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getNextFieldProps } from '../../utils/getNextFieldProps.js';
import FormField from '../FormField.js';

/** The fields of a site in `form`. `namePrefix` is the path of a nested address, such as 'address.'. */
export default function AddressFields({ form, namePrefix = '' }) {
  const { t } = useTranslation();
  const getFieldProps = (name) => ({
    control: form.control,
    name: namePrefix + name,
    label: t(`customers.site.${name}`),
    autoCapitalize: 'words',
    // Autofill would offer the user's own address, not the customer's.
    autoComplete: 'off',
    autoCorrect: false,
  });

  return (
    <>
      <FormField
        {...getFieldProps('line1')}
        {...getNextFieldProps(form, `${namePrefix}line2`)}
        icon="location-outline"
        placeholder={t('customers.site.line1Placeholder')}
      />
      <FormField
        {...getFieldProps('line2')}
        {...getNextFieldProps(form, `${namePrefix}town`)}
        placeholder={t('common.optional')}
      />
      <View className="flex-row gap-3">
        <FormField
          {...getFieldProps('town')}
          {...getNextFieldProps(form, `${namePrefix}postcode`)}
          placeholder={t('customers.site.townPlaceholder')}
          className="flex-1"
        />
        <FormField
          {...getFieldProps('postcode')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          enterKeyHint="done"
          className="w-[42%]"
        />
      </View>
    </>
  );
}
