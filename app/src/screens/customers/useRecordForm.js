import { useState } from 'react';
import { useAppForm } from '../../hooks/useAppForm.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useWorkspaceServices } from '../../hooks/useWorkspaceServices.js';
import { getChangedFields } from '../../utils/getChangedFields.js';

/**
 * A form that updates `record`, or creates one when it is undefined. `onSaved` receives the record's id.
 *
 * @param {'customer' | 'site'} options.recordType
 * @param {object} [options.parentFields] Fields of a new record that the form does not show.
 */
export function useRecordForm({ recordType, record, parentFields, schema, defaultValues, onSaved }) {
  const { crypto } = usePlatform();
  const { store } = useWorkspaceServices();
  const form = useAppForm({ schema, defaultValues });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  // Changes are relative to the record as the form opened, so a colleague's concurrent edit is not reverted.
  const [initialRecord] = useState(record);

  async function saveRecord(values) {
    const mutation = initialRecord
      ? { type: `${recordType}.update`, recordId: initialRecord.id, fields: getChangedFields(initialRecord, values) }
      : { type: `${recordType}.create`, recordId: crypto.createUuid(), fields: { ...values, ...parentFields } };
    if (Object.keys(mutation.fields).length > 0) await store.commit([mutation]);
    allowLeave();
    onSaved(mutation.recordId);
  }

  return { form, submitForm: form.handleSubmit(saveRecord), allowLeave };
}
