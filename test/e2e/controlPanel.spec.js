import { expect, test } from './support/fixtures';

test('airplane mode in the control panel survives a reload', async ({
  page,
  openApp,
  devControls,
}) => {
  await openApp({ controls: 'visible' });
  await devControls.setOnline(false);

  await page.reload();
  await page.getByRole('button', { name: 'Preview controls' }).click();

  await expect(page.getByRole('switch', { name: 'Airplane mode' })).toBeChecked();
});
