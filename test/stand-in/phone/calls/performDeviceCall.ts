import type { DeviceCall } from '../../../../services/actions/nativeCall';
import { checkRequirements } from '../../engine/phoneLogic';
import { getGrantedAccesses } from '../accesses';
import { performDnd, performMicMute, performRinger, performVolume } from './audio';
import { performPhoneCall, performRadio } from './connectivity';
import type { PhoneContext } from './context';
import { performMagnify, performScreenLayer, performSystemSetting, wakeScreen } from './display';
import { performSound, performSpeak, performToast, performVibrate } from './feedback';
import { performGlobalAction } from './globalAction';
import { performIntent } from './intent';
import { performKeyEvent } from './keyEvent';
import { performLaunchApp } from './launchApp';
import { performMediaCommand, performMediaSession } from './media';
import { performNodeAction } from './nodeAction';
import { performNotifications, performNotify } from './notifications';
import { performClipboard, performEditText, performSoftKeyboard } from './text';
import { performTorch } from './torch';

/** Returns a line for the feed, which is empty if nothing happened. Throws a `CallFailure`. */
export function performDeviceCall(context: PhoneContext, call: DeviceCall): string {
  checkRequirements(call, context.state.apiLevel, getGrantedAccesses(context.state));
  return applyDeviceCall(context, call);
}

/** Applies `call` as Android itself would, with no check of version or access. */
export function applyDeviceCall(context: PhoneContext, call: DeviceCall): string {
  switch (call.call) {
    case 'globalAction':
      return performGlobalAction(context, call.action);
    case 'intent':
      return performIntent(context, call);
    case 'launchApp':
      return performLaunchApp(context, call.packageName);
    case 'mediaKey':
      return performMediaCommand(context, call.command);
    case 'mediaSession':
      return performMediaSession(context, call);
    case 'volume':
      return performVolume(context, call);
    case 'ringer':
      return performRinger(context, call);
    case 'micMute':
      return performMicMute(context, call);
    case 'dnd':
      return performDnd(context, call);
    case 'torch':
      return performTorch(context, call);
    case 'systemSetting':
      return performSystemSetting(context, call);
    case 'deviceControl':
      return wakeScreen(context);
    case 'radio':
      return performRadio(context, call);
    case 'nodeAction':
      return performNodeAction(context, call);
    case 'editText':
      return performEditText(context, call);
    case 'keyEvent':
      return performKeyEvent(context, call, (equivalent) => performDeviceCall(context, equivalent));
    case 'softKeyboard':
      return performSoftKeyboard(context, call);
    case 'clipboard':
      return performClipboard(context, call);
    case 'speak':
      return performSpeak(context, call);
    case 'sound':
      return performSound(call);
    case 'vibrate':
      return performVibrate(context, call);
    case 'toast':
      return performToast(context, call);
    case 'notify':
      return performNotify(context, call);
    case 'notifications':
      return performNotifications(context, call);
    case 'screenLayer':
      return performScreenLayer(context, call);
    case 'magnify':
      return performMagnify(context, call);
    case 'call':
      return performPhoneCall(context, call);
  }
}
