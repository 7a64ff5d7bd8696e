// The browser preview's one origin: the app bundle, the API under /api, and the panel and device bridge under /__dev.
import fastifyProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { getPackageDirectory } from '../paths.js';
import { registerDeviceRoutes } from './deviceRoutes.js';
import { registerPanelRoutes } from './panelRoutes.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

function selectPage({ url }) {
  const [pathname, query] = url.split('?');
  const isFramed = pathname === '/' && new URLSearchParams(query).get('frame') !== 'none';
  return isFramed ? '/__dev/preview/panel/index.html' : url;
}

// The bridge writes files and the mailbox holds sign-in codes, so no other site in the browser may call them.
async function rejectOtherOrigins(request, reply) {
  const ownOrigin = `http://${request.host}`;
  const { origin = ownOrigin } = request.headers;
  if (!LOOPBACK_HOSTNAMES.includes(request.hostname) || origin !== ownOrigin) {
    return reply.code(403).send({ errorMessage: `Origin ${origin} is not the preview's loopback origin` });
  }
}

// The preview turns this header into a rejected fetch. Dropping the socket would make Chromium repeat the request.
function reportConnectionFailure(reply) {
  reply.code(502).header('X-Connection-Failed', 'true').send();
}

/** @param bundle `{ bundlerUrl }` of a running Metro, or `{ exportDirectory }` of a static export */
export async function startGateway({ port = 0, bundle, faultProxy, mailbox, devicesDirectory, cameraDirectory }) {
  const app = Fastify({ rewriteUrl: selectPage, forceCloseConnections: true });
  app.addHook('onRequest', rejectOtherOrigins);

  app.register(registerPanelRoutes, { prefix: '/__dev', mailbox, faultProxy });
  app.register(registerDeviceRoutes, { prefix: '/__dev/devices', devicesDirectory, faultProxy, cameraDirectory });
  app.register(fastifyStatic, {
    prefix: '/__dev/pdfjs',
    root: getPackageDirectory('pdfjs-dist'),
    decorateReply: false,
  });
  // The preview's reports print this address, and the page's assets load only from the API's own origin.
  app.get('/api/verify', (_request, reply) => reply.redirect(`${faultProxy.url}/verify`));
  app.register(fastifyProxy, {
    prefix: '/api',
    upstream: faultProxy.url,
    retryMethods: [],
    destroyAgent: true,
    replyOptions: { onError: reportConnectionFailure },
  });
  if (bundle.bundlerUrl) {
    app.register(fastifyProxy, { upstream: bundle.bundlerUrl, websocket: true, destroyAgent: true });
  } else {
    app.register(fastifyStatic, { root: bundle.exportDirectory, decorateReply: false });
  }

  await app.listen({ port, host: '127.0.0.1' });
  return { url: `http://localhost:${app.server.address().port}`, close: () => app.close() };
}
