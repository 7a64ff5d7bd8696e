/**
 * Last-writer-wins merge, field by field. A tie goes to `edit`, the later arrival.
 *
 * @param record An editable record with `updatedAt` and `fieldUpdatedAt`.
 * @param {{ fields: object, updatedAt: string }} edit
 */
export function mergeFields(record, edit) {
  const merged = { ...record, fieldUpdatedAt: { ...record.fieldUpdatedAt } };
  for (const [field, value] of Object.entries(edit.fields)) {
    if (value === undefined || isLater(record.fieldUpdatedAt[field], edit.updatedAt)) continue;
    merged[field] = value;
    merged.fieldUpdatedAt[field] = edit.updatedAt;
  }
  if (!isLater(record.updatedAt, edit.updatedAt)) merged.updatedAt = edit.updatedAt;
  return merged;
}

/** Builds an editable record from its default values and the edit that creates it. */
export function createEditableRecord(defaults, edit) {
  return mergeFields({ ...defaults, updatedAt: edit.updatedAt, fieldUpdatedAt: {} }, edit);
}

function isLater(timestamp, otherTimestamp) {
  return timestamp !== undefined && Date.parse(timestamp) > Date.parse(otherTimestamp);
}
