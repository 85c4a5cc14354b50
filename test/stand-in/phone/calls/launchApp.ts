import type { SettingsPage } from '../../../../services/input/InputService';
import { createFailure } from '../../engine/phoneLogic';
import { PACKAGES } from '../apps';
import type { PhoneState } from '../phoneState';
import { getAppLabel, isAppInstalled } from '../selectors';
import type { PhoneContext } from './context';

export function openApp(state: PhoneState, packageName: string): void {
  if (packageName !== state.foregroundApp) state.callerApp = state.foregroundApp;
  state.foregroundApp = packageName;
  state.settingsPage = undefined;
  state.systemPanel = undefined;
  state.isKeyboardShowing = packageName === PACKAGES.notes && !state.isKeyboardSuppressed;
}

export function openSettingsPage(state: PhoneState, page: SettingsPage): void {
  openApp(state, PACKAGES.settings);
  state.settingsPage = page;
}

export function performLaunchApp({ state }: PhoneContext, packageName = ''): string {
  if (!isAppInstalled(state, packageName)) throw createFailure('APP_NOT_INSTALLED');
  openApp(state, packageName);
  return `Opened ${getAppLabel(state, packageName)}`;
}
