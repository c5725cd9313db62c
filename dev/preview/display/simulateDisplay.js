import { colors } from '../../../client/src/theme';
import { simulateDimensions, simulateSafeAreaFrame } from './dimensions';
import { enableFontScaling } from './fontScaling';
import './phoneFrame.css';

function observeStore(store, listener) {
  listener(store.getState());
  store.subscribe(listener);
}

/** Gives the document a phone's frame, safe areas, text size and language. Call before rendering. */
export function simulateDisplay({ options, previewStores, settingsStore }) {
  const rootElement = document.documentElement;

  for (const [name, color] of Object.entries(colors)) {
    rootElement.style.setProperty(`--${name}`, color);
  }
  rootElement.classList.toggle('has-phone-insets', options.hasPhoneInsets);

  observeStore(previewStores.display, ({ fontScale }) => {
    rootElement.style.setProperty('--font-scale', fontScale);
  });
  observeStore(settingsStore, ({ lang }) => {
    rootElement.lang = lang ?? 'en';
  });

  enableFontScaling();
  simulateDimensions(previewStores.display);
  simulateSafeAreaFrame();
}
