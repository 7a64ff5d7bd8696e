import { debuglog } from 'node:util';
import pg from 'pg';
import { ApiError } from '../errors.js';
import { createRepositories } from '../repositories/createRepositories.js';

const CONNECTION_TIMEOUT_MS = 20_000;
// Releases the workspace lock of a replica that became unreachable inside a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
// SQLSTATE classes: connection exception, insufficient resources, object not in prerequisite state, operator intervention.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|55|57)/;

const logDebug = debuglog('workmark');

const types = new pg.TypeOverrides();
const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Returns the repositories, and `runTransaction(callback)`, which passes the same set bound to one transaction. */
export function createPostgresDatabase({ url, poolSize }) {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // An `error` event without a listener ends the process. The affected query rejects, and the pool reconnects.
  const handleConnectionError = (error) => logDebug('database connection lost: %s', error.message);
  pool.on('error', handleConnectionError);
  pool.on('connect', (client) => client.on('error', handleConnectionError));

  async function runTransaction(callback) {
    const client = await pool.connect().catch(rethrowDatabaseError);
    const query = createQueryFunction(client);
    try {
      await query('BEGIN');
      const result = await callback(createRepositories(query));
      await query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Releasing with an error discards the connection.
      await client.query('ROLLBACK').then(() => client.release(), client.release);
      throw error;
    }
  }

  return { ...createRepositories(createQueryFunction(pool)), runTransaction, close: () => pool.end() };
}

function createQueryFunction(poolOrClient) {
  return async (statement, values) => {
    const { rows } = await poolOrClient.query(statement, values).catch(rethrowDatabaseError);
    return rows;
  };
}

function rethrowDatabaseError(error) {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_STATE_PATTERN.test(error.code)) throw error;
  throw new ApiError('database_unavailable', 'the database is unavailable', { cause: error });
}
