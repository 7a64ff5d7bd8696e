/** Returns the entries of `values` that differ from `record`. Compares primitives; null equals undefined. */
export function getChangedFields(record, values) {
  const changedEntries = Object.entries(values).filter(([name, value]) => (value ?? null) !== (record[name] ?? null));
  return Object.fromEntries(changedEntries);
}
