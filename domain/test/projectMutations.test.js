import { describe, expect, it } from 'vitest';
import { createTestWorkspace, RECEIVED_AT } from './createTestWorkspace.js';
import {
  buildCustomer,
  buildPhoto,
  buildProject,
  buildReportFields,
  buildSite,
  DEFAULT_TIMESTAMP,
} from './factories.js';

const customer = buildCustomer();
const site = buildSite({ customerId: customer.id });
const project = buildProject({ customerId: customer.id, siteId: site.id });

function createWorkspaceWithProject(projectFields, otherRecords) {
  const records = { customer: [customer], site: [site], project: [{ ...project, ...projectFields }] };
  return createTestWorkspace({ ...records, ...otherRecords });
}

function createProject(workspace, fields) {
  return workspace.applyMutation('project.create', { fields: { title: 'Rewire', customerId: customer.id, ...fields } });
}

describe('project.create', () => {
  it('assigns P-0001 to the first project', async () => {
    const created = await createProject(createTestWorkspace({ customer: [customer] }));

    expect(created).toMatchObject({ reference: 'P-0001', status: 'in_progress', previousReference: null });
  });

  it.each([
    ['P-0007', 'P-0007', 'P-0008'],
    ['JOB-12', 'job-12', 'job-12-2'],
  ])('after %s, replaces the duplicate %s with %s', async (existingReference, reference, expectedReference) => {
    const workspace = createTestWorkspace({ customer: [customer] });
    await createProject(workspace, { reference: existingReference });

    const created = await createProject(workspace, { reference });

    expect(created).toMatchObject({ reference: expectedReference, previousReference: reference });
  });

  it.each([
    ['customer', customer],
    ['site', site],
  ])('restores its deleted %s', async (type, record) => {
    const deletedRecord = { ...record, deletedAt: DEFAULT_TIMESTAMP };
    const workspace = createTestWorkspace({ customer: [customer], site: [site], [type]: [deletedRecord] });

    await createProject(workspace, { siteId: site.id });

    expect(workspace.getRecord(type, record.id).deletedAt).toBeNull();
  });

  it('rejects a customer that does not exist', async () => {
    await expect(createProject(createTestWorkspace({ customer: [] }))).rejects.toMatchObject({ code: 'not_found' });
  });

  it("rejects another customer's site", async () => {
    const otherSite = buildSite();
    const workspace = createTestWorkspace({ customer: [customer], site: [otherSite] });

    await expect(createProject(workspace, { siteId: otherSite.id })).rejects.toMatchObject({
      code: 'site_customer_mismatch',
    });
  });
});

describe('project.update', () => {
  it('archives a project', async () => {
    const edit = { recordId: project.id, fields: { archivedAt: DEFAULT_TIMESTAMP } };

    const updated = await createWorkspaceWithProject().applyMutation('project.update', edit);

    expect(updated.status).toBe('archived');
  });

  it.each([
    [null, 'in_progress'],
    [DEFAULT_TIMESTAMP, 'reported'],
  ])('unarchives a project with reportedAt %s to %s', async (reportedAt, expectedStatus) => {
    const workspace = createWorkspaceWithProject({ reportedAt, archivedAt: DEFAULT_TIMESTAMP, status: 'archived' });

    const updated = await workspace.applyMutation('project.update', {
      recordId: project.id,
      fields: { archivedAt: null },
    });

    expect(updated.status).toBe(expectedStatus);
  });

  it("clears the previous customer's site", async () => {
    const otherCustomer = buildCustomer();
    const workspace = createWorkspaceWithProject({}, { customer: [customer, otherCustomer] });

    const fields = { customerId: otherCustomer.id };
    const updated = await workspace.applyMutation('project.update', { recordId: project.id, fields });

    expect(updated.siteId).toBeNull();
  });

  it('caps a future updatedAt at the time of receipt', async () => {
    const edit = { recordId: project.id, fields: { title: 'Loft' }, updatedAt: '2028-01-01T00:00:00Z' };

    const updated = await createWorkspaceWithProject().applyMutation('project.update', edit);

    expect(updated.fieldUpdatedAt.title).toBe(RECEIVED_AT);
  });
});

describe('deletion', () => {
  it.each([
    ['customer.delete', 'customer_has_projects', customer.id],
    ['site.delete', 'site_has_projects', site.id],
    ['project.delete', 'project_not_empty', project.id],
  ])('rejects %s with %s', async (type, code, recordId) => {
    const workspace = createWorkspaceWithProject({}, { photo: [buildPhoto({ capture: { projectId: project.id } })] });

    await expect(workspace.applyMutation(type, { recordId })).rejects.toMatchObject({ code });
  });

  it.each(['customer.delete', 'site.delete', 'project.delete'])('rejects %s by an engineer', async (type) => {
    const deletion = createWorkspaceWithProject().applyMutation(type, { actor: { role: 'engineer' } });

    await expect(deletion).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('deletes an empty project', async () => {
    const deleted = await createWorkspaceWithProject().applyMutation('project.delete', { recordId: project.id });

    expect(deleted.deletedAt).toBe(RECEIVED_AT);
  });
});

describe('report.create', () => {
  const fields = buildReportFields({ projectId: project.id, version: 1 });

  it('marks the project as reported', async () => {
    const workspace = createWorkspaceWithProject();

    await workspace.applyMutation('report.create', { fields });

    expect(workspace.getRecord('project', project.id).status).toBe('reported');
  });

  it('gives the later of two reports with one version the next version', async () => {
    const workspace = createWorkspaceWithProject();
    await workspace.applyMutation('report.create', { fields });

    const report = await workspace.applyMutation('report.create', { fields });

    expect(report).toMatchObject({ version: 2, previousVersion: 1 });
  });

  it('restores a deleted project', async () => {
    const workspace = createWorkspaceWithProject({ deletedAt: DEFAULT_TIMESTAMP });

    await workspace.applyMutation('report.create', { fields });

    expect(workspace.getRecord('project', project.id).deletedAt).toBeNull();
  });
});
