// The operations that all synced record types share. Identifiers in the SQL come from RECORD_TABLES only.
import { formatListColumns, RECORD_TABLES } from './recordTables.js';

// The constant comparison matches the predicate of the revision indexes.
const AFTER_REVISION_SQL = 'revision > 0 AND revision > $2';

// One statement reads every table from one snapshot, so a concurrent commit cannot leave a gap in a page.
// The subquery hides the limit from the planner, which otherwise sorts all rows of a workspace that it underestimates.
const CHANGES_SQL = Object.entries(RECORD_TABLES)
  .map(
    ([type, { name, workspaceColumn }]) => `
      SELECT '${type}' AS type, revision, to_json(page) AS row FROM (
        SELECT revision, ${formatListColumns(type)} FROM ${name}
        WHERE ${workspaceColumn} = $1 AND ${AFTER_REVISION_SQL} ORDER BY revision LIMIT (SELECT $3::bigint)
      ) page`,
  )
  .join(' UNION ALL ');

const CHANGE_COUNT_SQL = Object.values(RECORD_TABLES)
  .map(
    ({ name, workspaceColumn }) =>
      `(SELECT count(*) FROM ${name} WHERE ${workspaceColumn} = $1 AND ${AFTER_REVISION_SQL})`,
  )
  .join(' + ');

export function createRecordRepository(query) {
  return {
    async findRecord(workspaceId, type, id) {
      const { name, workspaceColumn, fromRow } = RECORD_TABLES[type];
      const [row] = await query(`SELECT * FROM ${name} WHERE ${workspaceColumn} = $1 AND id = $2`, [workspaceId, id]);
      return row ? fromRow(row) : null;
    },

    /** Inserts or replaces the record. */
    async saveChange(workspaceId, { type, record, revision }) {
      const { name, workspaceColumn, toRow } = RECORD_TABLES[type];
      const row = { ...toRow(record), [workspaceColumn]: workspaceId, revision };
      await query({ name: `save_${type}`, text: buildUpsertSql(name, Object.keys(row)) }, Object.values(row));
    },

    /** Returns `[{ type, record, revision }]` in revision order. Reports have no `snapshot`. */
    async listChanges(workspaceId, { afterRevision, limit }) {
      const rows = await query(`${CHANGES_SQL} ORDER BY revision LIMIT $3`, [workspaceId, afterRevision, limit]);
      return rows.map(({ type, row, revision }) => ({ type, record: RECORD_TABLES[type].fromRow(row), revision }));
    },

    async countChanges(workspaceId, { afterRevision }) {
      const [{ count }] = await query(`SELECT ${CHANGE_COUNT_SQL} AS count`, [workspaceId, afterRevision]);
      return count;
    },
  };
}

function buildUpsertSql(tableName, columns) {
  const placeholders = columns.map((column, index) => `$${index + 1}`);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return `
    INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})
    ON CONFLICT ON CONSTRAINT ${tableName}_pkey DO UPDATE SET ${assignments.join(', ')}`;
}
