import { registerRootComponent } from 'expo';
import { AccessibilityInfo } from 'react-native';

import App from '../client/App';
import { createServices } from '../client/src/services/createServices';
import { createPreviewAdapters } from './preview/adapters/createPreviewAdapters';
import { createDevControls } from './preview/createDevControls';
import { createPreviewStores } from './preview/createPreviewStores';
import { simulateDisplay } from './preview/display/simulateDisplay';
import { mountControlPanel } from './preview/panel/mountControlPanel';
import { parsePreviewOptions } from './preview/parsePreviewOptions';

// react-native-web lacks this method, which moves a phone's screen reader focus.
AccessibilityInfo.sendAccessibilityEvent = () => {};

const options = parsePreviewOptions(window.location.href);
const previewStores = createPreviewStores(options);
const adapters = createPreviewAdapters({ catalogueUrl: options.catalogueUrl, previewStores });
const services = createServices(adapters);
const devControls = createDevControls({ adapters, services, previewStores });

window.devControls = devControls;
simulateDisplay({ options, previewStores, settingsStore: services.stores.settings });
if (options.hasControlPanel) {
  mountControlPanel({ devControls, previewStores, appStores: services.stores });
}

registerRootComponent(() => <App services={services} />);
