import { randomBytes, randomUUID } from 'node:crypto';
import { reportSchema } from '@workmark/domain';
import {
  buildCustomer,
  buildMember,
  buildPhoto,
  buildProject,
  buildReportFields,
  buildSite,
  buildWorkspace,
  DEFAULT_TIMESTAMP,
} from '@workmark/domain/test/factories.js';
import { createEmail } from '@workmark/server/test/support/testClient.js';

export const RECORD_TYPES = ['workspace', 'member', 'customer', 'site', 'project', 'photo', 'report'];
export const REMOTE_FILE = {
  remoteKey: 'photos/1.jpg',
  byteCount: 1000,
  receivedAt: DEFAULT_TIMESTAMP,
  purgedAt: null,
};
const MARKUP = [{ type: 'text', colour: '#DB4446', points: [[1, 2]], text: 'Leak' }];

export function createRandomHash() {
  return randomBytes(32).toString('hex');
}

/** One record of each type, in one workspace. */
export function buildRecords() {
  const workspace = buildWorkspace();
  const workspaceId = workspace.id;
  const customer = buildCustomer({ workspaceId, notes: `O'Neill "😀" \\` });
  const site = buildSite({ workspaceId, customerId: customer.id, lat: 0.1 + 0.2 });
  const project = buildProject({ workspaceId, customerId: customer.id, siteId: site.id, reference: 'ÉCOLE-1' });
  const capture = { projectId: project.id, clockOffsetMs: -31_536_000_000 };
  const photo = buildPhoto({ capture, annotation: { markup: MARKUP }, remoteFile: REMOTE_FILE });
  const report = {
    ...reportSchema.parse(buildReportFields({ projectId: project.id, photoIds: [photo.id], snapshot: { a: [1] } })),
    id: randomUUID(),
    workspaceId,
    version: 3,
    previousVersion: null,
    summary: null,
    signedBy: null,
    generatedBy: randomUUID(),
    generatedAt: DEFAULT_TIMESTAMP,
    pdfRemoteKey: null,
    pdfReceivedAt: null,
  };
  return {
    workspace,
    member: buildMember({ workspaceId, email: createEmail() }),
    customer,
    site,
    project,
    photo,
    report,
  };
}
