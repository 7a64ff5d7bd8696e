// npm run dev, npm run dev:memory: the API, the mailbox, the browser preview and Metro for a phone.
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getDevelopmentDatabaseUrl } from '@workmark/server/test/support/databases.js';
import { startFaultProxy } from '../faults/startFaultProxy.js';
import { startGateway } from '../gateway/startGateway.js';
import { startMailbox } from '../mailbox/startMailbox.js';
import { APP_DIRECTORY, DATA_DIRECTORY, PREVIEW_DIRECTORY } from '../paths.js';
import { chooseApiPort, choosePort, findLanAddress } from '../runner/addresses.js';
import { checkPrerequisites } from '../runner/checkPrerequisites.js';
import { buildPreviewBundle, startMetro } from '../runner/expoCli.js';
import { loadEnvFile } from '../runner/loadEnvFile.js';
import { publishAddresses } from '../runner/runningEnvironment.js';
import { startApi } from '../runner/startApi.js';
import { getCameraDirectory } from '../scenes/renderScenes.js';

// Metro's start-up lines name its own address, which does not serve a working preview.
const HIDDEN_METRO_LINE = /^\s*$|Starting |Waiting on |Logs for your project|Expo Autolinking/;

function printMessage({ to, subject, signInCode }) {
  console.log(signInCode ? `[mail] Sign-in code for ${to}: ${signInCode}` : `[mail] To ${to}: ${subject}`);
}

function exitWithError(message) {
  console.error(`\n${message}\n`);
  process.exit(1);
}

function startLabelledMetro(label, options) {
  return startMetro({
    ...options,
    onOutputLine(line) {
      if (!HIDDEN_METRO_LINE.test(line)) console.log(`[${label}] ${line}`);
    },
    onExit: (code, signal) => exitWithError(`The ${label} Metro exited with ${code ?? signal}.`),
  });
}

async function startEnvironment({ databaseUrl }) {
  await checkPrerequisites({ databaseUrl, cameraDirectory: process.env.DEV_CAMERA_DIRECTORY });
  const lanAddress = process.env.DEV_LAN_ADDRESS || findLanAddress(networkInterfaces());
  const apiPort = await chooseApiPort();
  const phoneApiUrl = `http://${lanAddress}:${apiPort}`;

  const mailbox = await startMailbox({ onMessage: printMessage });
  const api = await startApi({ databaseUrl, smtpUrl: mailbox.smtpUrl, publicUrl: phoneApiUrl });
  const faultProxy = await startFaultProxy({ targetUrl: api.url, port: apiPort, host: '0.0.0.0' });

  console.log('Building the browser preview. The first build takes a minute or two.');
  const bundlerUrl = await startLabelledMetro('preview', {
    directory: PREVIEW_DIRECTORY,
    port: await choosePort('DEV_BUNDLER_PORT', 8090),
  });
  const [cameraDirectory] = await Promise.all([getCameraDirectory(), buildPreviewBundle(bundlerUrl)]);
  const gateway = await startGateway({
    port: await choosePort('DEV_PREVIEW_PORT', 8080),
    bundle: { bundlerUrl },
    devicesDirectory: path.join(DATA_DIRECTORY, 'devices'),
    faultProxy,
    mailbox,
    cameraDirectory,
  });

  // Loading a Metro configuration empties NativeWind's cache of native styles, so the phone's Metro starts last.
  const metroPort = await choosePort('DEV_METRO_PORT', 8081);
  await startLabelledMetro('phone', {
    directory: APP_DIRECTORY,
    port: metroPort,
    extraArgs: ['--dev-client'],
    environment: { EXPO_PUBLIC_API_URL: phoneApiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
  });

  publishAddresses({ apiUrl: faultProxy.url, previewUrl: gateway.url });
  console.log(`
Workmark is running ${databaseUrl ? 'on PostgreSQL' : 'in memory'}. Ctrl-C stops it.

  Browser preview    ${gateway.url}
  App only           ${gateway.url}/?frame=none
  API                http://localhost:${apiPort} (from a phone: ${phoneApiUrl})
  Metro for a phone  http://${lanAddress}:${metroPort}
  For browser tests  PREVIEW_BUNDLER_URL=${bundlerUrl}

Sign in with any e-mail address. Its code appears here and in the preview's mailbox.
`);
}

// The servers run in this process, and the Metro and Chromium children are killed on its "exit" event.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

loadEnvFile();

try {
  const { values: options } = parseArgs({ options: { memory: { type: 'boolean' } } });
  await startEnvironment({ databaseUrl: options.memory ? null : getDevelopmentDatabaseUrl() });
} catch (error) {
  exitWithError(`Workmark cannot start.\n${error.message}`);
}
