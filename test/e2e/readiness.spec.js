import { expect, test } from './support/fixtures';

test('a visitor completes "Ready for your visit?" offline', async ({ page, app }) => {
  const expectCheck = (name) => expect(page.getByRole('status', { name })).toBeVisible();
  await app.installTulum();
  await app.disconnectNetwork();
  await app.getButton(/^Stations/).click();
  await app.getButton(/^2 · /).click();
  await app.getButton('Mark as visited').click();
  await app.getButton('Back').click();
  await app.getButton('Back').click();

  await test.step('the files are verified', async () => {
    await app.getButton(/^Ready for your visit\?/).click();
    await expectCheck('Guide on this phone: Done');
  });

  await test.step('location is requested', async () => {
    await expectCheck('Precise location: To do');
    await app.getButton('Allow location').click();
    await expectCheck('Precise location: Done');
  });

  await test.step('the sample plays', async () => {
    await app.getButton('Play sample').click();
    await expectCheck('Sound: Done');
    expect(await app.getPositionSec()).toBeGreaterThan(1);
  });

  await test.step('the station marked visited at home is reset', async () => {
    await expectCheck('A fresh start: To do. 1 station is already ticked.');
    await app.getButton('Reset visited').click();
    await app.getButton('Reset').click();
    await expectCheck('A fresh start: Done');
  });

  await expect(app.getText('You’re ready')).toBeVisible();
});
