import { useNavigation } from '@react-navigation/native';
import { brandingSchema, LIMITS } from '@workmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import FormField from '../../../components/FormField.js';
import FormIntroduction from '../../../components/FormIntroduction.js';
import FormScreen from '../../../components/FormScreen.js';
import { EMAIL_INPUT_PROPS } from '../../../constants/inputProps.js';
import { useAppForm } from '../../../hooks/useAppForm.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToast } from '../../../hooks/useToast.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { getTextValues } from '../../../utils/formValues.js';
import { getChangedFields } from '../../../utils/getChangedFields.js';
import { getNextFieldProps } from '../../../utils/getNextFieldProps.js';
import AccentColourField from './AccentColourField.js';
import LogoField from './LogoField.js';
import SampleHeader from './SampleHeader.js';
import { useLogoDraft } from './useLogoDraft.js';

const formSchema = brandingSchema.omit({ logoKey: true });

const FIELD_NAMES = Object.keys(formSchema.shape);
// Below this window height, a pinned sample and the keyboard would leave no room for the focused field.
const MIN_PINNED_SAMPLE_WINDOW_HEIGHT = 780;

export default function BrandingForm({ isOnboarding }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { logos } = useWorkspaceServices();
  const { showToast } = useToast();
  const isSamplePinned = useLayout().height >= MIN_PINNED_SAMPLE_WINDOW_HEIGHT;
  const workspace = useRecords((state) => state.workspace);
  // Changes are measured from the record as opened, so saving keeps what a colleague changed meanwhile.
  const [initialWorkspace] = useState(workspace);
  const form = useAppForm({ schema: formSchema, defaultValues: getTextValues(initialWorkspace, FIELD_NAMES) });
  const { control, formState } = form;
  const logoDraft = useLogoDraft(form);
  const { allowLeave } = useDiscardGuard(formState.isDirty || logoDraft.change !== undefined);

  const handleSave = form.handleSubmit(async (values) => {
    await logos.saveBranding(getChangedFields(initialWorkspace, values), logoDraft.change);
    showToast({ message: t('branding.saved') });
    allowLeave();
    navigation.goBack();
  });

  const getFieldProps = (name) => ({
    control,
    name,
    label: t(`branding.fields.${name}`),
    placeholder: t('common.optional'),
  });

  const sampleHeader = <SampleHeader control={control} companyName={workspace.name} logoUri={logoDraft.uri} />;

  return (
    <FormScreen
      title={isOnboarding ? t('auth.step', { number: 2 }) : t('branding.title')}
      headerLeft={isOnboarding ? null : undefined}
      headerRight={
        isOnboarding && <Button variant="link" label={t('branding.skip')} onPress={() => navigation.goBack()} />
      }
      pinnedContent={isSamplePinned && sampleHeader}
      submitLabel={t('common.save')}
      isSubmitting={formState.isSubmitting}
      isSubmitDisabled={logoDraft.isPreparing}
      onSubmit={handleSave}
    >
      {isOnboarding && (
        <FormIntroduction title={t('branding.onboardingTitle')} message={t('branding.onboardingMessage')} />
      )}
      {!isSamplePinned && sampleHeader}
      <LogoField draft={logoDraft} />
      <AccentColourField control={control} />
      <FormField
        {...getFieldProps('address')}
        icon="location-outline"
        autoCapitalize="words"
        autoComplete="street-address"
        characterLimit={LIMITS.lineLength}
        multiline
        isCompact
      />
      <FormField
        {...getFieldProps('phone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        {...getNextFieldProps(form, 'email')}
      />
      <FormField {...getFieldProps('email')} {...EMAIL_INPUT_PROPS} {...getNextFieldProps(form, 'website')} />
      <FormField
        {...getFieldProps('website')}
        icon="globe-outline"
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...getNextFieldProps(form, 'regNumber')}
      />
      <FormField
        {...getFieldProps('regNumber')}
        icon="ribbon-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        {...getNextFieldProps(form, 'footer')}
      />
      <FormField
        {...getFieldProps('footer')}
        hint={t('branding.footerHint')}
        characterLimit={LIMITS.footerLength}
        multiline
      />
    </FormScreen>
  );
}
