import { describe, expect, it, vi } from 'vitest';
import { AppError } from '../../src/services/errors.js';
import { createCameraSession } from '../../src/services/photos/createCameraSession.js';

const PICTURE = { uri: 'file:///cache/shot.jpg', widthPx: 3000, heightPx: 4000 };

function createTestSession(options) {
  const captures = {
    state: { getState: () => ({ unsavedCount: 0 }) },
    saveCapture: vi.fn(async () => 'photo-id'),
    resumeCaptures: vi.fn(),
  };
  const clock = { now: vi.fn(() => 1000) };
  const session = createCameraSession({ projectId: 'project-id', captures, clock, ...options });
  const pressShutter = (overrides) =>
    session.enqueueShot({
      takePicture: async () => PICTURE,
      stage: 'before',
      location: { status: 'denied' },
      ...overrides,
    });
  const listSavedAnnotations = () => captures.saveCapture.mock.calls.map(([request]) => request.annotation);
  return { session, captures, clock, pressShutter, listSavedAnnotations };
}

const rejectCapture = () => Promise.reject(new Error('capture timed out'));
const neverSettle = () => new Promise(() => {});

describe('createCameraSession', () => {
  it('saves a queued shot with the time, stage and location of its tap', async () => {
    const { session, captures, clock, pressShutter } = createTestSession();
    const location = { status: 'ok', fix: { lat: 53.9, lng: -1.5 } };
    pressShutter();
    clock.now.mockReturnValue(1200);
    pressShutter({ stage: 'defect', location });
    clock.now.mockReturnValue(9000);

    await session.waitForPendingShots();

    expect(captures.saveCapture).toHaveBeenLastCalledWith({
      projectId: 'project-id',
      picture: PICTURE,
      capturedAtMs: 1200,
      location,
      annotation: { stage: 'defect' },
    });
  });

  it('takes no picture while another is in progress', async () => {
    const { pressShutter } = createTestSession();
    const takePicture = vi.fn(neverSettle);

    pressShutter({ takePicture });
    pressShutter({ takePicture });
    await vi.waitFor(() => expect(takePicture).toHaveBeenCalled());

    expect(takePicture).toHaveBeenCalledOnce();
  });

  it('takes the next picture while the previous one is still saving', async () => {
    const { captures, pressShutter } = createTestSession();
    captures.saveCapture.mockImplementationOnce(neverSettle);

    pressShutter();
    await pressShutter();

    expect(captures.saveCapture).toHaveBeenCalledTimes(2);
  });

  it('saves the rest of a burst after the camera rejects one shot', async () => {
    const { session, pressShutter, listSavedAnnotations } = createTestSession();
    pressShutter({ takePicture: rejectCapture });
    pressShutter({ stage: 'after' });

    await session.waitForPendingShots();

    expect(listSavedAnnotations()).toEqual([{ stage: 'after' }]);
    expect(session.state.getState().missedCount).toBe(1);
  });

  it('clears missedCount at the start of the next burst', async () => {
    const { session, pressShutter } = createTestSession();
    await pressShutter({ takePicture: rejectCapture });

    await pressShutter();

    expect(session.state.getState().missedCount).toBe(0);
  });

  it('resolves waitForPendingShots to false when a save fails', async () => {
    const { session, captures, pressShutter } = createTestSession();
    captures.saveCapture.mockRejectedValue(new Error('ENOSPC'));
    pressShutter();

    expect(await session.waitForPendingShots()).toBe(false);
  });

  it('counts a picture whose file has gone as missed', async () => {
    const { session, captures, pressShutter } = createTestSession();
    captures.saveCapture.mockRejectedValue(new AppError('file_missing', 'picture does not exist'));

    await pressShutter();

    expect(session.state.getState().missedCount).toBe(1);
  });

  it('counts a picture whose file has gone before a retry as missed', async () => {
    const { session, captures } = createTestSession();
    captures.resumeCaptures.mockResolvedValue([new AppError('file_missing', 'picture does not exist')]);

    await session.retryUnsavedShots();

    expect(session.state.getState().missedCount).toBe(1);
  });

  it('pairs only the first shot with the before photo', async () => {
    const { session, pressShutter, listSavedAnnotations } = createTestSession({ beforePhotoId: 'before-id' });
    pressShutter({ stage: 'after' });
    pressShutter({ stage: 'after' });

    await session.waitForPendingShots();

    expect(listSavedAnnotations()).toEqual([{ stage: 'after', beforePhotoId: 'before-id' }, { stage: 'after' }]);
  });

  it('pairs the next shot when the file of the first has gone', async () => {
    const { captures, pressShutter, listSavedAnnotations } = createTestSession({ beforePhotoId: 'before-id' });
    captures.saveCapture.mockRejectedValueOnce(new AppError('file_missing', 'picture does not exist'));
    await pressShutter({ stage: 'after' });

    await pressShutter({ stage: 'after' });

    expect(listSavedAnnotations().at(-1)).toEqual({ stage: 'after', beforePhotoId: 'before-id' });
  });

  it('pairs the next shot when the camera rejects the first', async () => {
    const { pressShutter, listSavedAnnotations } = createTestSession({ beforePhotoId: 'before-id' });
    await pressShutter({ takePicture: rejectCapture });

    await pressShutter({ stage: 'after' });

    expect(listSavedAnnotations()).toEqual([{ stage: 'after', beforePhotoId: 'before-id' }]);
  });
});
