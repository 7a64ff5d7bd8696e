// Searchable lists of projects and customers. An index is built when the records change, never per keystroke.
import { PROJECT_STATUSES } from '@workmark/domain';
import { createSearchKey, searchEntries } from './search.js';

/** Returns the undeleted records of a store Map. */
export function listActiveRecords(recordsById) {
  return [...recordsById.values()].filter((record) => !record.deletedAt);
}

/** Returns a customer's undeleted sites or projects, newest first. */
export function listCustomerRecords(recordsById, customerId) {
  return sortNewestFirst(listActiveRecords(recordsById).filter((record) => record.customerId === customerId));
}

/** Returns `[{ project, customer, site, searchKey }]`, newest first. A parent that has not synced is undefined. */
export function buildProjectIndex({ projects, customers, sites }) {
  return sortNewestFirst(listActiveRecords(projects)).map((project) => {
    const customer = customers.get(project.customerId);
    const site = sites.get(project.siteId);
    const searchKey = createSearchKey([
      project.title,
      project.reference,
      project.previousReference,
      customer?.name,
      ...(site ? listAddressTexts(site) : []),
    ]);
    return { project, customer, site, searchKey };
  });
}

/** Returns the entries of `projectIndex` by their latest photo, or their creation if that is later; most recent first. */
export function sortByRecentWork(projectIndex, summaries) {
  const datedEntries = projectIndex.map((entry) => {
    const { id, createdAt } = entry.project;
    const capturedAt = summaries.get(id)?.cover?.capturedAt ?? createdAt;
    return { entry, workedAt: capturedAt > createdAt ? capturedAt : createdAt };
  });
  datedEntries.sort((item, otherItem) => compareText(otherItem.workedAt, item.workedAt));
  return datedEntries.map(({ entry }) => entry);
}

/** Returns the entries of `projectIndex` that match `query`, as one array per project status. */
export function searchProjectsByStatus(projectIndex, query) {
  const matchesByStatus = Object.fromEntries(PROJECT_STATUSES.map((status) => [status, []]));
  for (const entry of searchEntries(projectIndex, query)) matchesByStatus[entry.project.status].push(entry);
  return matchesByStatus;
}

/** Returns `[{ customer, projectCount, searchKey }]` in alphabetical order. */
export function buildCustomerIndex({ projects, customers, sites }) {
  const sitesByCustomer = groupByCustomer(sites);
  const projectsByCustomer = groupByCustomer(projects);
  const entries = listActiveRecords(customers).map((customer) => {
    const searchKey = createSearchKey([
      customer.name,
      customer.contactName,
      customer.email,
      removeSpaces(customer.phone),
      ...(sitesByCustomer.get(customer.id) ?? []).flatMap(listAddressTexts),
    ]);
    return { customer, projectCount: projectsByCustomer.get(customer.id)?.length ?? 0, searchKey };
  });
  // A search key starts with the folded name, so its order is the order of names.
  return entries.sort((entry, otherEntry) => compareText(entry.searchKey, otherEntry.searchKey));
}

// A query is split at its spaces, so "HG1 2AB" and "HG12AB" both match the unspaced postcode.
function listAddressTexts({ line1, line2, town, postcode }) {
  return [line1, line2, town, removeSpaces(postcode)];
}

function removeSpaces(text) {
  return text?.replace(/ /g, '');
}

function groupByCustomer(recordsById) {
  const recordsByCustomer = new Map();
  for (const record of listActiveRecords(recordsById)) {
    if (!recordsByCustomer.has(record.customerId)) recordsByCustomer.set(record.customerId, []);
    recordsByCustomer.get(record.customerId).push(record);
  }
  return recordsByCustomer;
}

function sortNewestFirst(records) {
  return records.sort((record, otherRecord) => compareText(otherRecord.createdAt, record.createdAt));
}

function compareText(text, otherText) {
  if (text === otherText) return 0;
  return text < otherText ? -1 : 1;
}
