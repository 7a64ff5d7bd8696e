export const PROJECT_STATUSES = Object.freeze(['in_progress', 'reported', 'archived']);

export function getProjectStatus({ archivedAt, reportedAt }) {
  if (archivedAt) return 'archived';
  return reportedAt ? 'reported' : 'in_progress';
}
