import { screen } from '@testing-library/react-native';
import { createMemberDevice, createOwnerDevice, renderApp } from './support/renderApp.js';
import { fillFields, findButton, pressButton } from './support/userActions.js';

let device;
let customerId;
let siteId;

beforeEach(async () => {
  device = await createOwnerDevice();
  customerId = await device.createCustomer({ name: 'Zoë Hart', phone: '0113 496 0123', email: 'zoe@hart.example' });
  siteId = device.getPlatform().crypto.createUuid();
  await device.commit('site.create', siteId, { customerId, line1: '14 Mill Lane', town: 'Harrogate' });
  await device.syncAll();
});

function renderCustomer(viewingDevice = device) {
  return renderApp(viewingDevice, { route: 'CustomerDetail', params: { customerId } });
}

it('filters the list by a name typed without its accent', async () => {
  await device.createCustomer({ name: 'Oakfield House' });
  await renderApp(device, { route: 'Customers' });

  await fillFields({ 'Search customers': 'ZOE H' });

  expect(await findButton(/^Zoë Hart, /)).toBeOnTheScreen();
  expect(screen.queryByText('Oakfield House')).not.toBeOnTheScreen();
});

describe('Customer Form', () => {
  it('opens the customer that it created', async () => {
    await renderApp(device, { route: 'CustomerForm' });
    await fillFields({ 'Customer name': '  Oakfield   House ' });

    await pressButton('Add customer');

    expect(await screen.findByRole('heading', { name: 'Oakfield House' })).toBeOnTheScreen();
  });

  it('keeps a concurrent edit of another field', async () => {
    await renderApp(device, { route: 'CustomerForm', params: { customerId } });
    await fillFields({ 'Contact name': 'Dana' });
    await device.commit('customer.update', customerId, { phone: '07700 900123' });

    await pressButton('Save');

    await screen.findByText('Customer saved');
    expect(device.getState().customers.get(customerId)).toMatchObject({ contactName: 'Dana', phone: '07700 900123' });
  });
});

describe('Customer Detail', () => {
  it.each([
    ['Call 0113 496 0123', 'tel:01134960123'],
    ['E-mail zoe@hart.example', 'mailto:zoe@hart.example'],
  ])('opens "%s" as %s', async (buttonName, expectedUrl) => {
    await renderCustomer();

    await pressButton(buttonName);

    expect(device.controls.openedUrls).toEqual([expectedUrl]);
  });

  it('shows a message when the device cannot open a tel URL', async () => {
    jest.spyOn(device.getPlatform().device, 'openUrl').mockRejectedValue(new Error('Unable to open URL'));
    await renderCustomer();

    await pressButton(/^Call /);

    expect(await screen.findByText('This device can’t make calls.')).toBeOnTheScreen();
  });

  it('deletes a customer without projects', async () => {
    await renderCustomer();

    await pressButton('Customer actions');
    await pressButton('Delete customer');
    await pressButton('Delete');

    await screen.findByText('Customer deleted');
    expect(device.getState().customers.get(customerId).deletedAt).not.toBeNull();
  });

  it('omits Delete for an engineer', async () => {
    await renderCustomer(await createMemberDevice(device));

    await pressButton('Customer actions');

    await findButton('Edit');
    expect(screen.queryByText('Delete customer')).not.toBeOnTheScreen();
  });
});

describe('Site Form', () => {
  it('adds a site with its postcode in capitals', async () => {
    await renderCustomer();
    await pressButton('Add site');
    await fillFields({ 'Site address': '2 Grove Road', Town: 'Ilkley', Postcode: ' ls29 9pf' });

    await pressButton('Save');

    expect(await findButton('2 Grove Road, Ilkley LS29 9PF')).toBeOnTheScreen();
  });

  it('edits a site', async () => {
    await renderCustomer();
    await pressButton(/^14 Mill Lane, /);
    await fillFields({ Town: 'Otley' });

    await pressButton('Save');

    expect(await findButton('14 Mill Lane, Otley')).toBeOnTheScreen();
  });

  it('removes a site without projects', async () => {
    await renderCustomer();
    await pressButton(/^14 Mill Lane, /);

    await pressButton('Remove site');
    await pressButton('Remove');

    expect(await screen.findByText(/^No sites yet/)).toBeOnTheScreen();
  });

  it('explains why a site with a project cannot be removed', async () => {
    await device.createProject({ customerId, siteId });
    await renderApp(device, { route: 'SiteForm', params: { siteId } });

    await pressButton('Remove site');

    expect(await screen.findByText(/^1 project is at this address/)).toBeOnTheScreen();
  });

  it('omits Remove for an engineer', async () => {
    await renderApp(await createMemberDevice(device), { route: 'SiteForm', params: { siteId } });

    await findButton('Save');
    expect(screen.queryByText('Remove site')).not.toBeOnTheScreen();
  });
});
