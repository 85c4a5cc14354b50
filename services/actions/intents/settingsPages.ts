/** Each key is the part of a public `Settings.ACTION_*` value after "android.settings.". */
export const SETTINGS_PAGE_LABELS = {
  SETTINGS: 'All settings',
  DEVICE_INFO_SETTINGS: 'About phone',
  ACCESSIBILITY_SETTINGS: 'Accessibility',
  SYNC_SETTINGS: 'Accounts',
  AIRPLANE_MODE_SETTINGS: 'Aeroplane mode',
  APPLICATION_SETTINGS: 'Apps',
  VOICE_INPUT_SETTINGS: 'Assistant and voice input',
  IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'Battery optimisation',
  BATTERY_SAVER_SETTINGS: 'Battery saver',
  BLUETOOTH_SETTINGS: 'Bluetooth',
  CAPTIONING_SETTINGS: 'Captions',
  CAST_SETTINGS: 'Cast',
  NFC_PAYMENT_SETTINGS: 'Contactless payments',
  DATA_USAGE_SETTINGS: 'Data usage',
  DATE_SETTINGS: 'Date and time',
  MANAGE_DEFAULT_APPS_SETTINGS: 'Default apps',
  APPLICATION_DEVELOPMENT_SETTINGS: 'Developer options',
  DISPLAY_SETTINGS: 'Display',
  ZEN_MODE_PRIORITY_SETTINGS: 'Do Not Disturb',
  HOME_SETTINGS: 'Home app',
  LOCALE_SETTINGS: 'Languages',
  LOCATION_SOURCE_SETTINGS: 'Location',
  DATA_ROAMING_SETTINGS: 'Mobile network',
  WIRELESS_SETTINGS: 'Network and internet',
  NFC_SETTINGS: 'NFC',
  NIGHT_DISPLAY_SETTINGS: 'Night Light',
  INPUT_METHOD_SETTINGS: 'On-screen keyboards',
  HARD_KEYBOARD_SETTINGS: 'Physical keyboard',
  PRIVACY_SETTINGS: 'Privacy',
  DREAM_SETTINGS: 'Screen saver',
  SECURITY_SETTINGS: 'Security',
  SOUND_SETTINGS: 'Sound',
  INTERNAL_STORAGE_SETTINGS: 'Storage',
  USAGE_ACCESS_SETTINGS: 'Usage access',
  VPN_SETTINGS: 'VPN',
  WIFI_SETTINGS: 'Wi-Fi',
};

/** Reduces "android.settings.WIFI_SETTINGS" or "Settings.ACTION_WIFI_SETTINGS" to its key. */
export function stripSettingsPrefix(page: unknown): unknown {
  return typeof page === 'string'
    ? page.replace(/^(android\.)?(settings\.)?(ACTION_)?/i, '')
    : page;
}
