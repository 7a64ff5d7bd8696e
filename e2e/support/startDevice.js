// One simulated phone: a browser context with its own gateway, fault proxy and file directory.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import { startFaultProxy } from '../../dev/src/faults/startFaultProxy.js';
import { startGateway } from '../../dev/src/gateway/startGateway.js';
import { getCameraDirectory } from '../../dev/src/scenes/renderScenes.js';
import { createAppActions } from './createAppActions.js';
import { USERS_BY_ROLE } from './createCompany.js';
import { createSystemActions } from './createSystemActions.js';
import { watchConsoleErrors } from './watchConsoleErrors.js';

const INITIAL_SWITCHES = { cameraPermission: 'granted', locationPermission: 'granted' };

export async function startDevice({ page, backend }) {
  const { mailbox } = backend;
  const context = page.context();
  const devicesDirectory = await mkdtemp(path.join(tmpdir(), 'workmark-device-'));
  const faultProxy = await startFaultProxy({ targetUrl: backend.server.url });
  const bundle = { bundlerUrl: process.env.PREVIEW_BUNDLER_URL, exportDirectory: process.env.PREVIEW_EXPORT_DIRECTORY };
  const cameraDirectory = await getCameraDirectory();
  const gateway = await startGateway({ bundle, faultProxy, mailbox, devicesDirectory, cameraDirectory });
  const { allowConsoleError, listUnexpectedErrors } = watchConsoleErrors(context);

  // Metro's sockets stay unconnected, so that editing a file does not reload the page during a test.
  if (bundle.bundlerUrl) await context.routeWebSocket(/./, () => {});

  function setSwitches(switches) {
    return page.evaluate((changes) => window.preview.setSwitches(changes), switches);
  }

  async function open() {
    await page.goto(`${gateway.url}/?frame=none&systemBars`);
    expect(listUnexpectedErrors(), 'errors while loading the app').toEqual([]);
    await setSwitches(INITIAL_SWITCHES);
  }

  /** Opens the app and signs in through the session service, without the Sign In screen. */
  async function openSignedIn(email) {
    await open();
    await page.waitForFunction(() => window.preview.services.session.state.getState().status === 'signedOut');
    await page.evaluate((address) => window.preview.services.session.requestCode(address), email);
    await page.evaluate(
      async (credentials) => {
        const { session } = window.preview.services;
        await session.verifyCode(credentials.email, credentials.code);
        await session.state.getState().workspaceServices?.sync.syncNow();
      },
      { email, code: mailbox.getSignInCode(email) },
    );
  }

  return {
    ...createAppActions({ page, mailbox }),
    ...createSystemActions(page),
    page,
    previewUrl: gateway.url,
    open,
    openSignedIn,
    setSwitches,
    setFaults: faultProxy.setFaults,
    allowConsoleError,

    /** Creates a company with `records` (see createCompany), opens Projects as its `role`, and returns the company. */
    async startSignedIn({ role = 'owner', members = [], ...records } = {}) {
      const user = USERS_BY_ROLE[role];
      const company = await backend.createCompany({
        ...records,
        members: role === 'owner' ? members : [...members, user],
      });
      await openSignedIn(user.email);
      await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
      return company;
    },

    async close() {
      const unexpectedErrors = listUnexpectedErrors();
      await gateway.close();
      await faultProxy.close();
      await rm(devicesDirectory, { recursive: true, maxRetries: 3 });
      expect.soft(unexpectedErrors, 'unexpected console errors').toEqual([]);
    },
  };
}
