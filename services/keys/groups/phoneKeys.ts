import { defineKeys } from './defineKeys';

export const PHONE_KEYS = defineKeys('Phone', [
  [24, 'VOLUME_UP', 'Volume up', 'Vol +', 'louder sound'],
  [25, 'VOLUME_DOWN', 'Volume down', 'Vol -', 'quieter sound'],
  [219, 'ASSIST', 'Side key', 'Side', 'assistant bixby power'],
  [27, 'CAMERA', 'Camera', 'Camera', 'shutter photo'],
  [80, 'FOCUS', 'Camera focus', 'Focus', 'shutter half press'],
  [4, 'BACK', 'Back', 'Back', 'navigation mouse'],
  [3, 'HOME', 'Home', 'Home', 'navigation launcher'],
  [187, 'APP_SWITCH', 'App switch', 'Apps', 'navigation recents overview'],
  [82, 'MENU', 'Menu'],
  [84, 'SEARCH', 'Search'],
  [5, 'CALL', 'Call', 'Call', 'answer dial'],
  [6, 'ENDCALL', 'End call', 'End call', 'hang up'],
  [1, 'SOFT_LEFT', 'Left soft key', 'Soft L'],
  [2, 'SOFT_RIGHT', 'Right soft key', 'Soft R'],
  [26, 'POWER', 'Power'],
]);
