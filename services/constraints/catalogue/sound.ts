import { defineFact, defineWording } from '../defineFact';
import type { RingerMode } from '../types';

const RINGER_MODE_NAMES: Record<RingerMode, string> = {
  NORMAL: 'ring',
  VIBRATE: 'vibrate',
  SILENT: 'silent',
};

export const SOUND_CONSTRAINTS = [
  ...defineFact({
    fact: 'IN_CALL',
    group: 'Calls and sound',
    whenTrue: defineWording('IN_CALL', 'In a call', 'in a call', 'You were in a call'),
    whenFalse: defineWording(
      'NOT_IN_CALL',
      'Not in a call',
      'not in a call',
      'You were not in a call',
    ),
  }),
  ...defineFact({
    fact: 'PHONE_RINGING',
    group: 'Calls and sound',
    whenTrue: defineWording(
      'PHONE_RINGING',
      'Phone ringing',
      'phone ringing',
      'The phone was ringing',
    ),
    whenFalse: defineWording(
      'PHONE_NOT_RINGING',
      'Phone not ringing',
      'phone not ringing',
      'The phone was not ringing',
    ),
  }),
  ...defineFact({
    fact: 'RINGER_MODE',
    group: 'Calls and sound',
    requiredFields: ['ringerMode'],
    valueField: 'ringerMode',
    whenTrue: {
      type: 'RINGER_MODE',
      label: 'Ringer mode is',
      getPhrase: ({ ringerMode = 'NORMAL' }) => `set to ${RINGER_MODE_NAMES[ringerMode]}`,
      getStatement: ({ ringerMode = 'NORMAL' }) =>
        `The phone was set to ${RINGER_MODE_NAMES[ringerMode]}`,
    },
    whenFalse: {
      type: 'NOT_RINGER_MODE',
      label: 'Ringer mode is not',
      getPhrase: ({ ringerMode = 'NORMAL' }) => `not set to ${RINGER_MODE_NAMES[ringerMode]}`,
      getStatement: ({ ringerMode = 'NORMAL' }) =>
        `The phone was not set to ${RINGER_MODE_NAMES[ringerMode]}`,
    },
  }),
  ...defineFact({
    fact: 'DND_ON',
    group: 'Calls and sound',
    whenTrue: defineWording(
      'DND_ON',
      'Do Not Disturb on',
      'Do Not Disturb on',
      'Do Not Disturb was on',
    ),
    whenFalse: defineWording(
      'DND_OFF',
      'Do Not Disturb off',
      'Do Not Disturb off',
      'Do Not Disturb was off',
    ),
  }),
];
