import { expect, test } from './support/fixtures';

test.use({ previewQuery: { controls: 'visible' } });

test('airplane mode in the control panel survives a reload', async ({ page, app, devControls }) => {
  await app.openApp();
  await devControls.setOnline(false);

  await page.reload();
  await page.getByRole('button', { name: 'Preview controls' }).click();

  await expect(page.getByRole('switch', { name: 'Airplane mode' })).toBeChecked();
});
