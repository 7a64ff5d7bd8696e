import { buildWorkspace } from '@workmark/domain/test/factories.js';

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** The record part of the store's state, from arrays. */
export function buildRecords({
  workspace = buildWorkspace(),
  projects = [],
  customers = [],
  sites = [],
  reports = [],
} = {}) {
  return {
    workspace,
    projects: indexById(projects),
    customers: indexById(customers),
    sites: indexById(sites),
    reports: indexById(reports),
  };
}
