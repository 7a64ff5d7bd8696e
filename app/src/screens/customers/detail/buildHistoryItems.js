import { listCustomerRecords } from '../../../utils/searchIndexes.js';

/**
 * Flattens a customer's sites, projects and reports into list items, newest first within each section.
 * An item's `type` is 'heading', 'empty', or the `section` of its `record`: 'site', 'project' or 'report'.
 */
export function buildHistoryItems({ sites, projects, reports }, customerId) {
  const customerReports = [...reports.values()]
    .filter((report) => projects.get(report.projectId)?.customerId === customerId)
    .sort((report, otherReport) => Date.parse(otherReport.generatedAt) - Date.parse(report.generatedAt));
  return [
    ...buildSection('site', listCustomerRecords(sites, customerId)),
    ...buildSection('project', listCustomerRecords(projects, customerId)),
    ...buildSection('report', customerReports),
  ];
}

function buildSection(section, records) {
  const heading = { type: 'heading', key: `${section}:heading`, section };
  if (records.length === 0) return [heading, { type: 'empty', key: `${section}:empty`, section }];
  return [heading, ...records.map((record) => ({ type: section, key: record.id, record }))];
}
