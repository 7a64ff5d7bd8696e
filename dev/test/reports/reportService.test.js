import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_BATCH_BYTES } from '@workmark/app/src/services/reports/printReport.js';
import { getInitialReportOptions } from '@workmark/app/src/services/reports/reportSelectors.js';
import { buildCapture } from '@workmark/domain/test/factories.js';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { createManualClock } from '../../src/device/clocks.js';
import { createReport, readReportBytes } from '../../src/reports/reportActions.js';
import { generatePdf } from './support/pdf.js';
import { setUpReports } from './support/setUpReports.js';

const { createProjectWithPhotos, createOwner, createMember, writeJpeg } = setUpReports();

/** Noise does not compress, so its large rendition takes about 0.6 MB. */
function writeNoisePhoto() {
  return writeJpeg(sharp(randomBytes(1200 * 900 * 3), { raw: { width: 1200, height: 900, channels: 3 } }));
}

function recordCallArguments(device, callName) {
  const calls = [];
  device.controls.subscribeToCalls(
    ({ name, phase, args }) => name === callName && phase === 'start' && calls.push(args),
  );
  return calls;
}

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

  it('splits a large report into print calls of at most 8 MB, and merges their pages in order', async () => {
    const { device, projectId } = await createProjectWithPhotos({
      photos: Array(12).fill({ imagePath: await writeNoisePhoto() }),
    });
    const printCalls = recordCallArguments(device, 'printer.printToFile');

    const pdf = await generatePdf(device, projectId, { quality: 'large' });

    expect(printCalls.map(([html]) => Buffer.byteLength(html) <= MAX_BATCH_BYTES)).toEqual([true, true]);
    expect(pdf.text.match(/(?<=Page )\d(?= of 5)/g)).toEqual(['1', '2', '3', '4', '5']);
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

describe('the printed HTML', () => {
  it('is ASCII whatever the script of its captions and markup', async () => {
    const markup = [{ type: 'text', colour: '#DB4446', points: [[500, 500]], text: 'Łódź' }];
    const { device, projectId } = await createProjectWithPhotos({ photos: [{ caption: '配電盤 – £5 🔧', markup }] });
    const printCalls = recordCallArguments(device, 'printer.printToFile');

    await createReport(device, projectId);

    expect(printCalls[0][0]).not.toMatch(/[\u0080-\uFFFF]/);
  });
});

describe('an extra page from the print engine', () => {
  async function createReportWithExtraPage(text) {
    const { device, projectId } = await createProjectWithPhotos({ photos: [{}] });
    const { printer } = device.getPlatform();
    const { printToFile } = printer;
    vi.spyOn(printer, 'printToFile').mockImplementation((html) =>
      printToFile(`${html}<p style="break-before: page; height: 1px">${text}</p>`),
    );
    return generatePdf(device, projectId);
  }

  it('fails the report when it has text', async () => {
    await expect(createReportWithExtraPage('.')).rejects.toMatchObject({ code: 'print_failed' });
  });

  it('is dropped when it is blank', async () => {
    const { pages } = await createReportWithExtraPage('');

    expect(pages.at(-1).text).toContain('Page 3 of 3');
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
