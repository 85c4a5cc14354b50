import type { LabelledId } from '../../../services/input/InputService';
import type { ServiceState } from '../../../services/input/serviceState';
import type { PhoneFacts } from '../engine/protocol';
import { PACKAGES } from './apps';
import { KNURL_KEYBOARD, STOCK_KEYBOARD, TRACKS } from './content';
import { MAX_VOLUME, type PhoneState, type VolumeStream } from './phoneState';

export function isLandscape({ rotationDegrees }: PhoneState): boolean {
  return rotationDegrees % 180 !== 0;
}

/** Returns the display in its current rotation. */
export function getScreen(state: PhoneState): ServiceState['screen'] {
  const { width, height, density } = state.display;
  return isLandscape(state) ? { width: height, height: width, density } : state.display;
}

export function isAppInstalled(state: PhoneState, packageName: string): boolean {
  return state.installedApps.some((app) => app.packageName === packageName);
}

export function getAppLabel(state: PhoneState, packageName: string): string {
  if (packageName === PACKAGES.home) return 'the home screen';
  return state.installedApps.find((app) => app.packageName === packageName)?.label ?? packageName;
}

export function isDeviceConnected(state: PhoneState, deviceId: string): boolean {
  return state.inputDevices.some(({ id }) => id === deviceId);
}

/** Whether the foreground app is uncovered and receives input. */
export function isAppInteractive(state: PhoneState): boolean {
  return state.isScreenOn && !state.isLocked && !state.systemPanel;
}

export function hasFocusedTextField(state: PhoneState): boolean {
  const hasField = state.isKeyboardShowing || state.foregroundApp === PACKAGES.notes;
  return hasField && isAppInteractive(state);
}

export function listEnabledKeyboards({ keyboard }: PhoneState): LabelledId[] {
  return keyboard === 'DISABLED' ? [STOCK_KEYBOARD] : [STOCK_KEYBOARD, KNURL_KEYBOARD];
}

export function getStreamVolume({ volumes, mutedStreams }: PhoneState, stream: VolumeStream) {
  return { index: volumes[stream], maxIndex: MAX_VOLUME, isMuted: mutedStreams.includes(stream) };
}

export function getCurrentTrack({ player }: PhoneState): (typeof TRACKS)[number] {
  return TRACKS[player.trackIndex] ?? TRACKS[0];
}

export function getPhoneFacts(state: PhoneState): PhoneFacts {
  const hasNotificationAccess = state.accesses.includes('LISTENER');
  return {
    screen: getScreen(state),
    foregroundApp: state.foregroundApp,
    isHomeScreen: state.foregroundApp === PACKAGES.home,
    playingApps: hasNotificationAccess && state.playingApp ? [state.playingApp] : [],
    hasNotificationAccess,
    isScreenOn: state.isScreenOn,
    isLocked: state.isLocked,
    isCharging: state.isCharging,
    isKeyboardShowing: state.isKeyboardShowing,
    isInCall: state.isInCall,
    isRinging: state.isRinging,
    hasHeadphones: state.hasHeadphones,
    connectedDeviceIds: state.inputDevices.map(({ id }) => id),
    isFlashlightOn: state.isFlashlightOn,
    ringerMode: state.ringerMode,
    isDndOn: state.isDndOn,
    isBatterySaverOn: state.isBatterySaverOn,
    isWifiOn: state.isWifiOn,
    isScreenReaderOn: state.isScreenReaderOn,
    apiLevel: state.apiLevel,
  };
}
