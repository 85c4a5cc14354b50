import type { ConstraintType } from '../../constraints/registry';
import type { ConstraintFields, Orientation } from '../../constraints/types';
import type { Extras } from './sourceFormat';

/** `rule` is not yet validated. `missingFeature` completes "Knurl can't check …". */
type ConstraintConverter = (
  extras: Extras,
) =>
  | { rule: ConstraintFields & { type: ConstraintType }; difference?: string }
  | { missingFeature: string };

function mapTo(type: ConstraintType, fields?: ConstraintFields): ConstraintConverter {
  return () => ({ rule: { type, ...fields } });
}

function mapWithApp(type: ConstraintType): ConstraintConverter {
  // The schema rejects '', whereas an absent package name would widen a media rule to any app.
  return (extras) => ({ rule: { type, packageName: extras.get('extra_package_name') ?? '' } });
}

function mapFlashlight(type: ConstraintType): ConstraintConverter {
  return (extras) =>
    extras.get('extra_flashlight_camera_lens') === 'option_lens_front'
      ? { missingFeature: 'the front flashlight' }
      : { rule: { type } };
}

function approximateOrientation(orientation: Orientation, original: string): ConstraintConverter {
  return () => ({
    rule: { type: 'ORIENTATION', orientation },
    difference: `It checked ${original}. It now checks only that the screen is in ${orientation.toLowerCase()}.`,
  });
}

function markUnsupported(missingFeature: string): ConstraintConverter {
  return () => ({ missingFeature });
}

/** Key Mapper pads neither part of a time: "9:5" is 09:05. The schema pads the hour. */
function padMinutes(time: string | undefined): string | undefined {
  return time?.replace(/^(\d{1,2}):(\d)$/, '$1:0$2');
}

export const CONSTRAINT_CONVERTERS: Record<string, ConstraintConverter> = {
  constraint_app_foreground: mapWithApp('APP_FOREGROUND'),
  constraint_app_not_foreground: mapWithApp('APP_NOT_FOREGROUND'),
  constraint_app_playing_media: mapWithApp('MEDIA_PLAYING'),
  constraint_app_not_playing_media: mapWithApp('MEDIA_NOT_PLAYING'),
  constraint_media_playing: mapTo('MEDIA_PLAYING'),
  constraint_no_media_playing: mapTo('MEDIA_NOT_PLAYING'),
  constraint_screen_on: mapTo('SCREEN_ON'),
  constraint_screen_off: mapTo('SCREEN_OFF'),
  constraint_orientation_portrait: mapTo('ORIENTATION', { orientation: 'PORTRAIT' }),
  constraint_orientation_landscape: mapTo('ORIENTATION', { orientation: 'LANDSCAPE' }),
  is_locked: mapTo('LOCKED'),
  is_unlocked: mapTo('UNLOCKED'),
  lock_screen_showing: mapTo('LOCKED'),
  lock_screen_not_showing: mapTo('UNLOCKED'),
  charging: mapTo('CHARGING'),
  discharging: mapTo('NOT_CHARGING'),
  flashlight_on: mapFlashlight('FLASHLIGHT_ON'),
  flashlight_off: mapFlashlight('FLASHLIGHT_OFF'),
  wifi_on: mapTo('WIFI_ON'),
  wifi_off: mapTo('WIFI_OFF'),
  in_phone_call: mapTo('IN_CALL'),
  not_in_phone_call: mapTo('NOT_IN_CALL'),
  phone_ringing: mapTo('PHONE_RINGING'),
  ringer_mode_normal: mapTo('RINGER_MODE', { ringerMode: 'NORMAL' }),
  ringer_mode_vibrate: mapTo('RINGER_MODE', { ringerMode: 'VIBRATE' }),
  ringer_mode_silent: mapTo('RINGER_MODE', { ringerMode: 'SILENT' }),
  keyboard_showing: mapTo('KEYBOARD_SHOWING'),
  keyboard_not_showing: mapTo('KEYBOARD_NOT_SHOWING'),
  time: (extras) => ({
    rule: {
      type: 'TIME_IN_RANGE',
      startTime: padMinutes(extras.get('extra_start_time')),
      endTime: padMinutes(extras.get('extra_end_time')),
    },
  }),

  constraint_orientation_0: approximateOrientation('PORTRAIT', 'for a rotation of 0°'),
  constraint_orientation_90: approximateOrientation('LANDSCAPE', 'for a rotation of 90°'),
  constraint_orientation_180: approximateOrientation('PORTRAIT', 'for a rotation of 180°'),
  constraint_orientation_270: approximateOrientation('LANDSCAPE', 'for a rotation of 270°'),
  constraint_physical_orientation_portrait: approximateOrientation(
    'PORTRAIT',
    'how the phone is held',
  ),
  constraint_physical_orientation_portrait_inverted: approximateOrientation(
    'PORTRAIT',
    'how the phone is held',
  ),
  constraint_physical_orientation_landscape: approximateOrientation(
    'LANDSCAPE',
    'how the phone is held',
  ),
  constraint_physical_orientation_landscape_inverted: approximateOrientation(
    'LANDSCAPE',
    'how the phone is held',
  ),

  constraint_display_resolution: markUnsupported('the screen resolution'),
  constraint_bt_device_connected: markUnsupported('that a Bluetooth device is connected'),
  constraint_bt_device_disconnected: markUnsupported('that a Bluetooth device is disconnected'),
  wifi_connected: markUnsupported('that a Wi-Fi network is connected'),
  wifi_disconnected: markUnsupported('that a Wi-Fi network is disconnected'),
  ime_chosen: markUnsupported('which keyboard is selected'),
  ime_not_chosen: markUnsupported('which keyboard is selected'),
  hinge_open: markUnsupported('that the hinge is open'),
  hinge_closed: markUnsupported('that the hinge is closed'),
  notification_panel_showing: markUnsupported('that the notification shade is open'),
  notification_panel_not_showing: markUnsupported('that the notification shade is closed'),
};
