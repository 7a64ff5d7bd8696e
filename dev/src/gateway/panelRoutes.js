// The side panel's files and data.
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { APP_DIRECTORY, getPackageDirectory, PREVIEW_DIRECTORY } from '../paths.js';
import { TEST_LOGINS } from '../seed/testLogins.js';

const DIRECTORY_BY_PREFIX = {
  '/preview': PREVIEW_DIRECTORY,
  '/assets': path.join(APP_DIRECTORY, 'assets'),
  '/fonts': getPackageDirectory('@expo-google-fonts/alexandria'),
};

export async function registerPanelRoutes(app, { mailbox, faultProxy }) {
  for (const [prefix, root] of Object.entries(DIRECTORY_BY_PREFIX)) {
    app.register(fastifyStatic, { prefix, root, decorateReply: false });
  }

  app.get('/mail', async () => mailbox.listMessages());
  app.get('/test-logins', async () => TEST_LOGINS);
  app.get('/faults', async () => faultProxy.getFaults());
  app.patch('/faults', async (request) => {
    faultProxy.setFaults(request.body);
    return faultProxy.getFaults();
  });
}
