import { expect, test } from './support/fixtures';

// Wide enough for the control panel to stand beside the phone.
test.use({ viewport: { width: 1000, height: 892 }, previewQuery: { controls: 'visible' } });

test('a visitor hears all 16 stations of Tulum on an offline walk', async ({
  page,
  app,
  server,
  stations,
}) => {
  test.slow();
  const panel = page.getByRole('complementary', { name: 'Preview controls' });
  await app.installTulum();
  await server.block();
  await panel.getByRole('switch', { name: 'Airplane mode' }).check();
  await app.startTour();

  await panel.getByText('16×').click();
  await panel.getByRole('button', { name: 'Walk the route' }).click();
  for (const station of stations) {
    await test.step(`${station.order}. ${station.title}`, async () => {
      await app.expectAudioToAdvance(station);
      await panel.getByRole('button', { name: 'Skip to the end of this story' }).click();
      await app.expectVisited(station);
    });
  }

  await expect(app.getHeading('Tour complete')).toBeVisible();
  await expect(app.getText(/^You visited 16 stations/)).toBeVisible();
});
