import { act, screen } from '@testing-library/react-native';

import { emitTwoFixes, getStation } from '../../../test/support/launchServices';
import { pressButton } from '../../../test/support/renderApp';
import { computeDestination } from '../../src/utils/bearing';
import {
  advancePlayback,
  FIRST_TITLE,
  performGesture,
  renderPlayingStation,
  renderStationDetail,
  renderStationList,
  renderStationListOnTour,
} from './stationHarness';

const readText = (node) => (typeof node === 'string' ? node : node.children.map(readText).join(''));

/** Returns the visible texts that `runAction` re-renders: each render creates a props object. */
async function listRenderedTexts(runAction) {
  const previousProps = new Set(screen.getAllByText(/./).map((element) => element.props));
  await runAction();
  return screen
    .getAllByText(/./)
    .filter((element) => !previousProps.has(element.props))
    .map(readText);
}

describe('playback ticks', () => {
  it('re-render only the times on Station Detail', async () => {
    const app = await renderPlayingStation();

    const renderedTexts = await listRenderedTexts(() => advancePlayback(app, 6));

    expect(renderedTexts).toEqual(['0:06', '−1:34']);
  });

  it('re-render only the affected sentences on Transcript', async () => {
    const app = await renderPlayingStation();
    await pressButton('Transcript');

    const renderedTexts = await listRenderedTexts(() => advancePlayback(app, 26));

    expect(renderedTexts).toEqual([
      `Sentence 1 of ${FIRST_TITLE}`,
      `Sentence 2 of ${FIRST_TITLE}`,
      '−1:14',
    ]);
  });

  it('re-render only the details of the playing row on Station List', async () => {
    const app = await renderStationList();
    await pressButton('Play all');

    const renderedTexts = await listRenderedTexts(() => advancePlayback(app, 6));

    expect(renderedTexts).toEqual(['Playing · 1:34 left']);
  });
});

it('re-renders only distances on Station List for a fix', async () => {
  const app = await renderStationListOnTour();
  const coordinate = computeDestination(getStation(app, 'welcome'), {
    distanceM: 200,
    bearingDeg: 0,
  });

  const renderedTexts = await listRenderedTexts(() => act(() => emitTwoFixes(app, coordinate)));

  expect(renderedTexts).toEqual(screen.getAllByText(/ away$/).map(readText));
});

it('re-renders nothing for a drag that stays on the same photo', async () => {
  await renderStationDetail();

  const renderedTexts = await listRenderedTexts(() =>
    performGesture('carousel-swipe', { translationX: -40, velocityX: 0 }),
  );

  expect(renderedTexts).toEqual([]);
});
