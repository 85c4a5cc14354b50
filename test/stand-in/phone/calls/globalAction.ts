import type { GlobalActionName } from '../../../../services/actions/nativeCall';
import { PACKAGES } from '../apps';
import { sendKeyToApp } from '../appKeys';
import { createKey } from '../keys';
import { describeSwitch, type PhoneContext } from './context';
import { performPhoneCall } from './connectivity';
import { openApp } from './launchApp';
import { performMediaCommand } from './media';

const PANEL_LABELS = {
  RECENTS: 'recent apps',
  NOTIFICATIONS: 'notifications',
  QUICK_SETTINGS: 'quick settings',
};

function navigateBack({ state, effects }: PhoneContext): void {
  const { systemPanel, isLocked, foregroundApp, settingsPage, callerApp } = state;
  if (systemPanel) {
    state.systemPanel = undefined;
  } else if (isLocked || foregroundApp === PACKAGES.home) {
    return;
  } else if (foregroundApp === PACKAGES.knurl) {
    effects.sendBackToApp();
  } else if (settingsPage && callerApp === PACKAGES.home) {
    state.settingsPage = undefined;
  } else {
    openApp(state, callerApp);
    state.callerApp = PACKAGES.home;
  }
}

function pressHeadsetButton(context: PhoneContext): string {
  const { isRinging, isInCall } = context.state;
  if (!isRinging && !isInCall) return performMediaCommand(context, 'TOGGLE');
  return performPhoneCall(context, { call: 'call', operation: isRinging ? 'ANSWER' : 'END' });
}

export function performGlobalAction(context: PhoneContext, action: GlobalActionName): string {
  const { state } = context;
  switch (action) {
    case 'BACK':
      navigateBack(context);
      return 'Went back';
    case 'HOME':
    case 'ALL_APPS':
      openApp(state, PACKAGES.home);
      return action === 'HOME' ? 'Went to the home screen' : 'Opened the app drawer';
    case 'RECENTS':
    case 'NOTIFICATIONS':
    case 'QUICK_SETTINGS':
      state.systemPanel = action;
      return `Opened ${PANEL_LABELS[action]}`;
    case 'DISMISS_SHADE':
      state.systemPanel = undefined;
      return 'Closed the shade';
    case 'LOCK_SCREEN':
      state.isScreenOn = false;
      state.isLocked = true;
      return 'Locked the screen';
    case 'HEADSET_HOOK':
      return pressHeadsetButton(context);
    case 'ACCESSIBILITY_SHORTCUT':
    case 'ACCESSIBILITY_BUTTON':
      state.isScreenReaderOn = !state.isScreenReaderOn;
      return describeSwitch('Screen reader', state.isScreenReaderOn);
    case 'ACCESSIBILITY_CHOOSER':
      return 'Opened the accessibility chooser';
    case 'POWER_DIALOG':
      return 'Opened the power menu';
    case 'SPLIT_SCREEN':
      return 'Toggled split screen';
    case 'SCREENSHOT':
      return 'Took a screenshot';
    case 'MENU':
    case 'DPAD_UP':
    case 'DPAD_DOWN':
    case 'DPAD_LEFT':
    case 'DPAD_RIGHT':
    case 'DPAD_CENTER':
      return sendKeyToApp(context, createKey(action).keyCode);
  }
}
