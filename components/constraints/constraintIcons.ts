import type { Fact } from '../../services/constraints/types';
import type { IconName } from '../ui';

export const CONSTRAINT_ICONS: Record<Fact, IconName> = {
  FOREGROUND_APP: 'app-window',
  MEDIA_PLAYING: 'music',
  SCREEN_ON: 'smartphone',
  LOCKED: 'lock',
  ORIENTATION: 'rotate-cw',
  CHARGING: 'battery-charging',
  LAYER_ACTIVE: 'layers',
  KEYBOARD_SHOWING: 'keyboard',
  IN_CALL: 'phone',
  PHONE_RINGING: 'phone-incoming',
  HEADPHONES_CONNECTED: 'headphones',
  DEVICE_CONNECTED: 'gamepad-2',
  FLASHLIGHT_ON: 'flashlight',
  RINGER_MODE: 'bell',
  DND_ON: 'moon',
  BATTERY_SAVER_ON: 'battery-plus',
  WIFI_ON: 'wifi',
  TIME_IN_RANGE: 'clock',
};
