import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceAdapters } from './src/adapters/createDeviceAdapters';
import { createServices } from './src/services/createServices';

// The services exist outside React, because the location task can run with no component mounted.
const services = createServices(createDeviceAdapters());

registerRootComponent(() => <App services={services} />);
