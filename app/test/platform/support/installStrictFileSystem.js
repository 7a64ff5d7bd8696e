// Makes expo-file-system's in-memory Jest mock as strict as the device, and empties it after each test.
import { setImmediate } from 'node:timers/promises';
import { Directory, File, Paths } from 'expo-file-system';

const ILLEGAL_URI_CHARACTER_PATTERN = /[ "<>[\\\]^`{|}]/;

// Android passes every path to java.net.URI.
function validateUri() {
  if (ILLEGAL_URI_CHARACTER_PATTERN.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
}

// The mock applies a move or copy before it returns, which would hide a missing await.
function deferMethod(methodName) {
  const method = File.prototype[methodName];
  jest.spyOn(File.prototype, methodName).mockImplementation(async function runDeferred(...parameters) {
    await setImmediate();
    return method.apply(this, parameters);
  });
}

export function installStrictFileSystem() {
  beforeEach(() => {
    jest.spyOn(File.prototype, 'validatePath').mockImplementation(validateUri);
    jest.spyOn(Directory.prototype, 'validatePath').mockImplementation(validateUri);
    deferMethod('move');
    deferMethod('copy');
  });

  afterEach(() => {
    jest.restoreAllMocks();
    for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  });
}

export function createTextFile(uri, text) {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(text);
  return uri;
}

export function readText(uri) {
  return new File(uri).textSync();
}
