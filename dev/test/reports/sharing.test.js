import { describe, expect, it } from 'vitest';
import { createManualClock } from '../../src/device/clocks.js';
import { setUpDevices } from '../support/setUpDevices.js';
import { commitReport } from '../sync/support/commitReport.js';

const { createOwner } = setUpDevices();

/** The device's clock stands still, so it syncs only when asked to. */
async function createSyncedProject() {
  const device = await createOwner({ clock: createManualClock() });
  const projectId = await device.createProject();
  const photoId = await device.capturePhoto(projectId);
  await device.syncAll();
  return { device, projectId, photoId };
}

describe('createLink', () => {
  it('uploads the PDF of a report that has not synced', async () => {
    const { device, projectId } = await createSyncedProject();
    const report = await commitReport(device, projectId);

    const link = await device.getServices().reportLinks.createLink(report.id);

    expect(link.url).toMatch(/\/r\/[\w-]{43}$/);
  });
});

describe('downloadExport', () => {
  it('includes a caption that has not synced', async () => {
    const { device, projectId, photoId } = await createSyncedProject();
    await device.commit('annotation.update', photoId, { caption: 'Cracked tile' });

    const { uri } = await device.getServices().evidenceExport.downloadExport(projectId, {});

    expect(Buffer.from(await device.getPlatform().files.readBytes(uri)).toString()).toContain('Cracked tile');
  });

  it('rejects with disk_full when the archive exceeds the free space', async () => {
    const { device, projectId } = await createSyncedProject();
    device.controls.setFreeByteCount(100);

    const download = device.getServices().evidenceExport.downloadExport(projectId, {});

    await expect(download).rejects.toMatchObject({ code: 'disk_full' });
  });

  it('rejects with network when offline', async () => {
    const { device, projectId } = await createSyncedProject();
    device.controls.setAirplaneMode(true);

    const download = device.getServices().evidenceExport.downloadExport(projectId, {});

    await expect(download).rejects.toMatchObject({ code: 'network' });
  });
});
