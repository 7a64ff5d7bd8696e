import { ignoreFailure } from '@workmark/app/src/services/errors.js';
import { createEmail } from '@workmark/server/test/support/testClient.js';
import { describe, expect, it } from 'vitest';
import { setUpDevices } from '../support/setUpDevices.js';

const { startProxy, createDevice, createOwner } = setUpDevices();

async function createUserWithoutWorkspace() {
  const email = createEmail();
  const proxy = await startProxy();
  const device = await createDevice({ apiUrl: proxy.url });
  await device.signIn(email);

  async function loseResponseOf(action) {
    proxy.setFaults({ isLosingResponses: true });
    await ignoreFailure(action());
    proxy.setFaults({ isLosingResponses: false });
  }
  return { session: device.getSession(), email, loseResponseOf };
}

describe('a repeat after a lost response', () => {
  it('creates one workspace', async () => {
    const { session, loseResponseOf } = await createUserWithoutWorkspace();
    await loseResponseOf(() => session.createWorkspace('Acme Electrical'));

    await session.createWorkspace('Acme Electrical');
    await session.refreshAccount();

    expect(session.state.getState().memberships).toHaveLength(1);
  });

  it('accepts an invite', async () => {
    const { session, email, loseResponseOf } = await createUserWithoutWorkspace();
    const owner = await createOwner();
    const invite = await owner.getServices().team.inviteMember({ email, role: 'engineer' });
    await session.refreshAccount();
    await loseResponseOf(() => session.acceptInvite(invite.id));

    await session.acceptInvite(invite.id);

    expect(session.state.getState().status).toBe('ready');
  });
});
