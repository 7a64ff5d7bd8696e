import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../../hooks/useAppForm.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { isReferenceTaken } from '../../../services/store/selectors.js';
import { buildProjectMutations, getProjectFormValues, projectFormSchema, resolveReference } from './projectForm.js';

/** Edits `projectId`, or creates a project, optionally for `customerId`. `onSaved` receives the project's id. */
export function useProjectForm({ projectId, customerId, onSaved }) {
  const { t } = useTranslation();
  const { createUuid } = usePlatform().crypto;
  const { store } = useWorkspaceServices();
  const [initialProject] = useState(() => store.state.getState().projects.get(projectId));
  const [defaultValues] = useState(() =>
    getProjectFormValues(store.state.getState(), { project: initialProject, customerId }),
  );
  const form = useAppForm({ schema: projectFormSchema, defaultValues });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  async function saveProject(values) {
    const state = store.state.getState();
    const reference = resolveReference(state, {
      projectId,
      reference: values.reference,
      initialReference: defaultValues.reference,
    });
    if (isReferenceTaken(state, reference, projectId)) {
      const message = t('projects.form.duplicateReference', { reference });
      form.setError('reference', { message }, { shouldFocus: true });
      return;
    }
    const result = buildProjectMutations(state, { values: { ...values, reference }, initialProject, createUuid });
    await store.commit(result.mutations);
    allowLeave();
    onSaved(result.projectId);
  }

  return { form, submitForm: form.handleSubmit(saveProject) };
}
