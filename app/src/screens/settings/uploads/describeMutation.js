import { i18n, t } from '../../../i18n/i18n.js';
import { findPhoto } from '../../../services/store/selectors.js';

// Their values are ids, times or shapes, so only their presence means something to the user.
const YES_OR_NO_FIELDS = ['includeInReport', 'archivedAt', 'logoKey', 'markup', 'beforePhotoId'];

function formatFieldValue(name, value) {
  if (YES_OR_NO_FIELDS.includes(name)) return t(value ? 'uploads.rejected.yes' : 'uploads.rejected.no');
  if (name === 'stage') return t(`common.stages.${value}`);
  return value ?? t('uploads.rejected.blank');
}

function getRecordName(record) {
  return record?.title ?? record?.name ?? record?.line1;
}

function findNamedRecord(state, { type, recordId, fields }) {
  if (type === 'workspace.update') return state.workspace;
  const projectId = findPhoto(state, recordId)?.annotation.projectId ?? fields.capture?.projectId ?? recordId;
  return state.projects.get(projectId) ?? state.customers.get(recordId) ?? state.sites.get(recordId);
}

/** Words a mutation for the user: `{ change, subject, values: [{ label, text }] }`. `subject` may be undefined. */
export function describeMutation(state, mutation) {
  const fields = mutation.fields.annotation ?? mutation.fields;
  const values = Object.entries(fields)
    .filter(([name]) => i18n.exists(`uploads.fields.${name}`))
    .filter(([, value]) => value !== null || mutation.type.endsWith('.update'))
    .map(([name, value]) => ({ label: t(`uploads.fields.${name}`), text: formatFieldValue(name, value) }));
  const subject = getRecordName(fields) ?? getRecordName(findNamedRecord(state, mutation));
  return { change: t(`uploads.changes.${mutation.type}`), subject, values };
}
