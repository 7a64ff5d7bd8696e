// Registers one Playwright test for each variant of each scenario in scenarios/.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from '../support/fixtures.js';
import { enlargeText, waitUntilStable } from './pageScripts.js';
import { VARIANTS } from './variants.js';

function registerVariant(scenario, variantName) {
  const { viewport, suffix, colorSchemes, textScale } = VARIANTS[variantName];

  test(`scenario ${scenario.name} as ${variantName}`, async ({ backend, device, openDevice, page }) => {
    await page.setViewportSize(viewport);
    if (textScale) await page.addInitScript(enlargeText, textScale);
    await scenario.run({ backend, device, openDevice, page, isTablet: ['tablet', 'portrait'].includes(variantName) });

    for (const colorScheme of colorSchemes) {
      const fileName = `${scenario.name}-${suffix}-${colorScheme}.png`;
      await page.emulateMedia({ colorScheme });
      await page.evaluate(waitUntilStable);
      await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, fileName) });
    }
  });
}

for (const fileName of await readdir(path.join(import.meta.dirname, 'scenarios'))) {
  const { scenarios } = await import(`./scenarios/${fileName}`);
  for (const scenario of scenarios) {
    for (const variantName of scenario.variants ?? ['phone']) registerVariant(scenario, variantName);
  }
}
