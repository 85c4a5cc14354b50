import {
  applySwitchMode,
  type CallOf,
  describeSwitch,
  failUnless,
  type PhoneContext,
} from './context';

const RADIOS = {
  WIFI: { field: 'isWifiOn', label: 'Wi-Fi' },
  BLUETOOTH: { field: 'isBluetoothOn', label: 'Bluetooth' },
} as const;

export function performRadio({ state }: PhoneContext, call: CallOf<'radio'>): string {
  const { field, label } = RADIOS[call.radio];
  state[field] = applySwitchMode(call.mode, state[field]);
  return describeSwitch(label, state[field]);
}

export function performPhoneCall({ state }: PhoneContext, call: CallOf<'call'>): string {
  const { isRinging, isInCall } = state;
  state.isRinging = false;
  state.isInCall = call.operation !== 'END';
  switch (call.operation) {
    case 'PLACE':
      return `Calling ${call.number}${call.useSpeaker ? ' on the speaker' : ''}`;
    case 'ANSWER':
      failUnless(isRinging, 'No call is ringing.');
      return 'Answered the call';
    case 'END':
      failUnless(isRinging || isInCall, 'There is no call to end.');
      return 'Ended the call';
  }
}
