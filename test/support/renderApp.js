import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../client/App';
import { flushPromises } from './flushPromises';
import { relaunchServices, SITE_ID } from './launchServices';

/** Renders the whole app on the services of `app`, and returns `app`. */
export async function renderApp(app) {
  render(<App services={app.services} />);
  await act(flushPromises);
  return app;
}

/** Unmounts the app and renders it again on new services, as after process death. */
export async function relaunchApp(app) {
  screen.unmount();
  return renderApp(await relaunchServices(app));
}

/** Presses `element` and waits for the services' response. */
export async function pressElement(element) {
  fireEvent.press(element);
  await act(flushPromises);
}

export const getButton = (name) => screen.getByRole('button', { name });

export const pressButton = (name) => pressElement(getButton(name));

export const pressRadio = (name) => pressElement(screen.getByRole('radio', { name }));

// A tab has the role "button" on iOS and "tab" on Android.
export const pressTab = (name) => pressElement(screen.getByLabelText(name));

/** Opens Tulum from Sites. */
export const openSiteDetail = () => pressButton(/Tagline of Tulum/);

/** Starts the tour of Tulum from Sites. */
export async function openTourMap() {
  await openSiteDetail();
  await pressButton('Start tour');
}

/** Opens the station list of Tulum from Sites, with no tour. */
export async function openStationList() {
  await openSiteDetail();
  await pressButton('Stations');
}

export async function openFeedback() {
  await pressTab('Settings');
  await pressButton('Feedback');
}

export function markStationsVisited(app, stationIds) {
  return act(async () => stationIds.forEach((id) => app.services.visits.markVisited(SITE_ID, id)));
}
