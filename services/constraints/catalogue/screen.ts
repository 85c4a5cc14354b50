import { defineFact, defineWording } from '../defineFact';

export const SCREEN_CONSTRAINTS = [
  ...defineFact({
    fact: 'SCREEN_ON',
    group: 'Screen',
    whenTrue: defineWording('SCREEN_ON', 'Screen on', 'screen on', 'The screen was on'),
    whenFalse: defineWording('SCREEN_OFF', 'Screen off', 'screen off', 'The screen was off'),
  }),
  ...defineFact({
    fact: 'LOCKED',
    group: 'Screen',
    whenTrue: defineWording('LOCKED', 'Device locked', 'locked', 'The device was locked'),
    whenFalse: defineWording('UNLOCKED', 'Device unlocked', 'unlocked', 'The device was unlocked'),
  }),
  ...defineFact({
    fact: 'ORIENTATION',
    group: 'Screen',
    requiredFields: ['orientation'],
    valueField: 'orientation',
    whenTrue: {
      type: 'ORIENTATION',
      label: 'Orientation',
      getPhrase: ({ orientation = 'PORTRAIT' }) => orientation.toLowerCase(),
      getStatement: ({ orientation }) => `The screen was in ${orientation?.toLowerCase()}`,
    },
    whenFalse: {
      getStatement: ({ orientation }) => `The screen was not in ${orientation?.toLowerCase()}`,
    },
  }),
  ...defineFact({
    fact: 'KEYBOARD_SHOWING',
    group: 'Screen',
    whenTrue: defineWording(
      'KEYBOARD_SHOWING',
      'Keyboard showing',
      'keyboard showing',
      'The keyboard was showing',
    ),
    whenFalse: defineWording(
      'KEYBOARD_NOT_SHOWING',
      'Keyboard hidden',
      'keyboard hidden',
      'The keyboard was hidden',
    ),
  }),
];
