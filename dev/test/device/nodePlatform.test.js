import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createManualClock } from '../../src/device/clocks.js';
import { createNodePlatform } from '../../src/device/createNodePlatform.js';

let clock;
let platform;
let controls;

beforeEach(async () => {
  clock = createManualClock();
  ({ platform, controls } = await createNodePlatform({ apiUrl: 'http://api.example', clock }));
});

afterEach(() => controls.close());

describe('device limits', () => {
  it('rejects a storage call with more than 500 keys', async () => {
    const keys = Array.from({ length: 501 }, (_, index) => `key-${index}`);

    await expect(platform.storage.openDatabase('test').getMany(keys)).rejects.toThrow('501 keys');
  });

  it('stores no key of a batch that has a value above 2 MB', async () => {
    const database = platform.storage.openDatabase('test');

    await expect(database.setMany({ small: 'x', large: 'x'.repeat(2_100_000) })).rejects.toThrow('2100000 bytes');
    expect(await database.getAllKeys()).toEqual([]);
  });

  it("rejects HTML above Android's print limit", async () => {
    await expect(platform.printer.printToFile('x'.repeat(16_000_000))).rejects.toThrow('16000000 bytes');
  });

  it('rejects a URI from before the documents directory moved', async () => {
    const uri = platform.files.getDocumentUri('photo.jpg');
    await platform.files.writeBytes(uri, new Uint8Array(1));

    await controls.moveDocumentsDirectory();

    await expect(platform.files.readBytes(uri)).rejects.toThrow('outside the app container');
  });
});

describe('a killed app', () => {
  it('runs no timer', async () => {
    const callback = vi.fn();
    platform.clock.startTimer(callback, 1000);

    await controls.kill();
    await clock.advance(1000);

    expect(callback).not.toHaveBeenCalled();
  });

  it('keeps what it stored before the kill and stores nothing after it', async () => {
    const database = platform.storage.openDatabase('test');
    await database.setMany({ before: '1' });

    const restartedPlatform = await controls.restart();
    database.setMany({ after: '2' });

    expect(await restartedPlatform.storage.openDatabase('test').getAllKeys()).toEqual(['before']);
  });
});
