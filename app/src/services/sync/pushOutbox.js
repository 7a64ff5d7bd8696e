import { getJsonByteCount, LIMITS } from '@workmark/domain';
import { AppError } from '../errors.js';

// Well below the server's limit, so that a push completes on a weak signal.
const BATCH_BYTE_BUDGET = 256 * 1024;

export async function pushOutbox({ api, store }) {
  for (let mutations = selectBatch(store); mutations.length > 0; mutations = selectBatch(store)) {
    const response = await api.request('POST', '/sync', { body: { mutations } });
    if (response?.results?.length !== mutations.length) {
      throw new AppError('invalid_response', `POST /sync did not return ${mutations.length} results`);
    }
    await store.storePushResults(response.results);
  }
}

function selectBatch(store) {
  const pendingEntries = store.state.getState().outbox.filter(({ status }) => status === 'pending');
  const mutations = [];
  let byteCount = 0;
  for (const { mutation } of pendingEntries.slice(0, LIMITS.pushMutationCount)) {
    byteCount += getJsonByteCount(mutation);
    if (mutations.length > 0 && byteCount > BATCH_BYTE_BUDGET) break;
    mutations.push(mutation);
  }
  return mutations;
}
