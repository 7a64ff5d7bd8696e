import { ApiError } from '../errors.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/**
 * A route's `config.access` is one of:
 * - "member", the default: sets `request.token`, `request.user` and `request.membership`;
 * - "user": sets `request.token` and `request.user`;
 * - "public": sets nothing.
 */
export function getAccessLevel(routeConfig) {
  return routeConfig?.access ?? 'member';
}

export function getWorkspaceId(request) {
  return request.headers['x-workspace-id']?.toLowerCase();
}

/** Authenticates each request before its body is read. */
export function registerAuthentication(app) {
  app.decorateRequest('token', null);
  app.decorateRequest('user', null);
  app.decorateRequest('membership', null);

  app.addHook('onRequest', async (request) => {
    const accessLevel = getAccessLevel(request.routeOptions.config);
    if (request.is404 || accessLevel === 'public') return;

    request.token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (!request.token) throw new ApiError('unauthorized', 'the Authorization header has no bearer token');
    request.user = await app.services.sessions.authenticateToken(request.token);
    if (accessLevel === 'user') return;

    request.membership = await app.services.workspaces.selectMembership(request.user, getWorkspaceId(request));
  });
}
