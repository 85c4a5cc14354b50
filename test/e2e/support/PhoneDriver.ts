import type { Locator, Page } from '@playwright/test';

import type { AppData } from '../../../services/model/appData';
import { DEFAULT_SETTINGS, type Settings } from '../../../services/model/settings';
import type { FingerprintGesture } from '../../../services/model/trigger';
import { SECTIONS, STORAGE_KEYS } from '../../../services/storage/storedFormat';
import { createKey, type PhysicalKey } from '../../stand-in/phone/keys';
import { ALL_GRANTED, type PhoneState } from '../../stand-in/phone/phoneState';
import { serializeStoredValues } from '../../support/storedValues';
import { expectNoViolations } from './accessibility';

/** Knurl's window, and the modals that react-native-web appends to the body. */
export const APP_SELECTOR = '[data-testid="knurl-app"], [aria-modal="true"]';

const LOAD_TIMEOUT_MS = 120_000;

type OpenOptions = {
  path?: string;
  data?: Partial<Omit<AppData, 'settings'>> & { settings?: Partial<Settings> };
  /** Raw strings by storage key. They override `data`. */
  storedValues?: Record<string, string>;
  state?: Partial<PhoneState>;
  /** The size of the phone's screen in portrait. The default is 360 by 800. */
  sizeDp?: { width: number; height: number };
  clock?: 'fake' | 'real';
};

/** Without `deviceId`, a key comes from the device that usually has it. */
type KeyOptions = Partial<Pick<PhysicalKey, 'deviceId' | 'scanCode'>>;

function serializeData(data: OpenOptions['data'] = {}): Record<string, string> {
  const appData = {
    keyMaps: data.keyMaps ?? [],
    layouts: data.layouts ?? [],
    settings: { ...DEFAULT_SETTINGS, onboardingDone: true, ...data.settings },
  };
  return Object.fromEntries(serializeStoredValues(appData));
}

/** Operates the simulated phone. Each method first waits until the app has saved and pushed. */
export class PhoneDriver {
  private openCount = 0;

  constructor(private readonly page: Page) {}

  /** Opens Knurl with onboarding done, the service running and every access granted. */
  open({ data, storedValues, state, ...options }: OpenOptions = {}) {
    return this.openFreshInstall({
      ...options,
      storedValues: { ...serializeData(data), ...storedValues },
      state: { ...ALL_GRANTED, ...state },
    });
  }

  /** Opens Knurl with nothing stored and nothing granted. */
  async openFreshInstall(options: Omit<OpenOptions, 'data'> = {}) {
    const { path = '/', storedValues = {}, sizeDp, clock = 'fake' } = options;
    const display = sizeDp && { width: sizeDp.width * 3, height: sizeDp.height * 3, density: 3 };
    const setup = { clock, state: { ...options.state, ...(display && { display }) } };
    await this.page.addInitScript(
      ({ setup, storedValues, seedKey }) => {
        window.knurlSetup = setup;
        // A reload must find what the app stored, not the seed again.
        if (location.protocol === 'about:' || sessionStorage.getItem(seedKey)) return;
        sessionStorage.setItem(seedKey, 'applied');
        localStorage.clear();
        for (const [key, value] of Object.entries(storedValues)) localStorage.setItem(key, value);
      },
      { setup, storedValues, seedKey: `seed-${this.openCount++}` },
    );
    await this.page.goto(path, { timeout: LOAD_TIMEOUT_MS });
    await this.waitUntilLoaded();
  }

  async reload() {
    await this.waitUntilSettled();
    await this.page.reload({ timeout: LOAD_TIMEOUT_MS });
    await this.waitUntilLoaded();
  }

  async waitUntilSettled() {
    await this.page.evaluate(() => window.knurlSimulator.waitUntilSettled());
  }

  /** Advances the fake clock of the engine and the phone. The page's own timers stay real. */
  advance(durationMs: number) {
    return this.evaluate((durationMs) => window.knurlSimulator.advance(durationMs), durationMs);
  }

  /** `key` is Android's name for the key, or its key code. */
  sendKeyDown(key: string | number, options?: KeyOptions) {
    const physicalKey = createKey(key, options);
    return this.evaluate((key) => window.knurlSimulator.hardware.pressKey(key), physicalKey);
  }

  sendKeyUp(key: string | number, options?: KeyOptions) {
    const physicalKey = createKey(key, options);
    return this.evaluate((key) => window.knurlSimulator.hardware.releaseKey(key), physicalKey);
  }

  async pressKey(key: string | number, options: KeyOptions & { holdMs?: number } = {}) {
    const { holdMs = 50, ...keyOptions } = options;
    await this.sendKeyDown(key, keyOptions);
    await this.advance(holdMs);
    await this.sendKeyUp(key, keyOptions);
  }

  /** Presses the navigation bar's Back, which does not pass through the service. */
  pressBack() {
    return this.evaluate(() => window.knurlSimulator.phone.pressNavigationButton('BACK'));
  }

  /** Turns on the switch of the Android settings page that Knurl has opened, and returns to Knurl. */
  async grantInSettings() {
    const settings = this.page.getByRole('main', { name: 'Android settings' });
    await settings.getByRole('switch').check();
    await settings.getByRole('button', { name: 'Back to Knurl' }).click();
  }

  swipeFingerprint(gesture: FingerprintGesture) {
    return this.evaluate((to) => window.knurlSimulator.hardware.swipeFingerprint(to), gesture);
  }

  moveJoystick() {
    return this.evaluate(() => window.knurlSimulator.hardware.moveGamepad({ stickX: 1 }));
  }

  setState(changes: Partial<PhoneState>) {
    return this.evaluate((changes) => window.knurlSimulator.phone.setState(changes), changes);
  }

  getState(): Promise<PhoneState> {
    return this.evaluate(() => window.knurlSimulator.phone.state);
  }

  /** Returns the device calls so far, as `{ timeMs, call, failureReason? }`. */
  getCalls() {
    return this.evaluate(() => window.knurlSimulator.phone.calls);
  }

  /** Returns the dispatched gestures so far, as `{ timeMs, strokes }`. */
  getGestures() {
    return this.evaluate(() => window.knurlSimulator.phone.gestures);
  }

  /** Returns what the app has announced to a screen reader so far. */
  getAnnouncements(): Promise<string[]> {
    return this.evaluate(() => window.knurlSimulator.announcements);
  }

  getFloatingButton(label: string): Locator {
    return this.page.getByTestId('overlay').getByRole('button', { name: label, exact: true });
  }

  /** A section that was never written is `undefined`. */
  async readStoredData(): Promise<Partial<AppData>> {
    const values = await this.evaluate(() => ({ ...localStorage }));
    return Object.fromEntries(
      SECTIONS.map((section) => [section, JSON.parse(values[STORAGE_KEYS[section]] ?? '{}').data]),
    );
  }

  /** Runs axe in both colour schemes, and leaves the page in the light one. */
  checkAccessibility(selector = APP_SELECTOR) {
    return expectNoViolations(this.page, selector);
  }

  private async waitUntilLoaded() {
    const content = this.page.getByTestId('knurl-app').getByText(/./).first();
    await content.waitFor({ state: 'attached', timeout: LOAD_TIMEOUT_MS });
    await this.waitUntilSettled();
  }

  private async evaluate(pageFunction, argument?) {
    await this.waitUntilSettled();
    return this.page.evaluate(pageFunction, argument);
  }
}
