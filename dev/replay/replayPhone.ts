import type { ActionContext } from '../../services/actions/types';
import { PACKAGES } from '../../test/stand-in/phone/apps';
import { DEVICES } from '../../test/stand-in/phone/devices';
import {
  ALL_GRANTED,
  FRESH_INSTALL_STATE,
  type PhoneState,
} from '../../test/stand-in/phone/phoneState';

export const REPLAY_PHONE_STATE: PhoneState = {
  ...FRESH_INSTALL_STATE,
  ...ALL_GRANTED,
  apiLevel: 36,
  keyboard: 'SELECTED',
  foregroundApp: PACKAGES.home,
  inputDevices: [DEVICES.builtIn],
};

const { apiLevel, display } = REPLAY_PHONE_STATE;

export const REPLAY_CONTEXT: ActionContext = {
  apiLevel,
  screen: { width: display.width, height: display.height },
};
