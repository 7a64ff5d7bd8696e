import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { files } from '../../src/platform/files.js';
import { images } from '../../src/platform/images.js';
import { createFakeImageManipulator } from './support/createFakeImageManipulator.js';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('../../src/platform/files.js', () => ({ files: { readBytes: jest.fn(), remove: jest.fn() } }));

const SIZES_BY_URI = {
  'file:///landscape.jpg': { width: 4000, height: 3000 },
  'file:///portrait.jpg': { width: 3000, height: 4000 },
  'file:///logo.png': { width: 300, height: 100 },
};
const RENDITION = { uri: 'file:///landscape.jpg', maxEdgePx: 720, format: 'jpeg', quality: 0.7 };

let manipulator;

beforeEach(() => {
  manipulator = createFakeImageManipulator(SIZES_BY_URI);
  ImageManipulator.manipulate.mockImplementation(manipulator.manipulate);
});

it.each([
  ['file:///landscape.jpg', 720, { widthPx: 720, heightPx: 540 }],
  ['file:///portrait.jpg', 720, { widthPx: 540, heightPx: 720 }],
  ['file:///logo.png', 720, { widthPx: 300, heightPx: 100 }],
  ['file:///portrait.jpg', undefined, { widthPx: 3000, heightPx: 4000 }],
])('resizes %s with maxEdgePx %s to %j', async (uri, maxEdgePx, expectedSize) => {
  expect(await images.resize({ uri, maxEdgePx, format: 'jpeg' })).toMatchObject(expectedSize);
});

it('saves in the requested format', async () => {
  const { uri } = await images.resize({ uri: 'file:///logo.png', format: 'png' });

  expect(uri).toMatch(/\.png$/);
});

it('returns the size of an image', async () => {
  expect(await images.getSize('file:///portrait.jpg')).toEqual({ widthPx: 3000, heightPx: 4000 });
});

it('releases every native object after a resize', async () => {
  await images.resize(RENDITION);

  expect(manipulator.getLiveObjectCount()).toBe(0);
});

it('releases the context when the file is no image', async () => {
  await expect(images.getSize('file:///notes.txt')).rejects.toThrow('Could not load the image');

  expect(manipulator.getLiveObjectCount()).toBe(0);
});

it('holds one context and one image at a time under concurrent calls', async () => {
  await Promise.all([images.resize(RENDITION), images.resize(RENDITION), images.getSize(RENDITION.uri)]);

  expect(manipulator.getPeakObjectCount()).toBe(2);
});

describe.each([
  ['jpeg', Uint8Array.of(0xff, 0xd8, 0x00, 0xff, 0xd9)],
  ['png', Uint8Array.of(0x89, 0x50, 0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82)],
])('a %s saved on Android', (format, completeBytes) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  it('resolves when the file is complete', async () => {
    files.readBytes.mockResolvedValue(completeBytes);

    expect(await images.resize({ ...RENDITION, format })).toMatchObject({ widthPx: 720 });
  });

  it('rejects with ENOSPC when the file is truncated', async () => {
    files.readBytes.mockResolvedValue(completeBytes.subarray(0, -1));

    await expect(images.resize({ ...RENDITION, format })).rejects.toThrow('ENOSPC');
  });
});
