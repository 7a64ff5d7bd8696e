import { summarisePendingWork } from '../../../services/store/selectors.js';

/** The pending work of every workspace that the session has open on this device. */
export function sumPendingWork(session) {
  const totals = { photoCount: 0, fileCount: 0, changeCount: 0, rejectedCount: 0 };
  for (const { store } of session.listWorkspaceServices()) {
    const pendingWork = summarisePendingWork(store.state.getState());
    for (const name of Object.keys(totals)) totals[name] += pendingWork[name];
  }
  return totals;
}
