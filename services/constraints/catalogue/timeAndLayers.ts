import { defineFact } from '../defineFact';
import { describeTimeRange } from '../timeRange';

export const TIME_AND_LAYER_CONSTRAINTS = [
  ...defineFact({
    fact: 'TIME_IN_RANGE',
    group: 'Time and layers',
    requiredFields: ['startTime', 'endTime'],
    optionalFields: ['weekdays'],
    whenTrue: {
      type: 'TIME_IN_RANGE',
      label: 'Within a time range',
      getPhrase: (fields) => describeTimeRange(fields),
      getStatement: (fields) => `The time was within ${describeTimeRange(fields)}`,
    },
    whenFalse: {
      type: 'TIME_NOT_IN_RANGE',
      label: 'Outside a time range',
      getPhrase: (fields) => `outside ${describeTimeRange(fields)}`,
      getStatement: (fields) => `The time was outside ${describeTimeRange(fields)}`,
    },
  }),
  ...defineFact({
    fact: 'LAYER_ACTIVE',
    group: 'Time and layers',
    requiredFields: ['layer'],
    valueField: 'layer',
    whenTrue: {
      type: 'LAYER_ACTIVE',
      label: 'Layer active',
      getPhrase: ({ layer }) => `on layer ${layer}`,
      getStatement: ({ layer }) => `Layer ${layer} was active`,
    },
    whenFalse: { getStatement: ({ layer }) => `Layer ${layer} was not active` },
  }),
];
