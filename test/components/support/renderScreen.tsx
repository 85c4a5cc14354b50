import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import * as rootLayout from '../../../app/_layout';
import { ServicesProvider } from '../../../contexts/ServicesContext';
import { createStandIn } from '../../stand-in/createStandIn';
import { FakeClock } from '../../stand-in/engine/clock';
import { ALL_GRANTED } from '../../stand-in/phone/phoneState';
import { MemoryDisk } from '../../stand-in/platform/MemoryDisk';
import { buildAppData } from '../../support/builders';
import { serializeStoredValues } from '../../support/storedValues';
import { dpad } from './dpad';
import { renderRouter } from './renderRouter';

const LOAD_TIMEOUT_MS = 30_000;

/** Returns a simulated phone with all access, and a wrapper that provides its services. */
function createPhone({ data = buildAppData(), state = {} }) {
  const disk = new MemoryDisk(serializeStoredValues(data));
  const standIn = createStandIn(new FakeClock(), { state: { ...ALL_GRANTED, ...state } });
  const services = {
    input: standIn.input,
    storage: disk.storage,
    files: disk.files,
    dpad,
    device: { model: 'Simulated phone', androidVersion: '16', appVersion: '1.0.0' },
  };
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>{children}</ServicesProvider>
  );
  return { standIn, wrapper };
}

/** Renders `element` as the only route of the root layout. */
export async function renderScreen(element, options = {}) {
  const { standIn, wrapper } = createPhone(options);
  renderRouter(
    { _layout: rootLayout, index: () => <View testID="route">{element}</View> },
    { wrapper },
  );
  await screen.findByTestId('route', {}, { timeout: LOAD_TIMEOUT_MS });
  return standIn;
}

/** Renders the routes of app/, starting at the first screen. */
export async function renderApp(options = {}) {
  const { wrapper } = createPhone(options);
  renderRouter('./app', { wrapper });
  await screen.findAllByRole('heading', {}, { timeout: LOAD_TIMEOUT_MS });
}
