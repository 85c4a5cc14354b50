import type { Access } from '../common/access';
import type { ScreenSize } from '../common/screen';
import type { KeyImitation } from '../keys/types';

export type InputDevice = {
  /** Android's device descriptor, which survives reconnects and reboots. */
  id: string;
  name: string;
  isExternal: boolean;
};

/** The state of the service and of the phone, as the screens need it. Never persisted. */
export type ServiceState = {
  accessibility: 'RUNNING' | 'STOPPED' | 'CRASHED';
  overlayGranted: boolean;
  notificationAccess: boolean;
  /** Includes OVERLAY and LISTENER, and each access that this Android version does not ask for. */
  grantedAccesses: Access[];
  isBatteryRestricted: boolean;
  isPaused: boolean;
  activeLayers: string[];
  hiddenLayoutIds: string[];
  /** True while a macro started by `runMacro` is running. */
  isTestRunning: boolean;
  apiLevel: number;
  /** In the current rotation. `density` is pixels per dp. */
  screen: ScreenSize & { density: number };
  inputDevices: InputDevice[];
  supportsFingerprintGestures: boolean;
  /** Which keys this phone can imitate, in order to give a press back or to send a key. */
  keyImitation: KeyImitation;
  /** The state of Knurl's optional keyboard. */
  keyboard: 'DISABLED' | 'ENABLED' | 'SELECTED';
  /** ENABLED: the assistant activity is enabled. SELECTED: it is also the default assistant. */
  sideKey: 'DISABLED' | 'ENABLED' | 'SELECTED';
  /** UNCONFIRMED reverts to OFF after 15 seconds unless `confirmMouseCapture` is called. */
  mouseCapture: 'UNSUPPORTED' | 'OFF' | 'UNCONFIRMED' | 'ON';
};
