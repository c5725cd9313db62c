/** Creates the app's locators. `t` translates the labels that they build. */
export function createLocators(page, t) {
  /** A string must equal the whole accessible name. */
  const getButton = (name) => page.getByRole('button', { name, exact: true });

  const getPinByKey = (key, { order }) =>
    getButton(new RegExp(`^${t(key, { number: order, title: '.+' })}$`));
  const getVisitedPin = (station) => getPinByKey('tourMap.pin.visited', station);

  return {
    getButton,
    getHeading: (name) => page.getByRole('heading', { name, exact: true }),
    // The screens under the current one stay in the document.
    getText: (text) => page.getByText(text).filter({ visible: true }),
    getPin: (station) => getVisitedPin(station).or(getPinByKey('tourMap.pin.unvisited', station)),
    getVisitedPin,
  };
}
