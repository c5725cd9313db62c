import { fireEvent, screen } from '@testing-library/react-native';

import { getButton, pressButton, pressRadio } from '../../../test/support/renderApp';
import {
  advancePlayback,
  FIRST_TITLE,
  getAudioStatus,
  getHeading,
  getSeekBar,
  renderPlayingStation,
  renderStationDetail,
} from './stationHarness';

const getSlider = () => screen.getByTestId('seek-slider', { includeHiddenElements: true });

function fireSliderEvent(eventName, value) {
  fireEvent(getSlider(), `RNCSlider${eventName}`, { nativeEvent: { value } });
}

describe('buttons', () => {
  it('plays nothing on opening', async () => {
    const app = await renderStationDetail();

    expect(app.adapters.audio.history).toEqual([]);
  });

  it('plays the station', async () => {
    const app = await renderStationDetail();

    await pressButton('Play');

    expect(getAudioStatus(app)).toMatchObject({ title: FIRST_TITLE, isPlaying: true });
  });

  it('pauses the station', async () => {
    const app = await renderPlayingStation();

    await pressButton('Pause');

    expect(getAudioStatus(app).isPlaying).toBe(false);
  });

  it.each([
    ['Forward 15 seconds', 20, 35],
    ['Back 15 seconds', 20, 5],
    ['Back 15 seconds', 10, 0],
    ['Forward 15 seconds', 95, 98],
  ])('%s seeks from %d s to %d s', async (buttonName, startSec, expectedSec) => {
    const app = await renderPlayingStation();
    await advancePlayback(app, startSec);

    await pressButton(buttonName);

    expect(getAudioStatus(app).positionSec).toBe(expectedSec);
  });

  it.each([0.75, 1.25, 1.5])('sets the playback rate to %d', async (rate) => {
    const app = await renderPlayingStation();

    await pressButton('Playback speed: 1×');
    await pressRadio(`${rate}×`);

    expect(app.adapters.audio.getRate()).toBe(rate);
  });

  it('adds Pause to the title bar once the image is scrolled away', async () => {
    await renderPlayingStation();

    fireEvent.scroll(getHeading('Background'), { nativeEvent: { contentOffset: { y: 900 } } });

    expect(screen.getAllByRole('button', { name: 'Pause' })).toHaveLength(2);
  });
});

describe('seek bar', () => {
  it('follows playback', async () => {
    const app = await renderPlayingStation();

    await advancePlayback(app, 32);

    expect(getSeekBar()).toHaveTextContent('0:32−1:08');
  });

  it('stays at the dragged position while playback advances', async () => {
    const app = await renderPlayingStation();
    fireSliderEvent('SlidingStart', 0);
    fireSliderEvent('ValueChange', 60);

    await advancePlayback(app, 3);

    expect(getSlider()).toHaveProp('value', 60);
  });

  it('follows playback from the released position', async () => {
    const app = await renderPlayingStation();
    fireSliderEvent('SlidingStart', 0);
    fireSliderEvent('SlidingComplete', 60);

    await advancePlayback(app, 3);

    expect(getSlider()).toHaveProp('value', 63);
  });

  it('ignores a value change outside a drag', async () => {
    const app = await renderPlayingStation();
    fireSliderEvent('ValueChange', 60);

    await advancePlayback(app, 3);

    expect(getSlider()).toHaveProp('value', 3);
  });

  it.each([
    ['increment', '0:35 of 1:40'],
    ['decrement', '0:05 of 1:40'],
  ])('seeks on the %s action of a screen reader', async (actionName, expectedText) => {
    const app = await renderPlayingStation();
    await advancePlayback(app, 20);

    fireEvent(getSeekBar(), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getSeekBar()).toHaveAccessibilityValue({ text: expectedText });
  });

  it('shows the saved position of a station that is not in the player', async () => {
    const app = await renderPlayingStation();
    await advancePlayback(app, 42);
    await pressButton('Next');
    await pressButton('Play');

    await pressButton('Previous');

    expect(getSeekBar()).toHaveAccessibilityValue({ text: '0:42 of 1:40' });
  });

  it('starts from a position chosen before Play', async () => {
    const app = await renderStationDetail();
    fireSliderEvent('SlidingComplete', 60);

    await pressButton('Play');

    expect(getAudioStatus(app).positionSec).toBe(60);
  });
});

describe('read-along card', () => {
  it('highlights the sentence being spoken', async () => {
    const app = await renderPlayingStation();

    await advancePlayback(app, 51);

    expect(screen.getByTestId('current-cue')).toHaveTextContent(`Sentence 3 of ${FIRST_TITLE}`);
  });

  it('opens the transcript', async () => {
    await renderStationDetail();

    await pressButton('Read along');

    expect(getHeading('Transcript')).toBeVisible();
  });

  it('shows the plain narration of a recording without cues', async () => {
    await renderStationDetail({ transcript: [], narration: 'Plain narration.' });

    expect(getButton('Read along')).toHaveTextContent('Plain narration.');
  });

  it('is absent for a recording without text', async () => {
    await renderStationDetail({ transcript: [] });

    expect(screen.queryByRole('button', { name: 'Read along' })).toBeNull();
  });
});
