import { randomUUID } from 'node:crypto';
import { runConcurrently } from '@workmark/server/test/support/concurrency.js';
import { createEmail } from '@workmark/server/test/support/testClient.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMemoryDatabase } from '../../src/memory/createMemoryDatabase.js';
import { createRandomHash } from './buildRecords.js';
import { describeEachDatabase } from './describeEachDatabase.js';

const EARLIER_TIME = '2027-01-08T09:00:00.000Z';
const LATER_TIME = '2027-01-08T10:00:00.123Z';

function listMethodNames(database) {
  return Object.entries(database)
    .flatMap(([name, repository]) => Object.keys(repository).map((method) => `${name}.${method}`))
    .sort();
}

describeEachDatabase((database) => {
  let user;

  beforeEach(async () => {
    user = { id: randomUUID(), email: createEmail(), name: 'Sam' };
    await database.users.saveUser(user);
  });

  it('has the same methods as the in-memory repositories', () => {
    expect(listMethodNames(database)).toEqual(listMethodNames(createMemoryDatabase()));
  });

  it('replaces the epoch', async () => {
    const epoch = randomUUID();

    await database.epoch.setEpoch(epoch);

    expect(await database.epoch.getEpoch()).toBe(epoch);
  });

  describe('runTransaction', () => {
    it("resolves to the callback's result", async () => {
      expect(await database.runTransaction(({ users }) => users.findByEmail(user.email))).toEqual(user);
    });

    it('rolls back when the callback rejects', async () => {
      const transaction = database.runTransaction(async ({ users }) => {
        await users.saveUser({ ...user, name: 'Jo' });
        throw new Error('callback failed');
      });

      await expect(transaction).rejects.toThrow('callback failed');
      expect(await database.users.findByEmail(user.email)).toEqual(user);
    });

    it('serialises transactions that lock one e-mail', async () => {
      await runConcurrently(3, () =>
        database.runTransaction(async ({ users }) => {
          await users.lockEmail(user.email);
          const { name } = await users.findByEmail(user.email);
          await users.saveUser({ ...user, name: `${name}+` });
        }),
      );

      expect((await database.users.findByEmail(user.email)).name).toBe('Sam+++');
    });
  });

  describe('users', () => {
    it('returns a copy of the stored user', async () => {
      (await database.users.findByEmail(user.email)).name = 'Jo';

      expect((await database.users.findByEmail(user.email)).name).toBe('Sam');
    });

    it('returns null for a deleted user', async () => {
      await database.users.deleteUser(user.id);

      expect(await database.users.findByEmail(user.email)).toBeNull();
    });
  });

  describe('sessions', () => {
    let tokenHash;

    beforeEach(async () => {
      tokenHash = createRandomHash();
      await database.sessions.insertSession({ tokenHash, userId: user.id, lastUsedAt: EARLIER_TIME });
    });

    it('returns the user and the last use', async () => {
      await database.sessions.setLastUsedAt(tokenHash, LATER_TIME);

      expect(await database.sessions.findSession(tokenHash)).toEqual({ user, lastUsedAt: LATER_TIME });
    });

    it.each([
      ['deleteSession', () => database.sessions.deleteSession(tokenHash)],
      ['deleteLastUsedBefore', () => database.sessions.deleteLastUsedBefore(LATER_TIME)],
      ['deleteAllSessions', () => database.sessions.deleteAllSessions()],
      ['deleteUser', () => database.users.deleteUser(user.id)],
    ])('returns null after %s', async (methodName, deleteSession) => {
      await deleteSession();

      expect(await database.sessions.findSession(tokenHash)).toBeNull();
    });

    it('keeps a session that was used at the cut-off', async () => {
      await database.sessions.deleteLastUsedBefore(EARLIER_TIME);

      expect(await database.sessions.findSession(tokenHash)).not.toBeNull();
    });
  });

  describe('signInCodes', () => {
    let code;

    beforeEach(async () => {
      code = {
        email: user.email,
        codeHmac: createRandomHash(),
        issuedAt: EARLIER_TIME,
        attemptCount: 0,
        sendTimes: [EARLIER_TIME],
        failureTimes: [],
      };
      await database.signInCodes.saveCode(code);
    });

    it('keeps one code for an e-mail', async () => {
      const changedCode = { ...code, codeHmac: null, attemptCount: 2, failureTimes: [EARLIER_TIME, LATER_TIME] };

      await database.signInCodes.saveCode(changedCode);

      expect(await database.signInCodes.findByEmail(user.email)).toEqual(changedCode);
    });

    it('deletes a code that was issued before the cut-off', async () => {
      await database.signInCodes.deleteIssuedBefore(LATER_TIME);

      expect(await database.signInCodes.findByEmail(user.email)).toBeNull();
    });
  });
});
