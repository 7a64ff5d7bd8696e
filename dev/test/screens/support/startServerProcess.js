import { fork } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';

/** Starts the real server, on its own temporary database, in a child process. */
export async function startServerProcess() {
  const child = fork(new URL('./serverProcess.js', import.meta.url), { execArgv: [] });
  const exit = once(child, 'exit');
  const runExclusively = pLimit(1);

  async function rejectOnExit() {
    const [exitCode] = await exit;
    throw new Error(`The test server exited with code ${exitCode}`);
  }

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), rejectOnExit()]);
    return message;
  }

  async function requestSignInCode(email) {
    child.send({ email });
    return (await receiveMessage()).code;
  }

  async function close() {
    child.disconnect();
    await exit;
  }

  const { url } = await receiveMessage();
  return { url, getSignInCode: (email) => runExclusively(requestSignInCode, email), close };
}
