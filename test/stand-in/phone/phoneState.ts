import type { AudioStream } from '../../../services/actions/nativeCall';
import { type Access, ACCESSES } from '../../../services/common/access';
import type { RingerMode } from '../../../services/constraints/types';
import type { InstalledApp, SettingsPage } from '../../../services/input/InputService';
import type { InputDevice, ServiceState } from '../../../services/input/serviceState';
import type { TextField } from '../engine/phoneLogic';
import { PACKAGES, PREINSTALLED_APPS } from './apps';
import { DEVICES } from './devices';

export type VolumeStream = Exclude<AudioStream, 'ACTIVE'>;
export type PhoneNotification = { packageName: string; title: string; text: string };

export const MAX_VOLUME = 15;

/** Everything about the simulated phone, as serializable data. */
export type PhoneState = {
  apiLevel: number;
  /** In portrait. `density` is pixels per dp. */
  display: ServiceState['screen'];
  installedApps: InstalledApp[];
  inputDevices: InputDevice[];
  supportsFingerprintGestures: boolean;
  /** Whether the gamepad reports its D-pad as a hat axis instead of as keys. */
  hasHatDpad: boolean;

  service: ServiceState['accessibility'];
  accesses: Access[];
  isBatteryRestricted: boolean;
  keyboard: ServiceState['keyboard'];
  sideKey: ServiceState['sideKey'];
  mouseCapture: Exclude<ServiceState['mouseCapture'], 'UNSUPPORTED'>;

  foregroundApp: string;
  /** The app that Back returns to. */
  callerApp: string;
  /** The page that the Settings app shows. Absent means its index. */
  settingsPage?: SettingsPage;
  systemPanel?: 'NOTIFICATIONS' | 'QUICK_SETTINGS' | 'RECENTS';
  notifications: PhoneNotification[];
  readerPage: number;
  gameScore: number;

  isScreenOn: boolean;
  isLocked: boolean;
  rotationDegrees: number;
  isAutoRotateOn: boolean;
  /** From 1 to 255. */
  brightnessLevel: number;
  isAutoBrightnessOn: boolean;
  screenTimeoutSeconds: number;
  keepAwakeEndEpochMs: number;
  screenFilter?: { color: string; strengthPercent: number };
  magnificationScale: number;
  isScreenReaderOn: boolean;

  volumes: Record<VolumeStream, number>;
  mutedStreams: VolumeStream[];
  ringerMode: RingerMode;
  isDndOn: boolean;
  isMicrophoneMuted: boolean;
  hasHeadphones: boolean;

  playingApp?: string;
  /** The newest media session, which receives media keys while nothing is playing. */
  player: { packageName: string; trackIndex: number; positionMs: number; speed: number };

  isKeyboardShowing: boolean;
  isKeyboardSuppressed: boolean;
  textField: TextField;
  undoStack: TextField[];
  redoStack: TextField[];
  clipboard: string;

  isFlashlightOn: boolean;
  flashlightPercent: number;
  isCharging: boolean;
  isBatterySaverOn: boolean;
  isWifiOn: boolean;
  isBluetoothOn: boolean;
  isHotspotOn: boolean;
  isInCall: boolean;
  isRinging: boolean;
  /** How far the phone's date and time have been moved from their starting point. */
  clockShiftMs: number;
};

/** A phone on which Knurl has just been installed and opened. */
export const FRESH_INSTALL_STATE: PhoneState = {
  apiLevel: 35,
  display: { width: 1080, height: 2400, density: 3 },
  installedApps: PREINSTALLED_APPS,
  inputDevices: Object.values(DEVICES),
  supportsFingerprintGestures: true,
  hasHatDpad: false,

  service: 'STOPPED',
  accesses: [],
  isBatteryRestricted: false,
  keyboard: 'DISABLED',
  sideKey: 'DISABLED',
  mouseCapture: 'OFF',

  foregroundApp: PACKAGES.knurl,
  callerApp: PACKAGES.home,
  notifications: [
    { packageName: PACKAGES.mail, title: 'Library', text: 'Your book is ready to collect.' },
    { packageName: PACKAGES.messages, title: 'Sam', text: 'One more round tonight?' },
  ],
  readerPage: 1,
  gameScore: 0,

  isScreenOn: true,
  isLocked: false,
  rotationDegrees: 0,
  isAutoRotateOn: false,
  brightnessLevel: 128,
  isAutoBrightnessOn: false,
  screenTimeoutSeconds: 30,
  keepAwakeEndEpochMs: 0,
  magnificationScale: 1,
  isScreenReaderOn: false,

  volumes: { MEDIA: 8, RING: 8, NOTIFICATION: 8, ALARM: 8, CALL: 8, SYSTEM: 8, ACCESSIBILITY: 8 },
  mutedStreams: [],
  ringerMode: 'NORMAL',
  isDndOn: false,
  isMicrophoneMuted: false,
  hasHeadphones: false,

  player: { packageName: PACKAGES.music, trackIndex: 0, positionMs: 0, speed: 1 },

  isKeyboardShowing: false,
  isKeyboardSuppressed: false,
  textField: { text: '', selectionStart: 0, selectionEnd: 0 },
  undoStack: [],
  redoStack: [],
  clipboard: '',

  isFlashlightOn: false,
  flashlightPercent: 100,
  isCharging: false,
  isBatterySaverOn: false,
  isWifiOn: false,
  isBluetoothOn: true,
  isHotspotOn: false,
  isInCall: false,
  isRinging: false,
  clockShiftMs: 0,
};

/** What differs from a fresh install once the user has granted everything. */
export const ALL_GRANTED = {
  service: 'RUNNING',
  accesses: [...ACCESSES],
} satisfies Partial<PhoneState>;
