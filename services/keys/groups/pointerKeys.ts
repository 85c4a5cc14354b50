import type { KeyDefinition } from '../types';
import { defineKeys } from './defineKeys';

/** Android has no key codes for mouse buttons, so the service reports their Linux scan codes. */
function defineMouseButton(scanCode: number, name: string, capText: string): KeyDefinition {
  return { keyCode: 0, scanCode, name, capText, group: 'Mouse and stylus', searchWords: 'click' };
}

export const POINTER_KEYS = [
  defineMouseButton(272, 'Left mouse button', 'Mouse L'),
  defineMouseButton(273, 'Right mouse button', 'Mouse R'),
  defineMouseButton(274, 'Middle mouse button', 'Mouse M'),
  ...defineKeys('Mouse and stylus', [
    [125, 'FORWARD', 'Forward', 'Forward', 'browser'],
    [308, 'STYLUS_BUTTON_PRIMARY', 'Stylus button 1', 'Pen 1'],
    [309, 'STYLUS_BUTTON_SECONDARY', 'Stylus button 2', 'Pen 2'],
    [310, 'STYLUS_BUTTON_TERTIARY', 'Stylus button 3', 'Pen 3'],
    [311, 'STYLUS_BUTTON_TAIL', 'Stylus tail button', 'Pen tail'],
  ]),
];
