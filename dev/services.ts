import { AccessibilityInfo } from 'react-native';

import { version } from '../package.json';
import { getAndroidVersion } from '../services/common/androidVersions';
import type { Services } from '../services/Services';
import type { StandIn } from '../test/stand-in/createStandIn';
import { FakeClock } from '../test/stand-in/engine/clock';
import { ActivityTracker } from './browser/ActivityTracker';
import { browserDpad } from './browser/browserDpad';
import { browserFiles } from './browser/browserFiles';
import { browserPicker } from './browser/browserPicker';
import { browserStorage } from './browser/browserStorage';
import { createBrowserShareSheet } from './browser/createBrowserShareSheet';
import { showSharedText } from './simulator/phone/ShareSheet';
import { phone, standIn } from './simulator/standIn';

declare global {
  interface Window {
    /** For browser tests and the developer console. */
    knurlSimulator: StandIn & {
      announcements: string[];
      advance(durationMs: number): void;
      waitUntilSettled(): Promise<void>;
    };
  }
}

const activityTracker = new ActivityTracker();

export const services: Services = {
  input: standIn.input,
  storage: activityTracker.trackCalls(browserStorage),
  files: activityTracker.trackCalls(browserFiles),
  picker: browserPicker,
  share: createBrowserShareSheet(showSharedText),
  dpad: browserDpad,
  device: {
    model: 'Simulated phone',
    appVersion: version,
    get androidVersion() {
      return getAndroidVersion(phone.state.apiLevel);
    },
  },
};

window.knurlSimulator = {
  ...standIn,
  announcements: [],
  advance(durationMs) {
    if (!(phone.clock instanceof FakeClock)) throw new Error('advance requires the fake clock');
    phone.clock.advanceBy(durationMs);
  },
  waitUntilSettled: () => activityTracker.waitUntilSettled(),
};

// react-native-web leaves this function empty.
AccessibilityInfo.announceForAccessibility = (text) => {
  window.knurlSimulator.announcements.push(text);
  if (phone.state.isScreenReaderOn) phone.effects.addFeedItem('ACTION', `Said “${text}”`);
};

// react-native-web lacks this function. Its Modal moves the browser's focus itself.
AccessibilityInfo.sendAccessibilityEvent = () => {};
