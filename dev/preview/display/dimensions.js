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
