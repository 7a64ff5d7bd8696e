import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createMemberDevice, createOwnerDevice, renderApp } from './support/renderApp.js';
import { fillFields, findButton, pressButton } from './support/userActions.js';

let device;

beforeEach(async () => {
  device = await createOwnerDevice();
});

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

describe('Projects', () => {
  it('shows the pending upload count on the card', async () => {
    device.controls.setAirplaneMode(true);
    await device.capturePhoto(await device.createProject());

    await renderApp(device);

    expect(await findButton('Kitchen rewire, P-0001, J. Sample, 1 photo, 1 to upload')).toBeOnTheScreen();
  });

  it('opens Uploads from the sync chip', async () => {
    await renderApp(device);

    await pressButton('Uploads: Up to date');

    expect(await screen.findByRole('heading', { name: 'Uploads' })).toBeOnTheScreen();
  });

  it('shows the error of a pull to refresh without a connection', async () => {
    await device.createProject();
    device.controls.setAirplaneMode(true);
    await renderApp(device);

    pullToRefresh();

    expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
  });

  it('opens a project beside the list on a tablet', async () => {
    await device.createProject({ title: 'Kitchen rewire' });
    await device.createProject({ title: 'Loft lights' });
    await renderApp(device, { isTablet: true });

    await pressButton(/^Kitchen rewire, /);

    expect(await screen.findByRole('heading', { name: 'Kitchen rewire' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });

  it('keeps the tablet pane on its project when a newer project is added', async () => {
    await device.createProject({ title: 'Kitchen rewire' });
    await renderApp(device, { isTablet: true });
    await findButton('Project actions');

    await device.createProject({ title: 'Loft lights' });

    await findButton('In progress 2');
    expect(screen.getByRole('heading', { name: 'Kitchen rewire' })).toBeOnTheScreen();
  });
});

describe('a reference that a sync replaced', () => {
  const NOTICE = 'P-0001 is now P-0002';
  let creator;

  beforeEach(async () => {
    creator = await createMemberDevice(device);
    creator.controls.setAirplaneMode(true);
    await creator.createProject({ title: 'Loft lights' });
    await device.createProject();
    await device.syncAll();
    creator.controls.setAirplaneMode(false);
    await creator.syncAll();
    await device.syncAll();
  });

  it('is shown to the creator until acknowledged', async () => {
    await renderApp(creator);
    await screen.findByText(NOTICE);

    await pressButton('Got it');

    await waitFor(() => expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen());
  });

  it('is not shown to another member', async () => {
    await renderApp(device);

    await findButton(/^Loft lights, P-0002/);
    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
  });
});

describe('Project Form', () => {
  async function createCustomerWithSite() {
    const customerId = await device.createCustomer({ name: 'J. Sample' });
    const siteId = device.getPlatform().crypto.createUuid();
    await device.commit('site.create', siteId, { customerId, line1: '14 Mill Lane', town: 'Harrogate' });
    return { customerId, siteId };
  }

  it('commits the customer, the site and the project as one storage batch', async () => {
    device.controls.setAirplaneMode(true);
    await renderApp(device, { route: 'ProjectForm' });
    await fillFields({
      'Job title': 'Loft lights',
      Customer: 'Oakfield',
      'Site address': '2 Grove Road',
      Town: 'Ilkley',
    });
    device.controls.resetStorageCounters();

    await pressButton('Create project');

    await screen.findByText('2 Grove Road, Ilkley');
    expect(device.controls.getStorageCounters().writeBatchCount).toBe(1);
  });

  it('keeps the typed text when the disk is full', async () => {
    await renderApp(device, { route: 'ProjectForm' });
    await fillFields({ 'Job title': 'Loft lights', Customer: 'Oakfield' });
    device.controls.setDiskFull(true);

    await pressButton('Create project');

    expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Loft lights');
  });

  it('asks before discarding typed text', async () => {
    await renderApp(device, { route: 'ProjectForm' });
    await fillFields({ Town: 'Ilkley' });

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('opens the new project beside the list on a tablet', async () => {
    await device.createProject();
    await renderApp(device, { route: 'ProjectForm', isTablet: true });
    await fillFields({ 'Job title': 'Loft lights', Customer: 'Oakfield' });

    await pressButton('Create project');

    expect(await screen.findByRole('heading', { name: 'Loft lights' })).toBeOnTheScreen();
    expect(await findButton(/^Loft lights, /)).toBeSelected();
  });

  it('offers the sites of a customer whose name is typed in full', async () => {
    await createCustomerWithSite();
    await renderApp(device, { route: 'ProjectForm' });

    await fillFields({ Customer: 'j sample' });

    expect(await screen.findByRole('radio', { name: '14 Mill Lane, Harrogate' })).toBeOnTheScreen();
  });

  it('clears the site when the customer of a project changes', async () => {
    const projectId = await device.createProject(await createCustomerWithSite());
    const otherCustomerId = await device.createCustomer({ name: 'Oakfield' });
    await renderApp(device, { route: 'ProjectForm', params: { projectId } });

    await pressButton('Change customer');
    await pressButton('Choose Oakfield');
    await pressButton('Save');

    await screen.findByText('Project saved');
    expect(device.getState().projects.get(projectId)).toMatchObject({ customerId: otherCustomerId, siteId: null });
  });
});
