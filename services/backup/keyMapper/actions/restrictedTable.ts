import type { ActionParams } from '../../../actions/fieldTypes';
import type { SwitchMode } from '../../../actions/nativeCall';
import { getActionDefinition, isActionSupported, type ActionType } from '../../../actions/registry';
import type { ActionConverter } from '../conversion';
import { mapSwitch, markUnsupported, type ConverterTable } from './converters';

/** `missingFeature` completes the sentence "Knurl can't …". */
function substituteAction(
  missingFeature: string,
  type: ActionType,
  params?: ActionParams,
): ActionConverter {
  return () => ({
    type,
    params,
    difference: `Knurl can't ${missingFeature}, so “${getActionDefinition(type).label}” replaces that action.`,
  });
}

function substituteTile(label: string): ActionConverter {
  return substituteAction(`switch ${label} directly`, 'TAP_QS_TILE', { label });
}

function substitutePanel(radioName: string, panel: string): ActionConverter {
  return substituteAction(`switch ${radioName} directly`, 'CONNECTIVITY_PANEL', { panel });
}

/** Only old Android versions let an app switch a radio. */
function mapRadio(
  type: ActionType,
  mode: SwitchMode,
  substitute: ActionConverter,
): ActionConverter {
  return (source, phone) =>
    isActionSupported(type, phone.apiLevel)
      ? { type, params: { mode } }
      : substitute(source, phone);
}

/** System actions that need privileges, or a network, that Knurl does not have. */
export const RESTRICTED_CONVERTERS: ConverterTable = {
  ...mapSwitch('wifi', (mode) => mapRadio('WIFI_SWITCH', mode, substitutePanel('Wi-Fi', 'WIFI'))),
  ...mapSwitch('bluetooth', (mode) =>
    mapRadio(
      'BLUETOOTH_SWITCH',
      mode,
      mode === 'ON'
        ? substituteAction('switch Bluetooth directly', 'BLUETOOTH_ASK_ON')
        : substituteTile('Bluetooth'),
    ),
  ),
  ...mapSwitch('mobile_data', () => substitutePanel('mobile data', 'INTERNET')),
  ...mapSwitch('hotspot', () => substituteTile('Hotspot')),
  ...mapSwitch('airplane_mode', () =>
    substituteAction('switch aeroplane mode directly', 'OPEN_SETTINGS', {
      page: 'AIRPLANE_MODE_SETTINGS',
    }),
  ),
  ...mapSwitch('night_shift', (mode) =>
    substituteAction('switch Night Light', 'SCREEN_FILTER', {
      mode,
      colour: '#FF9329',
      strength: 25,
    }),
  ),
  nfc_toggle: substitutePanel('NFC', 'NFC'),
  nfc_enable: substitutePanel('NFC', 'NFC'),
  nfc_disable: substitutePanel('NFC', 'NFC'),
  secure_lock_device: substituteAction('lock the phone so that it demands the PIN', 'LOCK_SCREEN'),
  power_on_off_device: substituteAction('press the power key', 'LOCK_SCREEN'),
  open_device_assistant: substituteAction('open the device assistant', 'VOICE_ASSISTANT'),
  force_stop_app: substituteAction('force an app to stop', 'APP_INFO'),
  clear_recent_app: markUnsupported('clear an app from Recents'),
  show_keyboard_picker: markUnsupported('show the keyboard picker'),
  device_controls: markUnsupported('open device controls'),
  modify_setting: markUnsupported('change a setting by its name'),
  // Its extras may hold a secret, so they are never read.
  http_request: markUnsupported('send HTTP requests'),
};
