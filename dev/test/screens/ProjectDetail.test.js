import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildReportFields } from '@workmark/domain/test/factories.js';
import { BackHandler } from 'react-native';
import { listRenderedElements } from './support/listRenderedElements.js';
import { createMemberDevice, createOwnerDevice, renderApp } from './support/renderApp.js';
import { fillFields, findButton, pressButton } from './support/userActions.js';

let device;
let projectId;

beforeEach(async () => {
  device = await createOwnerDevice();
  projectId = await device.createProject();
});

function renderProject(viewingDevice = device) {
  return renderApp(viewingDevice, { route: 'ProjectDetail', params: { projectId } });
}

async function createEngineerDevice() {
  await device.syncAll();
  return createMemberDevice(device, { role: 'engineer' });
}

async function openSelectionSheet(actionName) {
  await pressButton('Select');
  await pressButton('All');
  await pressButton(actionName);
}

describe('the project menu', () => {
  it('restores the Reported status on Unarchive', async () => {
    await device.commit('report.create', device.getPlatform().crypto.createUuid(), buildReportFields({ projectId }));
    await device.commit('project.update', projectId, { archivedAt: '2027-01-08T10:00:00Z' });
    await renderProject();

    await pressButton('Project actions');
    await pressButton('Unarchive');

    expect(await screen.findByText('Reported')).toBeOnTheScreen();
  });

  it('deletes an empty project and returns to Projects', async () => {
    await renderProject();

    await pressButton('Project actions');
    await pressButton('Delete project');
    await pressButton('Delete');

    expect(await screen.findByText('No projects yet – create your first job.')).toBeOnTheScreen();
  });

  it('omits Delete for a project with a photo', async () => {
    await device.capturePhoto(projectId);
    await renderProject();

    await pressButton('Project actions');

    await findButton('Archive');
    expect(screen.queryByText('Delete project')).not.toBeOnTheScreen();
  });

  it('omits Delete for an engineer', async () => {
    await renderProject(await createEngineerDevice());

    await pressButton('Project actions');

    await findButton('Archive');
    expect(screen.queryByText('Delete project')).not.toBeOnTheScreen();
  });
});

it('loads the photos on Try again after a storage error', async () => {
  jest.spyOn(device.getServices().store, 'loadProjectPhotos').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await renderProject();

  await pressButton('Try again');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

describe('a selection', () => {
  let photoId;

  beforeEach(async () => {
    photoId = await device.capturePhoto(projectId);
  });

  it('takes a caption', async () => {
    await renderProject();
    await openSelectionSheet('Caption');

    await fillFields({ 'New caption': ' Cracked tile ' });
    await pressButton('Save caption');

    await screen.findByText('Caption saved on 1 photo');
    expect(device.getPhoto(photoId).annotation.caption).toBe('Cracked tile');
  });

  it('rejects a caption of 501 characters', async () => {
    await renderProject();
    await openSelectionSheet('Caption');

    await fillFields({ 'New caption': 'x'.repeat(501) });
    await pressButton('Save caption');

    expect(await screen.findByText('Use 500 characters or fewer')).toBeOnTheScreen();
  });

  it('is excluded from reports', async () => {
    await renderProject();
    await openSelectionSheet('Report');

    await pressButton('Leave out of reports');

    expect(await findButton(/^Before photo 1.*left out of reports$/)).toBeOnTheScreen();
  });

  it('is restored by Undo after a deletion', async () => {
    await renderProject();
    await openSelectionSheet('Delete');
    await pressButton('Delete 1 photo');
    await screen.findByText('No photos yet');

    await pressButton('Undo');

    expect(await findButton(/^Before photo 1/)).toBeOnTheScreen();
  });

  it("omits a colleague's photo from an engineer's move", async () => {
    const destinationId = await device.createProject({ title: 'Loft lights' });
    const engineer = await createEngineerDevice();
    const ownPhotoId = await engineer.capturePhoto(projectId);
    await renderProject(engineer);
    await openSelectionSheet('Move');
    await screen.findByText('1 photo that a colleague took will stay here.');

    await pressButton(/^Loft lights, /);

    await screen.findByText('1 photo moved to P-0002');
    expect(await engineer.listPhotos(destinationId)).toMatchObject([{ id: ownPhotoId }]);
  });

  it("explains why an engineer cannot delete a colleague's photo", async () => {
    await renderProject(await createEngineerDevice());

    await openSelectionSheet('Delete');

    expect(await screen.findByText('You can only delete photos you took')).toBeOnTheScreen();
  });

  it('ends on Android Back', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderProject();
    await pressButton('Select');
    await findButton('Cancel selection');
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(await findButton('Capture')).toBeOnTheScreen();
  });
});

describe('typing a caption', () => {
  beforeEach(async () => {
    await device.capturePhoto(projectId);
    await renderProject();
  });

  async function listLabelsRenderedByTyping(fieldLabel) {
    const field = await screen.findByLabelText(fieldLabel);
    const elements = listRenderedElements(() => fireEvent.changeText(field, 'Cracked tile'));
    return elements.map(({ props }) => props.accessibilityLabel);
  }

  it.each([
    ['Photo Detail', 'Caption', () => pressButton(/^Before photo 1/)],
    ['the selection sheet', 'New caption', () => openSelectionSheet('Caption')],
  ])('in %s re-renders no tile', async (_description, fieldLabel, openField) => {
    await openField();

    const renderedLabels = await listLabelsRenderedByTyping(fieldLabel);

    expect(renderedLabels).toContain(fieldLabel);
    expect(renderedLabels).not.toContainEqual(expect.stringMatching(/^Before(, 1 photo| photo 1)/));
  });
});
