import { LIMITS } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import FormField from '../../components/FormField.js';
import FormScreen from '../../components/FormScreen.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToast } from '../../hooks/useToast.js';
import { getNextFieldProps } from '../../utils/getNextFieldProps.js';
import CustomerField from './form/CustomerField.js';
import SiteField from './form/SiteField.js';
import { useProjectForm } from './form/useProjectForm.js';

export default function ProjectFormScreen({ navigation, route }) {
  const { projectId, customerId } = route.params ?? {};
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { showToast } = useToast();
  const isDeleted = useRecords((state) => Boolean(state.projects.get(projectId)?.deletedAt));
  const { form, submitForm } = useProjectForm({ projectId, customerId, onSaved: handleSaved });
  const { control } = form;

  function handleSaved(savedId) {
    if (projectId) {
      showToast({ message: t('projects.form.saved') });
      navigation.goBack();
    } else if (isTablet && !customerId) {
      navigation.popTo('Projects', { selectedId: savedId });
    } else {
      navigation.replace('ProjectDetail', { projectId: savedId });
    }
  }

  return (
    <FormScreen
      title={t(projectId ? 'projects.form.editTitle' : 'projects.newProject')}
      submitLabel={t(projectId ? 'common.save' : 'projects.form.create')}
      isSubmitting={form.formState.isSubmitting}
      isSubmitDisabled={isDeleted}
      onSubmit={submitForm}
    >
      {isDeleted && <Banner tone="danger" icon="trash-outline" title={t('projects.detail.deletedTitle')} />}
      <FormField
        control={control}
        name="title"
        label={t('projects.form.title')}
        placeholder={t('projects.form.titlePlaceholder')}
        characterLimit={LIMITS.titleLength}
        autoFocus={!projectId}
        {...getNextFieldProps(form, 'customerName')}
      />
      <CustomerField form={form} />
      <SiteField form={form} />
      <FormField
        control={control}
        name="reference"
        label={t('projects.form.reference')}
        hint={t('projects.form.referenceHint')}
        icon="pricetag-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        {...getNextFieldProps(form, 'jobDetails')}
      />
      <FormField
        control={control}
        name="jobDetails"
        label={t('projects.form.jobDetails')}
        placeholder={t('common.optional')}
        hint={t('projects.form.jobDetailsHint')}
        characterLimit={LIMITS.longTextLength}
        multiline
      />
      <FormField
        control={control}
        name="notes"
        label={t('projects.form.notes')}
        placeholder={t('common.optional')}
        hint={t('common.notesHint')}
        characterLimit={LIMITS.longTextLength}
        multiline
      />
    </FormScreen>
  );
}
