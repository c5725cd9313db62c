import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { getStationVisit, playStation } from '../../../test/support/launchServices';
import { getButton, pressButton, pressElement } from '../../../test/support/renderApp';
import { findCueIndex } from '../../src/domain/transcript';
import {
  advancePlayback,
  FIRST_TITLE,
  getAudioStatus,
  renderPlayingStation,
  renderStationDetail,
} from './stationHarness';

const VIEWPORT_HEIGHT = 500;
const CUE_HEIGHT = 250;
const { scrollTo } = ScrollView.prototype;

const getSentence = (number) => getButton(`Sentence ${number} of ${FIRST_TITLE}`);
const getScrollView = () => screen.getByTestId('transcript');
const queryResumeButton = () => screen.queryByRole('button', { name: 'Follow the story' });
const fireLayout = (element, layout) => fireEvent(element, 'layout', { nativeEvent: { layout } });
const fireScroll = (y) =>
  fireEvent.scroll(getScrollView(), { nativeEvent: { contentOffset: { y } } });

async function renderPlayingTranscript() {
  const app = await renderPlayingStation();
  await pressButton('Transcript');
  fireLayout(getScrollView(), { height: VIEWPORT_HEIGHT });
  screen
    .getAllByRole('button', { name: /^Sentence/ })
    .forEach((sentence, index) =>
      fireLayout(sentence, { y: index * CUE_HEIGHT, height: CUE_HEIGHT }),
    );
  scrollTo.mockClear();
  return app;
}

describe('findCueIndex', () => {
  const cues = [
    { startSec: 1, endSec: 4 },
    { startSec: 5, endSec: 9 },
  ];

  it.each([
    ['before the first cue', 0, 0],
    ['between two cues', 4.5, 0],
    ['just short of a cue after a seek', 4.95, 1],
    ['after the last cue', 20, 1],
  ])('handles a position %s', (_, positionSec, expectedIndex) => {
    expect(findCueIndex(cues, positionSec)).toBe(expectedIndex);
  });
});

describe('following playback', () => {
  it('selects only the sentence being spoken', async () => {
    const app = await renderPlayingTranscript();

    await advancePlayback(app, 51);

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/^Sentence 3/);
  });

  it('scrolls to the sentence being spoken', async () => {
    const app = await renderPlayingTranscript();

    await advancePlayback(app, 51);

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 400, animated: true });
  });

  it.each([
    ['fits below the header', 100, 0],
    ['is taller than the viewport', 600, 300],
  ])('positions a first sentence that %s', async (_, height, expectedOffset) => {
    await renderPlayingTranscript();

    fireLayout(getSentence(1), { y: 300, height });

    expect(scrollTo).toHaveBeenLastCalledWith({ y: expectedOffset, animated: true });
  });

  it('continues through the events of its own scroll', async () => {
    const app = await renderPlayingTranscript();
    await advancePlayback(app, 51);

    [100, 300, 400].forEach(fireScroll);

    expect(queryResumeButton()).toBeNull();
  });

  it('stops when the reader drags', async () => {
    const app = await renderPlayingTranscript();
    fireEvent(getScrollView(), 'scrollBeginDrag');

    await advancePlayback(app, 51);

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('stops when the reader scrolls without a drag', async () => {
    await renderPlayingTranscript();

    fireScroll(200);

    expect(queryResumeButton()).toBeVisible();
  });

  it('scrolls back on "Follow the story"', async () => {
    const app = await renderPlayingTranscript();
    fireEvent(getScrollView(), 'scrollBeginDrag');
    await advancePlayback(app, 51);

    await pressButton('Follow the story');

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 400, animated: true });
  });

  it('resumes on a press of a sentence', async () => {
    await renderPlayingTranscript();
    fireEvent(getScrollView(), 'scrollBeginDrag');

    await pressElement(getSentence(2));

    expect(queryResumeButton()).toBeNull();
  });
});

it('seeks to a pressed sentence', async () => {
  const app = await renderPlayingTranscript();

  await pressElement(getSentence(3));

  expect(getAudioStatus(app).positionSec).toBe(50);
});

it('plays from a sentence pressed before Play', async () => {
  const app = await renderStationDetail();
  await pressButton('Transcript');
  await pressElement(getSentence(2));

  await pressButton('Play');

  expect(getAudioStatus(app)).toMatchObject({ isPlaying: true, positionSec: 25 });
});

it('marks the station visited with no playback', async () => {
  const app = await renderStationDetail();
  await pressButton('Transcript');

  await pressButton('Mark as visited');

  expect(getStationVisit(app, 'welcome').visited).toBe(true);
});

it.each([
  ['Plain narration.', 'Plain narration.'],
  ['', 'This recording has no transcript.'],
])('without cues, shows narration=%j as "%s"', async (narration, expectedText) => {
  const app = await renderStationDetail({ transcript: [], narration });
  await pressButton('Next');
  await pressButton('Play');
  await pressButton('Transcript');

  await act(() => playStation(app, 'welcome'));

  expect(screen.getByText(expectedText)).toBeVisible();
});
