import { ACCESS_LABELS, ACCESSES } from '../../../services/common/access';
import type { SettingsPage } from '../../../services/input/InputService';
import { getGrantedAccesses } from '../../../test/stand-in/phone/accesses';
import type { PhoneState } from '../../../test/stand-in/phone/phoneState';

/** One of Android's settings for Knurl. Its page and the panel's switch both read this. */
type Setting = {
  title: string;
  switchLabel: string;
  note: string;
  isOn: boolean;
  isDisabled?: boolean;
  getChanges(isOn: boolean): Partial<PhoneState>;
};

export const SETTINGS_PAGES = [
  'ACCESSIBILITY',
  ...ACCESSES,
  'BATTERY',
  'ASSISTANT',
  'KEYBOARDS',
  'KEYBOARD_PICKER',
] as const;

export function getSetting(state: PhoneState, page: Exclude<SettingsPage, 'APP_INFO'>): Setting {
  switch (page) {
    case 'ACCESSIBILITY':
      return {
        title: 'Accessibility',
        switchLabel: 'Use Knurl',
        note:
          state.service === 'CRASHED'
            ? "This service isn't working. Turn it off and on again."
            : 'Lets Knurl see key presses, read the screen and perform gestures.',
        isOn: state.service !== 'STOPPED',
        getChanges: (isOn) => ({ service: isOn ? 'RUNNING' : 'STOPPED' }),
      };
    case 'BATTERY':
      return {
        title: 'Unrestricted battery',
        switchLabel: 'Allow for Knurl',
        note: 'A restricted app can be stopped while it is in the background.',
        isOn: !state.isBatteryRestricted,
        getChanges: (isOn) => ({ isBatteryRestricted: !isOn }),
      };
    case 'ASSISTANT':
      return {
        title: 'Knurl as assistant',
        switchLabel: 'Use Knurl',
        note: 'Holding the side key opens the assistant. Knurl can be chosen once its own side key setting is on.',
        isOn: state.sideKey === 'SELECTED',
        isDisabled: state.sideKey === 'DISABLED',
        getChanges: (isOn) => ({ sideKey: isOn ? 'SELECTED' : 'ENABLED' }),
      };
    case 'KEYBOARDS':
      return {
        title: 'Allow Knurl keyboard',
        switchLabel: 'Knurl keyboard',
        note: 'A keyboard that is turned on here can be chosen for typing.',
        isOn: state.keyboard !== 'DISABLED',
        getChanges: (isOn) => ({ keyboard: isOn ? 'ENABLED' : 'DISABLED' }),
      };
    case 'KEYBOARD_PICKER':
      return {
        title: 'Use Knurl keyboard',
        switchLabel: 'Knurl keyboard',
        note: 'Only a keyboard that is turned on can be chosen.',
        isOn: state.keyboard === 'SELECTED',
        isDisabled: state.keyboard === 'DISABLED',
        getChanges: (isOn) => ({ keyboard: isOn ? 'SELECTED' : 'ENABLED' }),
      };
    default: {
      const otherAccesses = state.accesses.filter((access) => access !== page);
      return {
        title: ACCESS_LABELS[page],
        switchLabel: 'Allow for Knurl',
        note: 'You can change this at any time.',
        isOn: getGrantedAccesses(state).includes(page),
        isDisabled: getGrantedAccesses({ ...state, accesses: [] }).includes(page),
        getChanges: (isOn) => ({ accesses: isOn ? [...otherAccesses, page] : otherAccesses }),
      };
    }
  }
}
