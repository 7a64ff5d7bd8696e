import { expect, test } from './support/fixtures.js';

async function requestCodeInFrame(page) {
  const app = page.getByTitle('Workmark', { exact: true }).contentFrame();
  await app.getByRole('textbox', { name: 'E-mail' }).fill('sam@acme.example');
  await app.getByRole('button', { name: 'Send code' }).click();
  return app;
}

test('shows the app alone in a narrow window', async ({ device, page }) => {
  await page.goto(device.previewUrl);

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('shows the sign-in code in the panel’s mailbox', async ({ device, page }) => {
    await page.goto(device.previewUrl);

    await requestCodeInFrame(page);

    await expect(page.getByRole('region', { name: 'Mailbox' }).getByRole('button', { name: /^\d{6}$/ })).toBeVisible();
  });

  for (const switchLabel of ['Airplane mode', 'Offline']) {
    test(`the ${switchLabel} switch disconnects the framed app`, async ({ device, page }) => {
      await page.goto(device.previewUrl);
      await page.getByRole('switch', { name: switchLabel, exact: true }).check();

      const app = await requestCodeInFrame(page);

      await expect(app.getByText("Can't reach the server, try again")).toBeVisible();
    });
  }
});
