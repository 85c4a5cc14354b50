import { useStore } from 'zustand';

import { createStandIn } from '../../test/stand-in/createStandIn';
import { FakeClock, realClock } from '../../test/stand-in/engine/clock';
import { advancePlayback } from '../../test/stand-in/phone/calls/media';
import type { EffectsState } from '../../test/stand-in/phone/PhoneEffects';
import type { PhoneState } from '../../test/stand-in/phone/phoneState';
import { getHostWallTime } from '../../test/stand-in/phone/wallClock';
import { drawAppIcon } from './apps/drawAppIcon';
import { drawScreenshot } from './phone/drawScreenshot';

declare global {
  interface Window {
    /** Set by a browser test before the page loads. */
    knurlSetup?: { clock?: 'fake' | 'real'; state?: Partial<PhoneState> };
  }
}

const PHONE_STORAGE_KEY = 'simulator:phone';
const SERVICE_STORAGE_KEY = 'simulator:service';
const PLAYBACK_TICK_MS = 1000;

function readJson(storage: Storage, key: string) {
  return JSON.parse(storage.getItem(key) ?? 'null') ?? undefined;
}

const hasFakeClock = window.knurlSetup?.clock === 'fake';
const storedState: PhoneState | undefined = readJson(localStorage, PHONE_STORAGE_KEY);

/** The page's one simulated phone. */
export const standIn = createStandIn(hasFakeClock ? new FakeClock() : realClock, {
  state: storedState ?? window.knurlSetup?.state,
  serviceFiles: storedState && readJson(sessionStorage, SERVICE_STORAGE_KEY),
  wallTime: hasFakeClock ? undefined : getHostWallTime(),
  images: { drawAppIcon, drawScreenshot },
});

export const { phone, service, hardware } = standIn;

function savePhoneState(state: PhoneState): void {
  // The timer that ends an unconfirmed capture does not survive a reload.
  const mouseCapture = state.mouseCapture === 'ON' ? 'ON' : 'OFF';
  localStorage.setItem(PHONE_STORAGE_KEY, JSON.stringify({ ...state, mouseCapture }));
}

savePhoneState(phone.state);
const stopSavingPhoneState = phone.store.subscribe(savePhoneState);

// The service's copy of 1,000 key maps does not fit in localStorage beside the app's own.
window.addEventListener('pagehide', () => {
  sessionStorage.setItem(SERVICE_STORAGE_KEY, JSON.stringify(service.files.getState()));
});

function schedulePlaybackTick(): void {
  phone.clock.setTimer(phone.clock.getTimeMs() + PLAYBACK_TICK_MS, () => {
    phone.runOperation((context) => advancePlayback(context, PLAYBACK_TICK_MS));
    schedulePlaybackTick();
  });
}

schedulePlaybackTick();

export function resetToFreshInstall(): void {
  stopSavingPhoneState();
  localStorage.clear();
  location.assign('/');
}

export function usePhoneState<Value>(selector: (state: PhoneState) => Value): Value {
  return useStore(phone.store, selector);
}

export function useWholePhoneState(): PhoneState {
  return useStore(phone.store);
}

export function usePhoneEffect<Value>(selector: (effects: EffectsState) => Value): Value {
  return useStore(phone.effects.store, selector);
}
