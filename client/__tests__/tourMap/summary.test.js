import { act, screen } from '@testing-library/react-native';

import { installFakeTimers } from '../../../test/support/installFakeTimers';
import {
  finishNarration,
  getTulumTour,
  launchWithPack,
  playStation,
} from '../../../test/support/launchServices';
import { markStationsVisited, pressButton } from '../../../test/support/renderApp';
import { emitFixNear, renderTourMap } from './renderTourMap';

installFakeTimers();

const listStationIds = (app) => getTulumTour(app).stations.map(({ id }) => id);

async function renderFinishedTour({ missedIds }) {
  const app = await renderTourMap();
  await act(() => playStation(app, 'south-gate'));
  await markStationsVisited(
    app,
    listStationIds(app).filter((id) => !missedIds.includes(id)),
  );
  await act(() => finishNarration(app));
  return app;
}

describe('tour summary', () => {
  it('totals what was heard', async () => {
    await renderFinishedTour({ missedIds: [] });

    expect(screen.getByText(/^You visited 16 stations and heard 27\smin/)).toBeOnTheScreen();
  });

  it('waits for the narration to end', async () => {
    const app = await renderTourMap();
    await act(() => playStation(app, 'castillo'));

    await markStationsVisited(app, listStationIds(app));

    expect(screen.queryByText('Tour complete')).toBeNull();
  });

  it('opens when every station is marked visited manually', async () => {
    const app = await renderTourMap();

    await markStationsVisited(app, listStationIds(app));

    expect(screen.getByText('Tour complete')).toBeOnTheScreen();
  });

  it('plays a missed station', async () => {
    const app = await renderFinishedTour({ missedIds: ['castillo'] });

    await pressButton('Play El Castillo');

    expect(app.adapters.audio.getStatus()).toMatchObject({ title: 'El Castillo', isPlaying: true });
  });

  it('returns with the remaining stations after a missed one', async () => {
    const app = await renderFinishedTour({ missedIds: ['cove', 'castillo'] });
    await pressButton('Play El Castillo');

    await act(() => finishNarration(app));

    expect(screen.getByText('1 story you missed')).toBeOnTheScreen();
  });

  it('opens again when the final station ends a second time', async () => {
    const app = await renderFinishedTour({ missedIds: ['castillo'] });
    await pressButton('Close');
    await act(() => playStation(app, 'south-gate'));

    await act(() => finishNarration(app));

    expect(screen.getByText('You’ve reached the end')).toBeOnTheScreen();
  });

  it('links to Feedback', async () => {
    await renderFinishedTour({ missedIds: [] });

    await pressButton('Send feedback');

    expect(screen.getByText('How was it?')).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await renderFinishedTour({ missedIds: [] });

    await pressButton('Close');

    expect(screen.queryByText('Tour complete')).toBeNull();
  });

  it('reopens from the all-visited card', async () => {
    await renderFinishedTour({ missedIds: [] });
    await pressButton('Close');

    await pressButton(/See your tour summary/);

    expect(screen.getByText('Tour complete')).toBeOnTheScreen();
  });
});

describe('a tour that starts with every station visited', () => {
  async function renderVisitedTour() {
    const app = await launchWithPack();
    await markStationsVisited(app, listStationIds(app));
    await renderTourMap(app);
  }

  it('does not open the summary', async () => {
    await renderVisitedTour();

    expect(screen.queryByText('Tour complete')).toBeNull();
  });

  it('leads to the first station after the offered reset', async () => {
    await renderVisitedTour();
    await pressButton('Reset visited');

    await pressButton('Reset');

    expect(screen.getByTestId('next-station')).toHaveTextContent(/1 · Welcome/);
  });
});

describe('an ended tour', () => {
  it('leaves the map rendered for the exit transition', async () => {
    const app = await renderTourMap();
    await emitFixNear(app, 'welcome', { distanceM: 5000 });

    await act(() => app.services.tour.endTour());

    expect(screen.getByTestId('plan-map')).toBeOnTheScreen();
  });
});
