import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@workmark/domain';
import { buildCapture, buildMutation } from '@workmark/domain/test/factories.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { getTimestamp, MINUTE_MS } from '../src/clock.js';
import { runConcurrently } from './support/concurrency.js';
import {
  buildCustomerMutation,
  commitMutation,
  createCustomer,
  createPendingPhoto,
  createPendingReport,
  createProject,
} from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { addMember, createOwner } from './support/testClient.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe('POST /sync', () => {
  it('applies 200 mutations with consecutive revisions', async () => {
    const { revision } = await owner.pullPage();
    const mutations = Array.from({ length: 200 }, () => buildCustomerMutation());

    const results = await owner.pushMutations(...mutations);

    expect(results).toEqual(
      mutations.map(({ id }, index) => ({ id, status: 'applied', revision: revision + index + 1 })),
    );
  });

  it('lets a mutation build on an earlier one of the same push', async () => {
    const create = buildCustomerMutation();
    const update = buildMutation('customer.update', { recordId: create.recordId, fields: { notes: 'Has a dog' } });

    await owner.pushMutations(create, update);

    expect(await owner.pullRecords('customer')).toMatchObject([{ name: 'J. Sample', notes: 'Has a dog' }]);
  });

  it('returns the first result for a mutation that is pushed again', async () => {
    const mutation = buildCustomerMutation();

    const [firstResults, secondResults] = await runConcurrently(2, () => owner.pushMutations(mutation));

    expect(secondResults).toEqual(firstResults);
  });

  it('applies a mutation once when one push holds it twice', async () => {
    const mutation = buildCustomerMutation();

    const [firstResult, secondResult] = await owner.pushMutations(mutation, mutation);

    expect(secondResult).toEqual(firstResult);
  });

  it('does not let a repeated deletion undo a later restore', async () => {
    const photo = await createPendingPhoto(owner);
    const deletion = buildMutation('photo.delete', { recordId: photo.id });
    await owner.pushMutations(deletion, buildMutation('photo.restore', { recordId: photo.id }));

    await owner.pushMutations(deletion);

    expect((await owner.pullRecord('photo', photo.id)).annotation.deletedAt).toBeNull();
  });

  it('applies the mutations that follow a rejected one', async () => {
    const results = await owner.pushMutations(buildCustomerMutation({ name: '' }), buildCustomerMutation());

    expect(results).toMatchObject([{ status: 'rejected', code: 'invalid_mutation' }, { status: 'applied' }]);
  });

  it('applies a rejected mutation once its cause is gone', async () => {
    const customer = buildCustomerMutation();
    const project = buildMutation('project.create', { fields: { title: 'Loft', customerId: customer.recordId } });
    await owner.pushMutations(project);

    const results = await owner.pushMutations(customer, project);

    expect(results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
  });

  it('takes authorship from the session', async () => {
    const capture = buildCapture({ projectId: await createProject(owner), capturedBy: randomUUID() });

    const photoId = await commitMutation(owner, 'photo.create', { fields: { capture } });

    expect((await owner.pullRecord('photo', photoId)).capture.capturedBy).toBe(owner.user.id);
  });

  it('rejects the deletion of a customer with a project', async () => {
    const customerId = await createCustomer(owner);
    await createProject(owner, { customerId });

    const results = await owner.pushMutations(buildMutation('customer.delete', { recordId: customerId }));

    expect(results).toMatchObject([{ status: 'rejected', code: 'customer_has_projects' }]);
  });

  it('rejects the deletion of a project with a photo', async () => {
    const { capture } = await createPendingPhoto(owner);

    const results = await owner.pushMutations(buildMutation('project.delete', { recordId: capture.projectId }));

    expect(results).toMatchObject([{ status: 'rejected', code: 'project_not_empty' }]);
  });
});

describe('concurrent annotation edits', () => {
  let engineer;
  let photo;

  beforeEach(async () => {
    engineer = await addMember(server, owner, 'engineer');
    photo = await createPendingPhoto(owner);
  });

  function annotatePhoto(client, fields, clockOffsetMs = 0) {
    const updatedAt = getTimestamp(server.clock, clockOffsetMs);
    return commitMutation(client, 'annotation.update', { recordId: photo.id, fields, updatedAt });
  }

  const pullAnnotation = async () => (await owner.pullRecord('photo', photo.id)).annotation;

  it("keeps one member's stage and another's caption", async () => {
    await Promise.all([
      annotatePhoto(owner, { stage: 'defect' }),
      annotatePhoto(engineer, { caption: 'Cracked tile' }, -MINUTE_MS),
    ]);

    expect(await pullAnnotation()).toMatchObject({ stage: 'defect', caption: 'Cracked tile' });
  });

  it('keeps the later caption when the earlier one arrives last', async () => {
    await annotatePhoto(owner, { caption: 'Cracked tile' });

    await annotatePhoto(engineer, { caption: 'Tile' }, -MINUTE_MS);

    expect((await pullAnnotation()).caption).toBe('Cracked tile');
  });

  it('lets a later edit replace one from a clock that is a year fast', async () => {
    await annotatePhoto(engineer, { caption: 'Tile' }, 365 * DAY_MS);

    await annotatePhoto(owner, { caption: 'Cracked tile' });

    expect((await pullAnnotation()).caption).toBe('Cracked tile');
  });
});

describe('work from several offline devices', () => {
  it.each([
    ['P-0007', 'P-0007', 'P-0008'],
    ['ÉCOLE-1', 'école-1', 'école-1-2'],
  ])('with %s taken, stores %s as %s', async (takenReference, requestedReference, expectedReference) => {
    await createProject(owner, { reference: takenReference });

    const projectId = await createProject(owner, { reference: requestedReference });

    const project = await owner.pullRecord('project', projectId);
    expect(project).toMatchObject({ reference: expectedReference, previousReference: requestedReference });
  });

  it('gives concurrent projects distinct references', async () => {
    await runConcurrently(3, () => createProject(owner, { reference: 'P-0001' }));

    const projects = await owner.pullRecords('project');

    expect(projects.map(({ reference }) => reference)).toEqual(['P-0001', 'P-0002', 'P-0003']);
  });

  it('gives concurrent reports distinct versions', async () => {
    const projectId = await createProject(owner);

    await runConcurrently(2, () => createPendingReport(owner, { projectId, version: 1 }));

    expect(await owner.pullRecords('report')).toMatchObject([
      { version: 1, previousVersion: null },
      { version: 2, previousVersion: 1 },
    ]);
  });

  it('restores a deleted project and customer when a photo arrives for them', async () => {
    const customerId = await createCustomer(owner);
    const projectId = await createProject(owner, { customerId });
    await commitMutation(owner, 'project.delete', { recordId: projectId });
    await commitMutation(owner, 'customer.delete', { recordId: customerId });

    await commitMutation(owner, 'photo.create', { fields: { capture: buildCapture({ projectId }) } });

    expect((await owner.pullRecord('project', projectId)).deletedAt).toBeNull();
    expect((await owner.pullRecord('customer', customerId)).deletedAt).toBeNull();
  });

  it('gives a restored project a new reference when its own was reused', async () => {
    const projectId = await createProject(owner, { reference: 'P-0001' });
    await commitMutation(owner, 'project.delete', { recordId: projectId });
    await createProject(owner, { reference: 'P-0001' });

    await commitMutation(owner, 'photo.create', { fields: { capture: buildCapture({ projectId }) } });

    expect((await owner.pullRecord('project', projectId)).reference).toBe('P-0002');
  });
});
