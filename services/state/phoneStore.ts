import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ActionContext } from '../actions/types';
import type { InputService, InstalledApp, RecordedKeyEvent } from '../input/InputService';
import type { ServiceState } from '../input/serviceState';
import { getKeyDefinition } from '../keys/catalogue';

export type PhoneState = {
  serviceState: ServiceState;
  /** Undefined until the list has loaded. */
  installedApps?: InstalledApp[];
  lastUnrecognisedKey?: RecordedKeyEvent;
};

export type PhoneStore = StoreApi<PhoneState>;

export function createPhoneStore(serviceState: ServiceState): PhoneStore {
  return createStore<PhoneState>(() => ({ serviceState }));
}

/** The bridge returns new objects each time. Reusing equal ones keeps selectors from re-rendering. */
function reuseEqualValue<Value>(previous: Value, next: Value): Value {
  return JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}

function setServiceState(store: PhoneStore, next: ServiceState): void {
  const previous = store.getState().serviceState;
  const serviceState = {
    ...next,
    grantedAccesses: reuseEqualValue(previous.grantedAccesses, next.grantedAccesses),
    activeLayers: reuseEqualValue(previous.activeLayers, next.activeLayers),
    hiddenLayoutIds: reuseEqualValue(previous.hiddenLayoutIds, next.hiddenLayoutIds),
    screen: reuseEqualValue(previous.screen, next.screen),
    inputDevices: reuseEqualValue(previous.inputDevices, next.inputDevices),
    keyImitation: reuseEqualValue(previous.keyImitation, next.keyImitation),
  };
  store.setState({ serviceState: reuseEqualValue(previous, serviceState) });
}

/** Reads what can change with no event, such as an access or an app. A failed read changes nothing. */
export async function refreshPhoneState(store: PhoneStore, input: InputService): Promise<void> {
  await Promise.allSettled([
    input.getState().then((serviceState) => setServiceState(store, serviceState)),
    input.listApps().then((apps) => {
      store.setState({ installedApps: reuseEqualValue(store.getState().installedApps, apps) });
    }),
  ]);
}

function isUnrecognisedKey({ keyCode, scanCode, fingerprintGesture }: RecordedKeyEvent): boolean {
  return !fingerprintGesture && !getKeyDefinition(keyCode, scanCode).androidName;
}

/** Keeps `store` up to date. Returns a function that unsubscribes. */
export function subscribeToPhone(store: PhoneStore, input: InputService): () => void {
  const subscriptions = [
    input.addListener('state', (serviceState) => setServiceState(store, serviceState)),
    input.addListener('key', (key) => {
      if (isUnrecognisedKey(key)) store.setState({ lastUnrecognisedKey: key });
    }),
  ];
  void refreshPhoneState(store, input);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function selectActionContext({ serviceState }: PhoneState): ActionContext {
  return { apiLevel: serviceState.apiLevel, screen: serviceState.screen };
}
