import { applyMutation, LIMITS, MutationRejectedError, parseMutation, REJECTION_CODES } from '@workmark/domain';
import { getTimestamp } from '../clock.js';
import { ApiError, createNotFoundError } from '../errors.js';
import { decodeCursor, encodeCursor } from './cursor.js';
import { writeAsMember } from './lockWorkspace.js';

const MAX_REJECTION_MESSAGE_LENGTH = 500;

export function createSyncService({ database, clock }) {
  /** Applies `inputs` in order, in one transaction, and returns one result for each. */
  async function pushMutations(membership, inputs) {
    if (inputs.length > LIMITS.pushMutationCount) {
      throw new ApiError('too_large', `mutations has ${inputs.length} items, the limit is ${LIMITS.pushMutationCount}`);
    }
    const { workspaceId } = membership;
    // Validation needs no data, so it runs before the workspace is locked.
    const parsedInputs = inputs.map(parseInput);
    const mutationIds = parsedInputs.flatMap(({ mutation }) => mutation?.id ?? []);

    return writeAsMember(database, membership, async ({ transaction, actor, records, runBatch }) => {
      const context = { records, workspaceId, actor, receivedAt: getTimestamp(clock) };
      const repeatedMutations = await transaction.appliedMutations.listMutations(workspaceId, mutationIds);
      const revisionsById = new Map(repeatedMutations.map(({ id, revision }) => [id, revision]));

      // applyMutation writes nothing, so a rejection needs no savepoint.
      async function applyOnce(mutation, saveChanges) {
        try {
          const revision =
            revisionsById.get(mutation.id) ?? (await saveChanges(await applyMutation(mutation, context)));
          revisionsById.set(mutation.id, revision);
          return { status: 'applied', revision };
        } catch (error) {
          return toRejection(error);
        }
      }

      const results = [];
      await runBatch(async (saveChanges) => {
        for (const { id, mutation, rejection } of parsedInputs) {
          results.push({ id, ...(rejection ?? (await applyOnce(mutation, saveChanges))) });
        }
      });
      const appliedMutations = [...revisionsById].map(([id, revision]) => ({ id, revision }));
      await transaction.appliedMutations.insertMutations(workspaceId, appliedMutations);
      return results;
    });
  }

  /** Returns the next page of changed records. `since` is an earlier page's cursor, or empty for the first page. */
  async function pullChanges({ workspaceId }, since) {
    const cursor = since ? decodeCursor(since) : null;
    const databaseEpoch = await database.epoch.getEpoch();
    const latestRevision = await database.workspaces.findLatestRevision(workspaceId);
    if (latestRevision === null) throw createNotFoundError('workspace', workspaceId);

    // A cursor from before a restore counts revisions that this database does not have.
    const isCursorCurrent = cursor?.databaseEpoch === databaseEpoch && cursor.revision <= latestRevision;
    const afterRevision = isCursorCurrent ? cursor.revision : 0;
    const { changes, hasMore } =
      afterRevision === latestRevision ? { changes: [], hasMore: false } : await readPage(workspaceId, afterRevision);

    // The last page can end above latestRevision, after a concurrent write, or below it, after an unused revision.
    const lastRecordRevision = changes.at(-1)?.revision ?? 0;
    const revision = hasMore ? lastRecordRevision : Math.max(lastRecordRevision, latestRevision);
    // Counting on every page would make a first sync quadratic.
    const remainingCount =
      hasMore && afterRevision === 0
        ? await database.records.countChanges(workspaceId, { afterRevision: revision })
        : null;

    return {
      changes: changes.map(({ type, record }) => ({ type, record })),
      cursor: encodeCursor({ databaseEpoch, revision }),
      hasMore,
      remainingCount,
      databaseEpoch,
      revision,
      serverTime: getTimestamp(clock),
    };
  }

  async function readPage(workspaceId, afterRevision) {
    const pageSize = LIMITS.pullRecordCount;
    const changes = await database.records.listChanges(workspaceId, { afterRevision, limit: pageSize + 1 });
    return { changes: changes.slice(0, pageSize), hasMore: changes.length > pageSize };
  }

  return { pushMutations, pullChanges };
}

function parseInput(input) {
  const id = typeof input?.id === 'string' ? input.id : null;
  try {
    return { id, mutation: parseMutation(input) };
  } catch (error) {
    // Measuring a deeply nested snapshot overflows the call stack.
    const isTooDeep = error instanceof RangeError;
    const cause = isTooDeep ? new MutationRejectedError(REJECTION_CODES.invalidMutation, 'fields is too deep') : error;
    return { id, rejection: toRejection(cause) };
  }
}

function toRejection(error) {
  if (!(error instanceof MutationRejectedError)) throw error;
  return { status: 'rejected', code: error.code, message: error.message.slice(0, MAX_REJECTION_MESSAGE_LENGTH) };
}
