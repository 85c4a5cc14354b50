import { formatDuration } from '../../../../services/common/format';
import { describeBattery, describeMediaVolume, describeRingerMode } from '../../engine/phoneLogic';
import { BATTERY_PERCENT, SOUNDS } from '../content';
import { getAppLabel, getStreamVolume } from '../selectors';
import { formatWallTime } from '../wallClock';
import { type CallOf, formatConstant, type PhoneContext } from './context';

type StatusSubject = Extract<CallOf<'speak'>, { operation: 'STATUS' }>['subject'];

function describeStatus({ state, wallTime }: PhoneContext, subject: StatusSubject): string {
  switch (subject) {
    case 'TIME':
      return formatWallTime(wallTime, 'H:mm');
    case 'DATE':
      return formatWallTime(wallTime, 'EEEE d MMMM');
    case 'BATTERY':
      return describeBattery(BATTERY_PERCENT, state.isCharging);
    case 'RINGER':
      return describeRingerMode(state.ringerMode);
    case 'VOLUME':
      return describeMediaVolume(getStreamVolume(state, 'MEDIA'));
    case 'CURRENT_APP':
      return getAppLabel(state, state.foregroundApp);
  }
}

export function performSpeak(context: PhoneContext, call: CallOf<'speak'>): string {
  if (call.operation === 'STOP') return 'Stopped speaking';
  return `Said “${call.operation === 'TEXT' ? call.text : describeStatus(context, call.subject)}”`;
}

export function performSound(call: CallOf<'sound'>): string {
  switch (call.operation) {
    case 'RINGTONE': {
      const sound = SOUNDS.find(({ id }) => id === call.ringtone);
      return `Played the ${sound?.label ?? formatConstant(call.ringtone)} sound`;
    }
    case 'TONE':
      return `Played the ${formatConstant(call.tone)} tone for ${formatDuration(call.durationMs)}`;
    case 'STOP':
      return "Stopped Knurl's sounds";
  }
}

export function performVibrate({ effects }: PhoneContext, call: CallOf<'vibrate'>): string {
  effects.showVibration();
  const durationMs = call.patternMs.reduce((totalMs, segmentMs) => totalMs + segmentMs, 0);
  return `Vibrated for ${formatDuration(durationMs)}`;
}

export function performToast({ effects }: PhoneContext, call: CallOf<'toast'>): string {
  effects.showToast(call.text, call.isLong);
  return `Showed the message “${call.text}”`;
}
