import { randomUUID } from 'node:crypto';
import { getInitialReportOptions } from '@workmark/app/src/services/reports/reportSelectors.js';
import { buildCapture } from '@workmark/domain/test/factories.js';
import { describe, expect, it, vi } from 'vitest';
import { createManualClock } from '../../src/device/clocks.js';
import { createReport, readReportBytes } from '../../src/reports/reportActions.js';
import { generatePdf } from './support/pdf.js';
import { recordCallArguments } from './support/recordCallArguments.js';
import { setUpReports } from './support/setUpReports.js';

const { createProjectWithPhotos, createOwner, createMember } = setUpReports();

function runOnCall(device, { name: callName, phase: callPhase }, action) {
  device.controls.subscribeToCalls(({ name, phase }) => name === callName && phase === callPhase && action());
}

function summariseProject(device, projectId) {
  const { reports, projects } = device.getState();
  return { versions: [...reports.values()].map((report) => report.version), status: projects.get(projectId).status };
}

describe('generating a report', () => {
  it('numbers the versions and marks the project as reported, offline too', async () => {
    const { device, projectId } = await createProjectWithPhotos();
    device.controls.setAirplaneMode(true);

    await createReport(device, projectId);
    await createReport(device, projectId);

    expect(summariseProject(device, projectId)).toEqual({ versions: [1, 2], status: 'reported' });
  });

  it('starts a new version from the text and options of the last one', async () => {
    const { device, projectId } = await createProjectWithPhotos();
    const options = {
      title: 'First fix',
      summary: 'Cables run.',
      layout: 'two',
      quality: 'small',
      showLocation: false,
    };

    await createReport(device, projectId, options);

    expect(getInitialReportOptions(device.getState(), projectId)).toMatchObject(options);
  });

  it.each([
    ['while printing', { name: 'printer.printToFile', phase: 'start' }],
    ['while storing the PDF', { name: 'files.writeBytes', phase: 'start' }],
  ])('leaves no report and no status change when cancelled %s', async (_description, call) => {
    const { device, projectId } = await createProjectWithPhotos();
    const { reports } = device.getServices();
    const draft = await reports.prepareReport({ projectId });
    const controller = new AbortController();
    runOnCall(device, call, () => controller.abort());

    await expect(reports.generateReport(draft, { signal: controller.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });

    await device.controls.waitUntilIdle();
    expect(summariseProject(device, projectId)).toEqual({ versions: [], status: 'in_progress' });
  });

  it('leaves no report and no file when the disk fills before the record is written', async () => {
    const { device, projectId } = await createProjectWithPhotos();
    const writeCalls = recordCallArguments(device, 'files.writeBytes');
    runOnCall(device, { name: 'files.writeBytes', phase: 'end' }, () => device.controls.setDiskFull(true));

    await expect(createReport(device, projectId)).rejects.toThrow('ENOSPC');

    expect(summariseProject(device, projectId)).toEqual({ versions: [], status: 'in_progress' });
    expect(await device.getPlatform().files.exists(writeCalls[0][0])).toBe(false);
  });
});

describe('preparing a report', () => {
  it('syncs first, and downloads the photo that a colleague has just added', async () => {
    const { device, projectId } = await createProjectWithPhotos({ photos: [] });
    const officeDevice = await createMember(device, { role: 'office' });
    await device.capturePhoto(projectId);
    await device.syncAll();

    const pdf = await generatePdf(officeDevice, projectId);

    expect(pdf.pages[1].images).toHaveLength(1);
  });

  it('prints "image unavailable" for a photo that an offline device has not downloaded', async () => {
    const { device, projectId } = await createProjectWithPhotos();
    await device.syncAll();
    const officeDevice = await createMember(device, { role: 'office' });
    officeDevice.controls.setAirplaneMode(true);

    const pdf = await generatePdf(officeDevice, projectId);

    expect(pdf.pages[1]).toMatchObject({ images: [], text: expect.stringContaining('image unavailable') });
  });

  it('goes ahead after 6 seconds when the server does not answer', async () => {
    const clock = createManualClock();
    const device = await createOwner({ clock });
    const projectId = await device.createProject();
    vi.spyOn(device.getPlatform(), 'fetch').mockReturnValue(new Promise(() => {}));

    const draft = device.getServices().reports.prepareReport({ projectId });
    await clock.advance(6000);

    expect(await draft).toMatchObject({ isSynced: false });
  });

  it('estimates the size of the PDF to within 15 %', async () => {
    const { device, projectId } = await createProjectWithPhotos({ photos: Array(60).fill({ caption: 'As found.' }) });
    const { images } = await device.getServices().reports.prepareReport({ projectId });

    const { bytes } = await createReport(device, projectId);

    expect(Math.abs(images.estimatedPdfBytes - bytes.length)).toBeLessThan(0.15 * bytes.length);
  });

  it('refuses 201 photos', async () => {
    const { device, projectId } = await createProjectWithPhotos();
    device.controls.setAirplaneMode(true);
    const photoIds = Array.from({ length: 200 }, () => randomUUID());
    await device.getServices().store.commit(
      photoIds.map((id) => ({
        type: 'photo.create',
        recordId: id,
        fields: { capture: buildCapture({ id, projectId }) },
      })),
    );

    await expect(createReport(device, projectId)).rejects.toMatchObject({ code: 'too_many_photos' });
  });
});

describe('an issued report', () => {
  it('is the same file on a second device after edits and deletions', async () => {
    const { device, projectId, photoIds } = await createProjectWithPhotos({ photos: [{ caption: 'Old board' }, {}] });
    const { reportId, bytes } = await createReport(device, projectId);

    await device.commit('annotation.update', photoIds[0], { caption: 'Edited later' });
    await device.commit('photo.delete', photoIds[1]);
    await device.commit('project.update', projectId, { title: 'Renamed' });
    await device.syncAll();

    const officeDevice = await createMember(device, { role: 'office' });
    expect(Buffer.compare(await readReportBytes(officeDevice, reportId), bytes)).toBe(0);
    expect(officeDevice.getState().reports.get(reportId).photoIds).toEqual(photoIds);
  });

  it('is not out of date on a second device merely because its records have synced', async () => {
    const { device, projectId } = await createProjectWithPhotos({ photos: [] });
    device.controls.setAirplaneMode(true);
    await device.capturePhoto(projectId, {
      markup: [{ type: 'text', colour: '#FF0000', points: [[5, 5]], text: 'Leak' }],
    });
    const { reportId } = await createReport(device, projectId);
    device.controls.setAirplaneMode(false);
    await device.syncAll();

    const officeDevice = await createMember(device, { role: 'office' });

    expect(
      await officeDevice.getServices().reports.isReportOutOfDate(officeDevice.getState().reports.get(reportId)),
    ).toBe(false);
  });
});
