import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorSchema } from '../routes/schemas.js';
import { getAccessLevel } from './authentication.js';

const SECURITY_SCHEMES = {
  session: { type: 'http', scheme: 'bearer' },
  workspace: {
    type: 'apiKey',
    in: 'header',
    name: 'X-Workspace-Id',
    description: 'Selects the workspace. A member of exactly one workspace may omit it.',
  },
};

const SECURITY_BY_ACCESS_LEVEL = {
  public: [],
  user: [{ session: [] }],
  member: [{ session: [], workspace: [] }, { session: [] }],
};

/** Generates the OpenAPI document from the schemas of the routes that are registered afterwards. */
export async function registerOpenApi(app, { publicUrl }) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Workmark API', version: '1.0.0' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform: describeRoute,
  });
}

// `schema.streamedBody` documents a body that the handler reads as a stream, which Fastify must not validate.
function describeRoute(context) {
  const { streamedBody, ...schema } = context.schema;
  return jsonSchemaTransform({
    ...context,
    schema: {
      body: streamedBody,
      ...schema,
      security: SECURITY_BY_ACCESS_LEVEL[getAccessLevel(context.route.config)],
      response: { ...schema.response, default: errorSchema },
    },
  });
}
