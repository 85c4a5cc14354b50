import type { ImportNote } from '../../services/backup/importNote';
import type { SensitiveEffect } from '../../services/backup/sensitiveActions';
import { formatCount } from '../../services/common/format';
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
  return layoutCount > 0 ? `${keyMaps} and ${formatCount(layoutCount, 'layout')}` : keyMaps;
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
