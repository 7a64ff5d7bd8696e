import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCapture, buildReportFields } from '@workmark/domain/test/factories.js';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createReport } from '../../src/reports/reportActions.js';
import { createMemberDevice, createOwnerDevice, renderApp } from './support/renderApp.js';
import { fillFields, findButton, pressButton } from './support/userActions.js';

async function createProjectWithPhotos() {
  const device = await createOwnerDevice();
  const projectId = await device.createProject();
  const photoIds = [await device.capturePhoto(projectId), await device.capturePhoto(projectId, { stage: 'after' })];
  return { device, projectId, photoIds };
}

async function createProjectWithReport() {
  const { device, projectId, photoIds } = await createProjectWithPhotos();
  const { reportId } = await createReport(device, projectId);
  return { device, projectId, photoIds, reportId };
}

const openBuilder = ({ device, projectId }) => renderApp(device, { route: 'ReportBuilder', params: { projectId } });
const openPreview = ({ device, reportId }) => renderApp(device, { route: 'ReportPreview', params: { reportId } });

describe('Report Builder', () => {
  it('updates the estimated page count with the options', async () => {
    await openBuilder(await createProjectWithPhotos());
    await screen.findByText(/^3 pages · about \d+ KB · fits in an e-mail$/);

    fireEvent.press(screen.getByRole('switch', { name: 'Add evidence record' }));

    expect(await screen.findByText(/^2 pages/)).toBeOnTheScreen();
  });

  it('makes a report of the chosen photos only', async () => {
    const { device, projectId, photoIds } = await createProjectWithPhotos();
    await openBuilder({ device, projectId });

    await pressButton(/^Choose photos/);
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Before photo 1/ }));
    await pressButton('Done');
    await pressButton('Generate');

    await screen.findByText('Page 1 of 3');
    expect([...device.getState().reports.values()]).toMatchObject([{ photoIds: [photoIds[1]] }]);
  });

  it('says how many photos to deselect above the limit', async () => {
    const { device, projectId } = await createProjectWithPhotos();
    device.controls.setAirplaneMode(true);
    const captures = Array.from({ length: 200 }, () => buildCapture({ projectId }));
    await device
      .getServices()
      .store.commit(captures.map((capture) => ({ type: 'photo.create', recordId: capture.id, fields: { capture } })));

    await openBuilder({ device, projectId });

    expect(await screen.findByText('A report holds up to 200 photos. Deselect 2.')).toBeOnTheScreen();
  });

  it('names the limit of a summary that is too long', async () => {
    await openBuilder(await createProjectWithPhotos());

    await fillFields({ Summary: 'a'.repeat(5001) });
    await pressButton('Generate');

    expect(await screen.findByText(/^Use 5,?000 characters or fewer$/)).toBeOnTheScreen();
  });

  it('does not accept a name without a signature', async () => {
    await openBuilder(await createProjectWithPhotos());

    await pressButton(/^Customer sign-off/);
    await fillFields({ 'Customer’s name': 'Jane Sample' });
    await pressButton('Add signature');

    expect(await screen.findByText('Sign in the box to continue')).toBeOnTheScreen();
  });

  it('accepts a signature that is drawn with a native pan gesture', async () => {
    await openBuilder(await createProjectWithPhotos());
    await pressButton(/^Customer sign-off/);
    await fillFields({ 'Customer’s name': 'Jane Sample' });

    const strokeEvents = [20, 60, 100, 140].map((y) => ({ x: 50, y }));
    act(() => fireGestureHandler(getByGestureTestId('signature-stroke'), strokeEvents));
    await pressButton('Add signature');

    expect(await screen.findByText('Signed by Jane Sample')).toBeOnTheScreen();
  });

  it('explains a full disk, and keeps the summary', async () => {
    const { device, projectId } = await createProjectWithPhotos();
    await openBuilder({ device, projectId });
    await fillFields({ Summary: 'All circuits tested.' });
    device.controls.setDiskFull(true);

    await pressButton('Generate');
    await screen.findByText(/out of space.*Everything you entered is still here/);
    await pressButton('Go back');

    expect(await screen.findByLabelText('Summary')).toHaveDisplayValue('All circuits tested.');
  });
});

describe('Report Preview', () => {
  it('still shares a PDF that the viewer cannot show', async () => {
    const { device, reportId } = await createProjectWithReport();
    await openPreview({ device, reportId });
    fireEvent(await screen.findByTestId('pdf-view'), 'error', new Error('render failed'));
    await screen.findByText(/you can still save or share the PDF/);

    await pressButton('Share');

    await waitFor(() => expect(device.controls.sharedFiles).toHaveLength(1));
  });

  it('downloads a colleague’s report once the connection returns', async () => {
    const { device, reportId } = await createProjectWithReport();
    await device.syncAll();
    const officeDevice = await createMemberDevice(device, { role: 'office' });
    officeDevice.controls.setAirplaneMode(true);
    await openPreview({ device: officeDevice, reportId });
    await screen.findByText(/Connect to download it/);

    officeDevice.controls.setAirplaneMode(false);

    expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
  });

  it('says that a PDF is still on the phone that made it', async () => {
    const { device, projectId } = await createProjectWithPhotos();
    const reportId = await device.commit('report.create', randomUUID(), buildReportFields({ projectId }));

    await openPreview({ device, reportId });

    expect(await screen.findByText('Not uploaded yet')).toBeOnTheScreen();
  });
});

describe('the reports of a project', () => {
  async function openReportList({ device, projectId }) {
    await renderApp(device, { route: 'ProjectDetail', params: { projectId } });
    await pressButton('Reports 1');
  }

  it('lists a version with its author, date, photo count and size', async () => {
    await openReportList(await createProjectWithReport());

    expect(
      await findButton(/Version 1.*@acme\.example · \d+ \w{3} \d{4}.*2 photos · 3 pages · \d+ KB/),
    ).toBeOnTheScreen();
  });

  it('says when the project has changed since the last version', async () => {
    const { device, projectId, photoIds } = await createProjectWithReport();
    await openReportList({ device, projectId });

    await device.commit('annotation.update', photoIds[0], { caption: 'Cracked tile' });

    expect(await screen.findByText('This project has changed since version 1.')).toBeOnTheScreen();
  });
});
