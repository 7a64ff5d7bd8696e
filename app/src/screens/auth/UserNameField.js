import { useTranslation } from 'react-i18next';
import FormField from '../../components/FormField.js';

export default function UserNameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.setup.userName')}
      hint={t('auth.setup.userNameHint')}
      icon="person-outline"
      placeholder={t('auth.setup.userNamePlaceholder')}
      autoCapitalize="words"
      autoComplete="name"
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
