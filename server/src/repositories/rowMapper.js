const JSON_FIELDS = new Set(['fieldUpdatedAt', 'markup', 'snapshot']);

/** Converts between the camelCase `fields` of an object and the snake_case columns of a row. */
export function createRowMapper(fields) {
  const mappings = fields.map((field) => ({
    field,
    column: field.replace(/[A-Z]/g, '_$&').toLowerCase(),
    isJson: JSON_FIELDS.has(field),
    isTimestamp: field.endsWith('At') && !JSON_FIELDS.has(field),
  }));

  function toRow(object) {
    const row = {};
    for (const { field, column, isJson } of mappings) {
      const value = object[field] ?? null;
      // pg would send a JavaScript array as a PostgreSQL array.
      row[column] = isJson && value !== null ? JSON.stringify(value) : value;
    }
    return row;
  }

  function fromRow(row) {
    const object = {};
    for (const { field, column, isTimestamp } of mappings) {
      const value = row[column];
      if (value === undefined) continue;
      // to_json() formats a timestamp in the session's time zone.
      object[field] = isTimestamp && value !== null ? new Date(value).toISOString() : value;
    }
    return object;
  }

  return { columns: mappings.map(({ column }) => column), toRow, fromRow };
}
