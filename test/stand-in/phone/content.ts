import { PACKAGES } from './apps';

export const TRACKS = [
  { title: 'Low Orbit', artist: 'The Detents', durationMs: 214_000 },
  { title: 'Brass and Ember', artist: 'Mara Quill', durationMs: 187_000 },
  { title: 'Night Shift', artist: 'Lathe Club', durationMs: 243_000 },
] as const;

export const READER_PAGE_COUNT = 120;
export const BATTERY_PERCENT = 82;

export const STOCK_KEYBOARD = {
  id: 'com.example.keyboard/.KeyboardService',
  label: 'Phone keyboard',
};
export const KNURL_KEYBOARD = { id: 'app.knurl/.KnurlKeyboard', label: 'Knurl keyboard' };

export const SOUNDS = [
  { id: 'content://media/internal/audio/media/1', label: 'Chime' },
  { id: 'content://media/internal/audio/media/2', label: 'Marimba' },
  { id: 'content://media/internal/audio/media/3', label: 'Sunrise' },
];

/** `shortcutLabel` names the shortcut that the provider's own screen returns. */
export const SHORTCUT_PROVIDERS = [
  { packageName: PACKAGES.notes, label: 'Note', shortcutLabel: 'New note' },
  { packageName: PACKAGES.music, label: 'Playlist', shortcutLabel: 'Morning mix' },
  { packageName: PACKAGES.maps, label: 'Directions', shortcutLabel: 'Directions home' },
].map((provider) => ({ ...provider, id: `${provider.packageName}/.CreateShortcut` }));

/** Formats 65000 as "1:05". */
export function formatTrackPosition(positionMs: number): string {
  const seconds = Math.floor(positionMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
