import { act, screen } from '@testing-library/react-native';

import { flushPromises } from '../../../test/support/flushPromises';
import { getStation } from '../../../test/support/launchServices';
import { getButton, pressButton } from '../../../test/support/renderApp';
import {
  advancePlayback,
  getAudioStatus,
  renderPlayingStation,
  renderStationDetail,
} from './stationHarness';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => console.warn.mockRestore());

describe('with an intact pack', () => {
  async function renderDecoderFailure() {
    const app = await renderPlayingStation();
    await advancePlayback(app, 20);
    await act(async () => app.adapters.audio.failPlayback());
    await act(flushPromises);
    return app;
  }

  it('reports the failure', async () => {
    await renderDecoderFailure();

    expect(screen.getByText('Couldn’t play this story')).toBeVisible();
  });

  it('resumes at the same position on Retry', async () => {
    const app = await renderDecoderFailure();

    await pressButton('Retry');

    expect(getAudioStatus(app)).toMatchObject({ isPlaying: true, positionSec: 20 });
  });

  it('does not offer Repair', async () => {
    await renderDecoderFailure();

    expect(screen.queryByRole('button', { name: 'Repair' })).toBeNull();
  });

  it('offers Retry on Transcript', async () => {
    await renderDecoderFailure();

    await pressButton('Transcript');

    expect(getButton('Retry')).toBeVisible();
  });
});

describe('with a missing audio file', () => {
  async function renderLoadFailure() {
    const app = await renderStationDetail();
    app.adapters.fileSystem.deleteUri(getStation(app, 'welcome').audioUri);
    await pressButton('Play');
    await act(flushPromises);
    return app;
  }

  it('shows the progress of a repair', async () => {
    const app = await renderLoadFailure();
    const releaseFiles = app.adapters.host.holdAfterBytes(0);

    await pressButton('Repair');

    expect(screen.getByRole('progressbar', { name: 'Download progress' })).toBeVisible();
    releaseFiles();
    await act(flushPromises);
  });

  it('confirms a finished repair', async () => {
    await renderLoadFailure();

    await pressButton('Repair');

    expect(screen.getByText(/^The guide is repaired/)).toBeVisible();
  });

  it('plays after a repair', async () => {
    const app = await renderLoadFailure();
    await pressButton('Repair');

    await pressButton('Play');

    expect(getAudioStatus(app).isPlaying).toBe(true);
  });
});
