const KEY_PATTERN = /^[\w.-]+$/;

function validateKey(key) {
  if (!KEY_PATTERN.test(key)) throw new Error(`secure store key ${key} must match ${KEY_PATTERN}`);
  return key;
}

export function createMemorySecureStore() {
  const values = new Map();

  return {
    getItem: async (key) => values.get(validateKey(key)) ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') throw new TypeError(`value of secure store key ${key} must be a string`);
      values.set(validateKey(key), value);
    },
    async removeItem(key) {
      values.delete(validateKey(key));
    },
  };
}
