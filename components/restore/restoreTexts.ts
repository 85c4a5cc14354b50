import type { Backup } from '../../services/backup/backup';
import type { ImportNote } from '../../services/backup/importNote';
import type { SensitiveEffect } from '../../services/backup/sensitiveActions';
import { formatCount } from '../../services/common/format';
import type { AppData } from '../../services/model/appData';
import type { Tone } from '../ui';

export const NOTE_BADGES: Record<ImportNote['kind'], { label: string; tone: Tone }> = {
  CHANGED: { label: 'Changed', tone: 'neutral' },
  SWITCHED_OFF: { label: 'Switched off', tone: 'warning' },
  LEFT_OUT: { label: 'Left out', tone: 'danger' },
};

export const EFFECT_LABELS: Record<SensitiveEffect, string> = {
  SENDS_INTENTS: 'Sends intents',
  PLACES_CALLS: 'Places calls',
  TYPES_TEXT: 'Types text',
};

export function describeCounts(keyMapCount: number, layoutCount: number): string {
  const keyMaps = formatCount(keyMapCount, 'key map');
  const layouts = formatCount(layoutCount, 'layout');
  if (layoutCount === 0) return keyMaps;
  return keyMapCount === 0 ? layouts : `${keyMaps} and ${layouts}`;
}

export function describeMerge(duplicateCount: number): string {
  if (duplicateCount === 0) return 'Adds to what you have.';
  const copies = duplicateCount === 1 ? 'its copy arrives' : 'their copies arrive';
  return `Adds to what you have. You already have ${formatCount(duplicateCount, 'key map')} from this file, so ${copies} switched off.`;
}

export function describeReplace({ keyMaps, layouts }: AppData, { settings }: Backup): string {
  const effect =
    keyMaps.length + layouts.length > 0
      ? `Removes your ${describeCounts(keyMaps.length, layouts.length)}`
      : 'Adds everything below';
  return `${effect}${settings ? ", and uses the file's settings" : ''}. You can undo it.`;
}

export function formatTimestamp(timestamp: string): string {
  return new Date(timestamp).toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}
