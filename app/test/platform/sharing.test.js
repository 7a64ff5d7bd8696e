import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from '../../src/platform/sharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a file with its MIME type and iPad anchor', async () => {
  const options = { mimeType: 'application/pdf', anchor: { x: 1, y: 2, width: 3, height: 4 } };

  await sharing.shareFile({ uri: 'file:///cache/Report.pdf', ...options });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Report.pdf', options);
});

it('puts a link in the message, which is the only text that Android shares', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareLink({ url: 'https://workmark.example/r/1', message: 'Your report' });

  expect(Share.share).toHaveBeenCalledWith({ message: 'Your report\nhttps://workmark.example/r/1' });
});
