import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { ServicesProvider } from './contexts/ServicesContext';
import { createDeviceServices } from './services/bindings/createDeviceServices';
import { installErrorHandler } from './services/bindings/installErrorHandler';

installErrorHandler();

const services = createDeviceServices();
const routes = require.context('./app');

function App() {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}

registerRootComponent(App);
