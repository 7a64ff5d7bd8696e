import getPort, { portNumbers } from 'get-port';

const DEFAULT_API_PORT = 3000;
const PORT_SEARCH_RANGE = 100;
const MIN_PORT = 1024;
const MAX_PORT = 65535;
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|vEthernet)/;

/** Returns the port in the environment variable, else `defaultPort`; if that port is taken, the next free one. */
export async function choosePort(variableName, defaultPort) {
  const value = process.env[variableName] || defaultPort;
  const preferredPort = Number(value);
  if (!Number.isInteger(preferredPort) || preferredPort < MIN_PORT || preferredPort > MAX_PORT) {
    throw new Error(`${variableName} must be an integer from ${MIN_PORT} to ${MAX_PORT}, received "${value}".`);
  }
  return getPort({ port: portNumbers(preferredPort, Math.min(preferredPort + PORT_SEARCH_RANGE, MAX_PORT)) });
}

export function chooseApiPort() {
  return choosePort('PORT', DEFAULT_API_PORT);
}

/**
 * Returns the address at which a phone on the same network reaches this machine, or 'localhost' without a network.
 * @param interfacesByName the result of `os.networkInterfaces()`
 */
export function findLanAddress(interfacesByName) {
  const lanInterface = Object.entries(interfacesByName)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}
