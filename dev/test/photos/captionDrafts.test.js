import { createCaptionDrafts } from '@workmark/app/src/services/photos/createCaptionDrafts.js';
import { LIMITS } from '@workmark/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpDevices } from '../support/setUpDevices.js';

const OVERLONG_TEXT = 'x'.repeat(LIMITS.captionLength + 1);

describe('createCaptionDrafts', () => {
  const { createOwner } = setUpDevices();
  let device;
  let photoId;
  let drafts;

  beforeEach(async () => {
    device = await createOwner();
    const projectId = await device.createProject();
    photoId = await device.capturePhoto(projectId, { caption: 'Old fuse board' });
    await device.listPhotos(projectId);
    device.controls.setAirplaneMode(true);
    drafts = createCaptionDrafts(device.getServices().store);
  });

  const getCaption = () => device.getPhoto(photoId).annotation.caption;

  function saveText(text) {
    drafts.setText(photoId, text);
    return drafts.saveDrafts();
  }

  it('leaves the record store unchanged while text is typed', () => {
    const stateBeforeTyping = device.getState();

    drafts.setText(photoId, 'New board');

    expect(device.getState()).toBe(stateBeforeTyping);
  });

  it.each([
    ['  New board \n', 'New board'],
    ['   ', null],
  ])('saves %j as %j', async (text, expectedCaption) => {
    await saveText(text);

    expect(getCaption()).toBe(expectedCaption);
  });

  it('commits no mutation when the caption is unchanged', async () => {
    await saveText('Old fuse board ');

    expect(device.getState().outbox.map(({ mutation }) => mutation.type)).not.toContain('annotation.update');
  });

  it('keeps the saved caption when the draft is over the limit', async () => {
    await saveText(OVERLONG_TEXT);

    expect(getCaption()).toBe('Old fuse board');
  });

  it('keeps a draft over the limit through a restart', async () => {
    await saveText(OVERLONG_TEXT);

    await device.restart();

    expect(device.getState().preferences.overlongCaptions).toEqual({ [photoId]: OVERLONG_TEXT });
  });

  it('removes the stored draft once it is shortened', async () => {
    await saveText(OVERLONG_TEXT);

    await saveText('Short enough');

    expect(device.getState().preferences.overlongCaptions).toEqual({});
  });

  it('saves the text on the next attempt after a full disk', async () => {
    device.controls.setDiskFull(true);
    await expect(saveText('New board')).rejects.toThrow();
    device.controls.setDiskFull(false);

    await drafts.saveDrafts();

    expect(getCaption()).toBe('New board');
  });

  it('keeps text that is typed during a save', async () => {
    device.getServices().store.state.subscribe(() => drafts.setText(photoId, 'New board fitted'));

    await saveText('New board');

    expect(drafts.state.getState().textByPhotoId).toEqual({ [photoId]: 'New board fitted' });
  });

  it('lists recent captions latest first, without duplicates', async () => {
    await saveText('Tested');
    await saveText('Labelled');
    await saveText('Tested');

    expect(device.getState().preferences.recentCaptions).toEqual(['Tested', 'Labelled']);
  });
});
