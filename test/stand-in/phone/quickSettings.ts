export const QUICK_SETTINGS_TILES = [
  { label: 'Wi-Fi', field: 'isWifiOn' },
  { label: 'Bluetooth', field: 'isBluetoothOn' },
  { label: 'Flashlight', field: 'isFlashlightOn' },
  { label: 'Do Not Disturb', field: 'isDndOn' },
  { label: 'Auto-rotate', field: 'isAutoRotateOn' },
  { label: 'Battery saver', field: 'isBatterySaverOn' },
  { label: 'Hotspot', field: 'isHotspotOn' },
  { label: 'Mute microphone', field: 'isMicrophoneMuted' },
] as const;
