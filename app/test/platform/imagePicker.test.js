import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { imagePicker } from '../../src/platform/imagePicker.js';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const uri = 'file:///cache/ImagePicker/image.heic';
const SELECTION = { canceled: false, assets: [{ uri, fileName: 'IMG_0001.HEIC' }, { uri }] };
const EXPECTED_IMAGES = [
  { uri, fileName: 'IMG_0001.HEIC' },
  { uri, fileName: null },
];

beforeEach(() => {
  launchImageLibraryAsync.mockResolvedValue(SELECTION);
});

it('returns each picked image, with a null fileName where the system gives none', async () => {
  expect(await imagePicker.pickImages({ allowsMultiple: true })).toEqual(EXPECTED_IMAGES);
});

it('requests unconverted images only', async () => {
  await imagePicker.pickImages({ allowsMultiple: true });

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
});

it('returns no images on cancel', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImages({ allowsMultiple: false })).toEqual([]);
});

it.each([
  ['a selection', SELECTION, EXPECTED_IMAGES],
  ['nothing', null, []],
  ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, []],
])('lists the pending images when Android retained %s', async (_description, result, expectedImages) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await imagePicker.getPendingImages()).toEqual(expectedImages);
});

describe('before the dismissal animation has ended', () => {
  async function hasResolvedOn(os) {
    jest.replaceProperty(Platform, 'OS', os);
    const onResolved = jest.fn();
    imagePicker.pickImages({ allowsMultiple: true }).then(onResolved);
    await jest.advanceTimersByTimeAsync(500);
    return onResolved.mock.calls.length > 0;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('has not resolved on iOS', async () => {
    expect(await hasResolvedOn('ios')).toBe(false);
  });

  it('has resolved on Android', async () => {
    expect(await hasResolvedOn('android')).toBe(true);
  });
});
