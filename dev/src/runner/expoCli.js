// Runs the Expo CLI in child processes. Nothing here needs the internet or an Expo account.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { getPackageDirectory, PREVIEW_DIRECTORY } from '../paths.js';

const EXPO_CLI_PATH = path.join(getPackageDirectory('expo'), 'bin/cli');
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };
const STATUS_POLL_INTERVAL_MS = 200;

function spawnExpo(args, { directory, environment, onOutputLine }) {
  // The child leads a process group, so that one signal also stops Metro's workers and Tailwind's watcher.
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: directory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  for (const input of [child.stdout, child.stderr]) createInterface({ input }).on('line', onOutputLine);

  function killProcessGroup() {
    try {
      process.kill(-child.pid, 'SIGKILL');
    } catch (error) {
      if (error.code !== 'ESRCH') throw error;
    }
  }

  process.once('exit', killProcessGroup);
  child.once('exit', () => {
    process.off('exit', killProcessGroup);
    killProcessGroup();
  });
  return child;
}

async function isMetroReady(url) {
  const response = await fetch(`${url}/status`).catch(() => null);
  return response?.ok ?? false;
}

/** Resolves once Metro answers. Metro stops when this process exits; `onExit` reports an earlier stop. */
export async function startMetro({ port, extraArgs = [], onExit, ...options }) {
  const url = `http://localhost:${port}`;
  const child = spawnExpo(['start', '--port', String(port), ...extraArgs], options);
  while (!(await isMetroReady(url))) {
    const exitReason = child.exitCode ?? child.signalCode;
    if (exitReason !== null) throw new Error(`Metro in ${options.directory} exited with ${exitReason} while starting.`);
    await delay(STATUS_POLL_INTERVAL_MS);
  }
  child.once('exit', onExit);
  return url;
}

/** Requests the preview's bundle, so that the first page load finds it built. Metro itself prints a build error. */
export async function buildPreviewBundle(bundlerUrl) {
  const html = await (await fetch(bundlerUrl)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  // Unlike fetch, http.get has no timeout that a cold build on a slow machine could exceed.
  const [response] = await once(http.get(bundlerUrl + bundlePath), 'response');
  response.resume();
}

export async function exportPreview(outputDirectory) {
  const outputLines = [];
  const child = spawnExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
    directory: PREVIEW_DIRECTORY,
    onOutputLine: (line) => outputLines.push(line),
  });
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}:\n${outputLines.join('\n')}`);
}
