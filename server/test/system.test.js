import { describe, expect, it } from 'vitest';
import { setUpTestServer } from './support/setUpTestServer.js';
import { buildErrorResponse, createTestClient } from './support/testClient.js';

const server = setUpTestServer();

const requestPath = (path) => createTestClient(server).request('GET', path);

describe('system routes', () => {
  it('reports health without a token', async () => {
    expect(await requestPath('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('returns not_found for an unknown path', async () => {
    expect(await requestPath('/unknown')).toMatchObject(buildErrorResponse(404, 'not_found'));
  });
});

describe('GET /openapi.json', () => {
  it("takes a field's limits from the route's schema", async () => {
    const { body } = await requestPath('/openapi.json');

    const { schema } = body.paths['/workspaces'].post.requestBody.content['application/json'];
    expect(schema.properties.name).toMatchObject({ minLength: 2, maxLength: 80 });
  });

  it('describes the parts of a photo upload', async () => {
    const { body } = await requestPath('/openapi.json');

    const { schema } = body.paths['/photos'].post.requestBody.content['multipart/form-data'];
    expect(schema.required).toEqual(['metadata', 'file']);
  });
});
