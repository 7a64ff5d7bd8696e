import { DAY_MS } from '@workmark/domain';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../src/clock.js';
import { computeSha256 } from '../src/computeSha256.js';
import { hashToken } from '../src/services/tokens.js';
import { runConcurrently } from './support/concurrency.js';
import { runSql } from './support/databases.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { buildErrorResponse, createEmail, createTestClient, signIn } from './support/testClient.js';

const server = setUpTestServer();

const requestCode = (email) => createTestClient(server).request('POST', '/auth/code', { email });
const verifyCode = (email, code) => createTestClient(server).request('POST', '/auth/verify', { email, code });

async function issueCode(email = createEmail()) {
  await requestCode(email);
  const code = server.getSignInCode(email);
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

async function voidCodes(email, codeCount) {
  for (let index = 0; index < codeCount; index += 1) {
    const { wrongCode } = await issueCode(email);
    await runConcurrently(5, () => verifyCode(email, wrongCode));
  }
}

describe('POST /auth/code', () => {
  it('returns 204 for an unknown address', async () => {
    expect((await requestCode(createEmail())).status).toBe(204);
  });

  it('trims and lower-cases the address', async () => {
    await requestCode('  Sam.Taylor@Acme.Example ');

    expect(server.mailer.messages.at(-1).to).toBe('sam.taylor@acme.example');
  });

  it.each(['', 'sam', 'sam@acme.example, jo@acme.example', 'sam@acme.example\r\nBcc: jo@acme.example'])(
    'returns 400 for the address %j',
    async (email) => {
      expect(await requestCode(email)).toMatchObject(buildErrorResponse(400, 'invalid_request'));
    },
  );

  it('sends five codes an hour to one address', async () => {
    const email = createEmail();

    const responses = await runConcurrently(7, () => requestCode(email));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429, 429]);
  });

  it('sends again an hour after the limit was reached', async () => {
    const email = createEmail();
    await runConcurrently(5, () => requestCode(email));

    server.clock.advance(HOUR_MS);

    expect((await requestCode(email)).status).toBe(204);
  });

  it('stores neither the code nor its unkeyed hash', async () => {
    const { email, code } = await issueCode();

    const [row] = await runSql(server.databaseUrl, 'SELECT * FROM sign_in_codes WHERE email = $1', [email]);

    expect(Object.values(row)).not.toContain(code);
    expect(Object.values(row)).not.toContain(computeSha256(code));
  });
});

describe('POST /auth/verify', () => {
  it('creates a user without memberships on the first sign-in', async () => {
    const { email, code } = await issueCode();

    const { body } = await verifyCode(email, code);

    expect(body).toEqual({
      token: expect.any(String),
      user: { id: expect.any(String), email, name: null },
      memberships: [],
      removedWorkspaceIds: [],
      joinedMemberId: null,
    });
  });

  it('returns the same user on a later sign-in', async () => {
    const { user } = await signIn(server);

    expect((await signIn(server, user.email)).user).toEqual(user);
  });

  it('accepts a code pasted with spaces', async () => {
    const { email, code } = await issueCode();

    expect((await verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
  });

  it('returns code_invalid for a wrong code', async () => {
    const { email, wrongCode } = await issueCode();

    expect(await verifyCode(email, wrongCode)).toMatchObject(buildErrorResponse(401, 'code_invalid'));
  });

  it('returns code_invalid when no code was requested', async () => {
    expect(await verifyCode(createEmail(), '123456')).toMatchObject(buildErrorResponse(401, 'code_invalid'));
  });

  it('returns code_expired after 10 minutes', async () => {
    const { email, code } = await issueCode();

    server.clock.advance(10 * MINUTE_MS);

    expect(await verifyCode(email, code)).toMatchObject(buildErrorResponse(401, 'code_expired'));
  });

  it('accepts the code after four wrong attempts', async () => {
    const { email, code, wrongCode } = await issueCode();
    await runConcurrently(4, () => verifyCode(email, wrongCode));

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('voids the code after five concurrent wrong attempts', async () => {
    const { email, code, wrongCode } = await issueCode();
    await runConcurrently(5, () => verifyCode(email, wrongCode));

    expect(await verifyCode(email, code)).toMatchObject(buildErrorResponse(401, 'code_voided'));
  });

  it('accepts a code once', async () => {
    const { email, code } = await issueCode();

    const responses = await runConcurrently(3, () => verifyCode(email, code));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('refuses a code that a resend replaced', async () => {
    const { email, code } = await issueCode();
    await issueCode(email);

    expect(await verifyCode(email, code)).toMatchObject(buildErrorResponse(401, 'code_invalid'));
  });

  it('returns 429 after 20 failures across resends', async () => {
    const email = createEmail();
    await voidCodes(email, 4);

    server.clock.advance(23 * HOUR_MS);
    await server.app.services.maintenance.runTasks();

    expect(await verifyCode(email, '123456')).toMatchObject(buildErrorResponse(429, 'rate_limited'));
  });

  it('allows sign-in a day after 20 failures', async () => {
    const email = createEmail();
    await voidCodes(email, 4);

    server.clock.advance(DAY_MS);

    expect((await signIn(server, email)).user.email).toBe(email);
  });
});

describe('sessions', () => {
  it('stores no token', async () => {
    const { token } = await signIn(server);

    const rows = await runSql(server.databaseUrl, 'SELECT * FROM sessions');

    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('expires after 90 days without use', async () => {
    const client = await signIn(server);

    server.clock.advance(90 * DAY_MS);

    expect(await client.request('GET', '/me')).toMatchObject(buildErrorResponse(401, 'unauthorized'));
  });

  it('counts the 90 days from the last use', async () => {
    const client = await signIn(server);
    server.clock.advance(89 * DAY_MS);
    await client.request('GET', '/me');

    server.clock.advance(89 * DAY_MS);

    expect((await client.request('GET', '/me')).status).toBe(200);
  });

  it('deletes an expired session during maintenance', async () => {
    const { token } = await signIn(server);
    server.clock.advance(91 * DAY_MS);

    await server.app.services.maintenance.runTasks();

    expect(await server.database.sessions.findSession(hashToken(token))).toBeNull();
  });

  it('revokes only the session that signs out', async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.user.email);

    await phone.request('DELETE', '/auth/session');

    expect((await phone.request('GET', '/me')).status).toBe(401);
    expect((await tablet.request('GET', '/me')).status).toBe(200);
  });
});
