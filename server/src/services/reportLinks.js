// Public links to a report's PDF. Only the hash of a link's token is stored, so its address is returned once.
import { randomUUID } from 'node:crypto';
import { DAY_MS, getLinkStatus, LIMITS } from '@workmark/domain';
import { getTimestamp } from '../clock.js';
import { ApiError, createNotFoundError } from '../errors.js';
import { requireRecord } from './requireRecord.js';
import { createToken, hashToken } from './tokens.js';

export function createReportLinkService({ config, database, clock, blobs, logos }) {
  const requireReport = (workspaceId, reportId) => requireRecord(database, workspaceId, 'report', reportId);

  async function createLink({ workspaceId, userId }, reportId) {
    const report = await requireReport(workspaceId, reportId);
    if (!report.pdfRemoteKey) throw new ApiError('pdf_not_uploaded', `the PDF of report ${reportId} is not uploaded`);

    const token = createToken();
    const createdAt = getTimestamp(clock);
    const expiresAt = new Date(Date.parse(createdAt) + LIMITS.reportLinkLifetimeDays * DAY_MS).toISOString();
    const link = {
      id: randomUUID(),
      workspaceId,
      reportId,
      createdBy: userId,
      createdAt,
      expiresAt,
      openedAt: null,
      revokedAt: null,
    };
    await database.reportLinks.insertLink(link, hashToken(token));
    return { ...link, url: `${config.publicUrl}/r/${token}` };
  }

  async function listLinks({ workspaceId }, reportId) {
    await requireReport(workspaceId, reportId);
    return database.reportLinks.listLinks(workspaceId, reportId);
  }

  async function revokeLink({ workspaceId }, linkId) {
    const isFound = await database.reportLinks.revokeLink(workspaceId, linkId, getTimestamp(clock));
    if (!isFound) throw createNotFoundError('link', linkId);
  }

  /** Returns `{ link, report, workspace }`. An unknown, expired and revoked token all get the same error. */
  async function resolveToken(token) {
    const link = await database.reportLinks.findByTokenHash(hashToken(token));
    if (!link || getLinkStatus(link, clock.now()) !== 'active') {
      throw new ApiError('not_found', 'token matches no active link');
    }
    const { workspaceId, reportId } = link;
    const workspace = await database.records.findRecord(workspaceId, 'workspace', workspaceId);
    return { link, workspace, report: await requireReport(workspaceId, reportId) };
  }

  // Messaging apps fetch the page for a preview, so only a request for the PDF counts as opening the link.
  async function openPdf(token) {
    const { link, report } = await resolveToken(token);
    await database.reportLinks.setOpenedAt(link.workspaceId, link.id, getTimestamp(clock));
    return { report, blob: await blobs.openBlob(report.pdfRemoteKey) };
  }

  async function openLogo(token) {
    const { workspace } = await resolveToken(token);
    return logos.openLogo(workspace.id, workspace.logoKey);
  }

  async function getPageData(token) {
    const { link, report, workspace } = await resolveToken(token);
    const hasLogo = (await database.logos.findLogo(workspace.id, workspace.logoKey)) !== null;
    return { link, report, workspace, hasLogo };
  }

  return { createLink, listLinks, revokeLink, getPageData, openPdf, openLogo };
}
