// Pure queries of the store's state for reports. Those that read photos need the project's photos to be loaded.
import { format } from 'date-fns/format';
import { listProjectPhotos, listProjectReports } from '../store/selectors.js';

export const OPTIONS_PREFERENCE_KEY = 'reportOptions';

const DEFAULT_REMEMBERED_OPTIONS = {
  layout: 'four',
  quality: 'auto',
  showTimestamps: true,
  showLocation: true,
  showEvidenceRecord: true,
  showPairs: true,
};

/** The options that carry over to the user's next report in any project. Text, photos and a sign-off do not. */
export function pickRememberedOptions(options) {
  return Object.fromEntries(Object.keys(DEFAULT_REMEMBERED_OPTIONS).map((name) => [name, options[name]]));
}

/** `photoSelection` maps a photo id to the user's choice, so a photo that syncs later is still included by default. */
export function getInitialReportOptions(state, projectId) {
  const [latestReport] = listProjectReports(state, projectId);
  return {
    ...DEFAULT_REMEMBERED_OPTIONS,
    ...state.preferences[OPTIONS_PREFERENCE_KEY],
    title: latestReport?.title ?? state.projects.get(projectId).title,
    summary: latestReport?.summary ?? '',
    photoSelection: {},
    signOff: null,
  };
}

export function filterSelectedPhotos(photos, photoSelection) {
  return photos.filter((photo) => photoSelection[photo.id] ?? photo.annotation.includeInReport);
}

export function getReportRecords(state, projectId) {
  const project = state.projects.get(projectId);
  return {
    workspace: state.workspace,
    project,
    customer: state.customers.get(project.customerId),
    site: state.sites.get(project.siteId),
    photos: listProjectPhotos(state, projectId),
  };
}

/** For example "P-0042 Kitchen rewire 2027-01-08.pdf". Later versions add " v2", so that two of one day differ. */
export function getReportFileName(report, project) {
  const versionSuffix = report.version > 1 ? ` v${report.version}` : '';
  return `${project.reference} ${project.title} ${format(report.generatedAt, 'yyyy-MM-dd')}${versionSuffix}.pdf`;
}
