import { once } from 'node:events';
import net from 'node:net';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { choosePort, findLanAddress } from '../../src/runner/addresses.js';

const buildInterface = (address, overrides) => ({ address, family: 'IPv4', internal: false, ...overrides });

async function occupyPort() {
  const server = net.createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return server.address().port;
}

describe('choosePort', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('returns a later port when the default is taken', async () => {
    const takenPort = await occupyPort();

    expect(await choosePort('TEST_PORT', takenPort)).toBeGreaterThan(takenPort);
  });

  it.each(['http', '80', '70000', '3000.5'])('names the variable when its value is %s', async (value) => {
    vi.stubEnv('TEST_PORT', value);

    await expect(choosePort('TEST_PORT', 3000)).rejects.toThrow('TEST_PORT must be an integer');
  });
});

describe('findLanAddress', () => {
  it('skips loopback, IPv6 and container interfaces', () => {
    const address = findLanAddress({
      lo: [buildInterface('127.0.0.1', { internal: true })],
      docker0: [buildInterface('172.17.0.1')],
      wlan0: [buildInterface('fe80::1', { family: 'IPv6' }), buildInterface('192.168.1.20')],
    });

    expect(address).toBe('192.168.1.20');
  });

  it('returns localhost when the machine has no network', () => {
    expect(findLanAddress({ lo: [buildInterface('127.0.0.1', { internal: true })] })).toBe('localhost');
  });
});
