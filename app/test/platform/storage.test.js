import { storage } from '../../src/platform/storage.js';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));

it('keeps the keys of each database separate', async () => {
  const firstDatabase = storage.openDatabase('first');
  const secondDatabase = storage.openDatabase('second');

  await firstDatabase.setMany({ cursor: '42' });

  expect(await firstDatabase.getMany(['cursor'])).toEqual({ cursor: '42' });
  expect(await secondDatabase.getMany(['cursor'])).toEqual({ cursor: null });
});
