import { screen, waitFor, within } from '@testing-library/react-native';
import { createOwnerDevice, renderApp } from './support/renderApp.js';
import { fillFields, pressButton } from './support/userActions.js';

describe('Branding', () => {
  it('shows a typed address in the sample header', async () => {
    await renderApp(await createOwnerDevice(), { route: 'Branding' });

    await fillFields({ 'Company address': 'Unit 4, Canal Road' });

    expect(
      await within(screen.getByLabelText('Sample report header')).findByText('Unit 4, Canal Road'),
    ).toBeOnTheScreen();
  });

  it('keeps the typed text when the disk is full', async () => {
    const device = await createOwnerDevice();
    await renderApp(device, { route: 'Branding' });
    await fillFields({ 'Footer text': 'Guaranteed for 12 months' });
    device.controls.setDiskFull(true);

    await pressButton('Save');

    expect(await screen.findByText(/This device is out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Footer text')).toHaveDisplayValue('Guaranteed for 12 months');
  });

  it('asks before discarding typed text', async () => {
    await renderApp(await createOwnerDevice(), { route: 'Branding' });
    await fillFields({ Phone: '0113 496 0123' });

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('restores typed text after the app was killed with the image picker open', async () => {
    const device = await createOwnerDevice();
    const pickImages = jest
      .spyOn(device.getPlatform().imagePicker, 'pickImages')
      .mockReturnValue(new Promise(() => {}));
    await renderApp(device, { route: 'Branding' });
    await fillFields({ Phone: '0113 496 0123' });
    await pressButton('Add logo');
    await waitFor(() => expect(pickImages).toHaveBeenCalled());
    screen.unmount();

    await device.restart();
    await renderApp(device, { route: 'Branding' });

    expect(await screen.findByDisplayValue('0113 496 0123')).toBeOnTheScreen();
  });
});
