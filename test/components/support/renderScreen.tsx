import { renderRouter, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import * as rootLayout from '../../../app/_layout';
import { ServicesProvider } from '../../../contexts/ServicesContext';
import { SECTIONS, serializeSection, STORAGE_KEYS } from '../../../services/storage/storedFormat';
import { createStandIn } from '../../stand-in/createStandIn';
import { FakeClock } from '../../stand-in/engine/clock';
import { ALL_GRANTED } from '../../stand-in/phone/phoneState';
import { MemoryDisk } from '../../stand-in/platform/MemoryDisk';
import { buildAppData } from '../../support/builders';
import { dpad } from './dpad';

const LOAD_TIMEOUT_MS = 30_000;

/** Renders `element` as the only route of the root layout, on a simulated phone with all access. */
export async function renderScreen(element, { data = buildAppData(), state = {} } = {}) {
  const disk = new MemoryDisk();
  for (const section of SECTIONS) {
    disk.storedValues.set(STORAGE_KEYS[section], serializeSection(data, section));
  }
  const standIn = createStandIn(new FakeClock(), { state: { ...ALL_GRANTED, ...state } });
  const services = { input: standIn.input, storage: disk.storage, files: disk.files, dpad };

  renderRouter(
    { _layout: rootLayout, index: () => <View testID="route">{element}</View> },
    {
      wrapper: ({ children }) => (
        <ServicesProvider services={services}>{children}</ServicesProvider>
      ),
    },
  );
  await screen.findByTestId('route', {}, { timeout: LOAD_TIMEOUT_MS });
  return standIn;
}
