import type { InstalledApp } from '../../../services/input/InputService';

export const PACKAGES = {
  home: 'com.example.launcher',
  knurl: 'app.knurl',
  music: 'com.example.music',
  reader: 'com.example.reader',
  notes: 'com.example.notes',
  game: 'com.example.starminer',
  browser: 'com.example.browser',
  camera: 'com.example.camera',
  clock: 'com.example.clock',
  calendar: 'com.example.calendar',
  mail: 'com.example.mail',
  maps: 'com.example.maps',
  messages: 'com.example.messages',
  phone: 'com.example.phone',
  assistant: 'com.example.assistant',
  settings: 'com.android.settings',
} as const;

/** The apps that have a launcher activity. The home screen has none. */
export const PREINSTALLED_APPS: InstalledApp[] = [
  { packageName: PACKAGES.assistant, label: 'Assistant' },
  { packageName: PACKAGES.browser, label: 'Browser' },
  { packageName: PACKAGES.calendar, label: 'Calendar' },
  { packageName: PACKAGES.camera, label: 'Camera' },
  { packageName: PACKAGES.clock, label: 'Clock' },
  { packageName: PACKAGES.knurl, label: 'Knurl' },
  { packageName: PACKAGES.mail, label: 'Mail' },
  { packageName: PACKAGES.maps, label: 'Maps' },
  { packageName: PACKAGES.messages, label: 'Messages' },
  { packageName: PACKAGES.music, label: 'Music' },
  { packageName: PACKAGES.notes, label: 'Notes' },
  { packageName: PACKAGES.phone, label: 'Phone' },
  { packageName: PACKAGES.reader, label: 'Reader' },
  { packageName: PACKAGES.settings, label: 'Settings' },
  { packageName: PACKAGES.game, label: 'Star Miner' },
];
