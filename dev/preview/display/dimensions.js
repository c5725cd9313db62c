import { Dimensions } from 'react-native';

import { createEmitter } from '../../../client/src/utils/createEmitter';

/**
 * Makes Dimensions and useWindowDimensions describe the simulated phone. react-native-web reports
 * the browser window with a fontScale of 1, and its Dimensions.set throws in a browser.
 */
export function simulateDimensions(displayStore) {
  const emitter = createEmitter();
  let metrics;

  function updateMetrics() {
    metrics = {
      width: document.body.clientWidth,
      height: document.body.clientHeight,
      scale: window.devicePixelRatio,
      fontScale: displayStore.getState().fontScale,
    };
    emitter.emit({ window: metrics, screen: metrics });
  }

  updateMetrics();
  displayStore.subscribe(updateMetrics);
  window.addEventListener('resize', updateMetrics);

  Object.assign(Dimensions, {
    get: () => metrics,
    addEventListener: (_type, listener) => ({ remove: emitter.subscribe(listener) }),
    removeEventListener: (_type, listener) => emitter.unsubscribe(listener),
  });
}

/**
 * Makes useSafeAreaFrame describe the simulated phone. react-native-safe-area-context measures the
 * root element, and measures again only when a transition of its probe element ends.
 */
export function simulateSafeAreaFrame() {
  Object.defineProperties(document.documentElement, {
    offsetWidth: { get: () => document.body.clientWidth },
    offsetHeight: { get: () => document.body.clientHeight },
  });
  window.addEventListener('resize', () => {
    const probeElement = document.querySelector('body > div[style*="safe-area-inset-top"]');
    probeElement?.dispatchEvent(new Event('webkitTransitionEnd'));
  });
}
