import { expect, test } from './support/fixtures';

test('Play all plays every story in order, offline, without location', async ({
  app,
  devControls,
  stations,
}) => {
  await app.installSite('Tulum');
  await app.disconnectNetwork();
  await app.getButton(/^Stations/).click();

  await app.getButton('Play all').click();
  for (const station of stations) {
    await app.expectAudioToAdvance(station);
    await devControls.skipToNarrationEnd();
  }

  await expect(app.getText('16 of 16 visited')).toBeVisible();
  await expect(app.getButton('Play all')).toBeVisible();

  await test.step('the location permission was never requested', async () => {
    await app.getButton('Back').click();
    await app.getButton(/^Ready for your visit\?/).click();
    await expect(app.getButton('Allow location')).toBeVisible();
  });
});
