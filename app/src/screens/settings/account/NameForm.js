import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FormField from '../../../components/FormField.js';
import FormIntroduction from '../../../components/FormIntroduction.js';
import FormScreen from '../../../components/FormScreen.js';
import { useAppForm } from '../../../hooks/useAppForm.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useToast } from '../../../hooks/useToast.js';

/** A screen that edits the single field `name` of `schema`. `introduction` holds FormIntroduction's props. */
export default function NameForm({ title, introduction, savedMessage, schema, currentName, onSave, ...fieldProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { control, formState, handleSubmit } = useAppForm({ schema, defaultValues: { name: currentName ?? '' } });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(async ({ name }) => {
    if (name !== currentName) await onSave({ name });
    showToast({ message: savedMessage });
    allowLeave();
    navigation.goBack();
  });

  return (
    <FormScreen
      title={title}
      submitLabel={t('common.save')}
      isSubmitting={formState.isSubmitting}
      onSubmit={handleSave}
    >
      <FormIntroduction {...introduction} />
      <FormField
        control={control}
        name="name"
        label={title}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={handleSave}
        className="mt-1"
        {...fieldProps}
      />
    </FormScreen>
  );
}
