import {
  buildCustomer,
  buildPhoto,
  buildProject,
  buildSite,
  buildWorkspace,
  DEFAULT_TIMESTAMP,
} from '@workmark/domain/test/factories.js';
import { buildReportSnapshot } from '../../src/reports/buildReportSnapshot.js';

export const PHOTO_ID = '0b0e7c1a-5d51-4f0e-8a43-0c2a3f6f7a10';

/** The records of a project with one photo. Each argument overrides fields of that record. */
export function buildRecords({ workspace, project, customer, site, capture, annotation, remoteFile } = {}) {
  return {
    workspace: buildWorkspace(workspace),
    project: buildProject(project),
    customer: buildCustomer(customer),
    site: buildSite(site),
    photos: [buildPhoto({ capture: { id: PHOTO_ID, ...capture }, annotation, remoteFile })],
  };
}

export function buildSnapshot({ records = buildRecords(), options, userName = 'Sam Taylor' } = {}) {
  return buildReportSnapshot({
    records,
    options: {
      title: 'Kitchen rewire',
      layout: 'four',
      showLocation: true,
      showTimestamps: true,
      showEvidenceRecord: true,
      ...options,
    },
    issue: {
      reportId: '7a2b94cd-0000-4000-8000-000000000000',
      generatedAt: DEFAULT_TIMESTAMP,
      tzOffsetMin: 0,
      preparedBy: userName,
      verifyUrl: 'https://workmark.example/verify',
    },
    unavailablePhotoIds: [],
    getUserName: () => userName,
  });
}
