import { randomUUID } from 'node:crypto';
import { MUTATION_TYPES } from '@workmark/domain';
import { buildCapture, buildMutation, buildReportFields } from '@workmark/domain/test/factories.js';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  buildCustomerMutation,
  buildPhotoForm,
  commitMutation,
  createCustomer,
  createPendingPhoto,
  createProject,
  createUploadedLogo,
  createUploadedPhoto,
  createUploadedReport,
} from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import {
  addMember,
  buildErrorResponse,
  createEmail,
  createOwner,
  createTestClient,
  inviteMember,
} from './support/testClient.js';

const SITE_FIELDS = { line1: '14 Mill Lane', town: 'Harrogate' };

const server = setUpTestServer();
// The clients of one workspace by role, and the records of that workspace.
const clients = {};
let customerId, siteId, projectId, photo, report, logo, invite, link;
let removedAdmin;
let otherOwner;

// Each route that acts on a workspace, with the `id` and `body` of a request that its owner may make.
const WORKSPACE_ROUTES = {
  'GET /sync': () => ({}),
  'POST /sync': () => ({ body: { mutations: [buildCustomerMutation()] } }),
  'POST /members': () => ({ body: { email: createEmail(), role: 'engineer' } }),
  'PATCH /members/{id}': () => ({ id: clients.engineer.member.id, body: { role: 'engineer' } }),
  'DELETE /members/{id}': () => ({ id: invite.id }),
  'POST /photos': () => ({ body: buildPhotoForm(photo) }),
  'GET /photos/{id}/file': () => ({ id: photo.id }),
  'PUT /reports/{id}/pdf': () => ({ id: report.id, body: report.bytes }),
  'GET /reports/{id}/pdf': () => ({ id: report.id }),
  'POST /reports/{id}/links': () => ({ id: report.id }),
  'GET /reports/{id}/links': () => ({ id: report.id }),
  'DELETE /links/{id}': () => ({ id: link.id }),
  'GET /projects/{id}/export': () => ({ id: projectId }),
  'PUT /logos/{id}': () => ({ id: logo.id, body: logo.bytes }),
  'GET /logos/{id}': () => ({ id: logo.id }),
};
const ROUTES_WITHOUT_EXISTING_IDS = ['GET /sync', 'POST /sync', 'POST /members', 'PUT /logos/{id}'];

const USER_ROUTES = [
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'DELETE /auth/session',
  'POST /workspaces',
  'POST /members/{id}/accept',
];
const PUBLIC_ROUTES = [
  'POST /auth/code',
  'POST /auth/verify',
  'GET /health',
  'GET /openapi.json',
  'GET /verify',
  'GET /r/{token}',
  'GET /r/{token}/pdf',
  'GET /r/{token}/logo',
];

const workspaceRoutes = Object.keys(WORKSPACE_ROUTES);

function requestRoute(client, route) {
  const [method, path] = route.split(' ');
  const { id = randomUUID(), body } = WORKSPACE_ROUTES[route]?.() ?? {};
  return client.request(method, path.replace('{id}', id), body);
}

beforeAll(async () => {
  const owner = await createOwner(server);
  clients.owner = owner;
  for (const role of ['admin', 'office', 'engineer']) clients[role] = await addMember(server, owner, role);
  removedAdmin = await addMember(server, owner, 'admin');
  await owner.requestBody('DELETE', `/members/${removedAdmin.member.id}`);
  otherOwner = await createOwner(server, 'Brook Plumbing');

  customerId = await createCustomer(owner);
  siteId = await commitMutation(owner, 'site.create', { fields: { ...SITE_FIELDS, customerId } });
  projectId = await createProject(owner);
  photo = await createUploadedPhoto(owner);
  report = await createUploadedReport(owner);
  link = await owner.requestBody('POST', `/reports/${report.id}/links`);
  logo = await createUploadedLogo(owner);
  invite = await inviteMember(owner);
});

describe('routes', () => {
  it('are all listed in this file', () => {
    const routes = Object.entries(server.app.swagger().paths).flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
    );

    expect(routes.sort()).toEqual([...workspaceRoutes, ...USER_ROUTES, ...PUBLIC_ROUTES].sort());
  });

  it.each(workspaceRoutes)('%s accepts the owner', async (route) => {
    expect((await requestRoute(clients.owner, route)).status).toBeLessThan(300);
  });

  describe.each([undefined, 'unknown-token'])('with the token %s', (token) => {
    it.each([...workspaceRoutes, ...USER_ROUTES])('%s returns 401', async (route) => {
      const response = await requestRoute(createTestClient(server, { token }), route);

      expect(response).toMatchObject(buildErrorResponse(401, 'unauthorized'));
    });
  });

  it.each(workspaceRoutes)('%s refuses a removed member', async (route) => {
    expect(await requestRoute(removedAdmin, route)).toMatchObject(buildErrorResponse(403, 'member_removed'));
  });

  it.each(workspaceRoutes)("%s refuses another workspace's X-Workspace-Id", async (route) => {
    const client = createTestClient(server, { token: otherOwner.token, workspaceId: clients.owner.workspaceId });

    expect(await requestRoute(client, route)).toMatchObject(buildErrorResponse(404, 'not_found'));
  });

  it.each(workspaceRoutes.filter((route) => !ROUTES_WITHOUT_EXISTING_IDS.includes(route)))(
    "%s refuses the id of another workspace's record",
    async (route) => {
      expect(await requestRoute(otherOwner, route)).toMatchObject(buildErrorResponse(404, 'not_found'));
    },
  );

  it("refuses to accept another user's invite", async () => {
    const { id } = await inviteMember(clients.owner);

    expect(await otherOwner.request('POST', `/members/${id}/accept`)).toMatchObject(
      buildErrorResponse(404, 'not_found'),
    );
  });

  it.each([
    ['POST /members', 'office'],
    ['POST /members', 'engineer'],
    ['PATCH /members/{id}', 'admin'],
    ['PATCH /members/{id}', 'office'],
    ['PATCH /members/{id}', 'engineer'],
    ['DELETE /members/{id}', 'office'],
    ['DELETE /members/{id}', 'engineer'],
    ['GET /projects/{id}/export', 'engineer'],
    ['PUT /logos/{id}', 'office'],
    ['PUT /logos/{id}', 'engineer'],
  ])('%s refuses the role %s', async (route, role) => {
    expect(await requestRoute(clients[role], route)).toMatchObject(buildErrorResponse(403, 'forbidden'));
  });

  it.each([
    ['owner', 403],
    ['admin', 403],
    ['office', 201],
    ['engineer', 201],
  ])('answers an admin who invites the role %s with %i', async (role, expectedStatus) => {
    const { status } = await clients.admin.request('POST', '/members', { email: createEmail(), role });

    expect(status).toBe(expectedStatus);
  });

  it.each([
    ['owner', 403],
    ['admin', 403],
    ['office', 204],
    ['engineer', 204],
  ])('answers an admin who removes the role %s with %i', async (role, expectedStatus) => {
    const { member } = await addMember(server, clients.owner, role);

    expect((await clients.admin.request('DELETE', `/members/${member.id}`)).status).toBe(expectedStatus);
  });
});

describe('mutations', () => {
  const REFERENCES_BY_TYPE = {
    'workspace.update': () => ({ recordId: clients.owner.workspaceId }),
    'customer.update': () => ({ recordId: customerId }),
    'customer.delete': () => ({ recordId: customerId }),
    'site.create': () => ({ fields: { ...SITE_FIELDS, customerId } }),
    'site.update': () => ({ recordId: siteId }),
    'site.delete': () => ({ recordId: siteId }),
    'project.create': () => ({ fields: { title: 'Loft', customerId } }),
    'project.update': () => ({ recordId: projectId }),
    'project.delete': () => ({ recordId: projectId }),
    'photo.create': () => ({ fields: { capture: buildCapture({ projectId }) } }),
    'photo.move': () => ({ recordId: photo.id, fields: { projectId } }),
    'photo.delete': () => ({ recordId: photo.id }),
    'photo.restore': () => ({ recordId: photo.id }),
    'annotation.update': () => ({ recordId: photo.id }),
    'report.create': () => ({ fields: buildReportFields({ projectId }) }),
  };

  const pushType = (client, type) => client.pushMutations(buildMutation(type, REFERENCES_BY_TYPE[type]()));

  it.each(MUTATION_TYPES.filter((type) => type !== 'customer.create'))(
    "%s refuses the id of another workspace's record",
    async (type) => {
      expect(await pushType(otherOwner, type)).toMatchObject([{ status: 'rejected', code: 'not_found' }]);
    },
  );

  it('keeps a record when another workspace creates one with its id', async () => {
    await commitMutation(await createOwner(server), 'customer.create', {
      recordId: customerId,
      fields: { name: 'Jo' },
    });

    expect((await clients.owner.pullRecord('customer', customerId)).name).toBe('J. Sample');
  });

  it.each([
    ['workspace.update', 'office'],
    ['workspace.update', 'engineer'],
    ['customer.delete', 'engineer'],
    ['site.delete', 'engineer'],
    ['project.delete', 'engineer'],
    ['photo.move', 'engineer'],
    ['photo.delete', 'office'],
    ['photo.delete', 'engineer'],
    ['photo.restore', 'office'],
    ['photo.restore', 'engineer'],
  ])("%s on the owner's record refuses the role %s", async (type, role) => {
    expect(await pushType(clients[role], type)).toMatchObject([{ status: 'rejected', code: 'forbidden' }]);
  });

  it.each(['owner', 'admin', 'engineer'])("lets the %s delete the engineer's photo", async (role) => {
    const { id } = await createPendingPhoto(clients.engineer);

    const results = await clients[role].pushMutations(buildMutation('photo.delete', { recordId: id }));

    expect(results).toMatchObject([{ status: 'applied' }]);
  });
});
