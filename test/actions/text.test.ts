import { compileCall, getErrorPaths, testCalls, testLimits } from './actionCalls';

test.each([
  ['CLEAR_FIELD', 'CLEAR'],
  ['CUT', 'CUT'],
  ['COPY', 'COPY'],
  ['PASTE', 'PASTE'],
])('%s runs the text command %s', (type, command) => {
  expect(compileCall(type)).toEqual({ call: 'editText', operation: 'COMMAND', command });
});

testCalls([
  ['TYPE_TEXT', { text: ' 007\n' }, { call: 'editText', operation: 'INSERT', text: ' 007\n' }],
  ['TYPE_TEXT', { text: ' ' }, { call: 'editText', operation: 'INSERT', text: ' ' }],
  [
    'TYPE_DATE',
    { pattern: 'HH:mm' },
    { call: 'editText', operation: 'INSERT_DATE', pattern: 'HH:mm' },
  ],
  ['PASTE', { plain: true }, { call: 'editText', operation: 'COMMAND', command: 'PASTE_PLAIN' }],
  [
    'CHANGE_CASE',
    { case: 'TITLE' },
    { call: 'editText', operation: 'CHANGE_CASE', letterCase: 'TITLE' },
  ],
  [
    'WRAP_SELECTION',
    { before: '> ' },
    { call: 'editText', operation: 'WRAP_SELECTION', before: '> ', after: '' },
  ],
  [
    'CLIPBOARD_SET',
    { text: '1234', sensitive: true },
    { call: 'clipboard', operation: 'SET', text: '1234', isSensitive: true },
  ],
  ['CLIPBOARD_CLEAR', {}, { call: 'clipboard', operation: 'CLEAR' }],
]);

testLimits([
  ['TYPE_DATE', 'pattern', "d 'of' MMMM", 'd of MMMM'],
  ['TYPE_DATE', 'pattern', "''yy", "'yy"],
]);

test.each([
  [10_000, []],
  [10_001, ['text']],
])('text of %i characters gives the errors %j', (length, paths) => {
  expect(getErrorPaths('TYPE_TEXT', { text: 'a'.repeat(length) })).toEqual(paths);
});

test.each([
  [33, []],
  [32, ['plain']],
])('a plain paste on API %i gives the errors %j', (apiLevel, paths) => {
  expect(getErrorPaths('PASTE', { plain: true }, { apiLevel })).toEqual(paths);
});

test('surrounding a selection needs text on at least one side', () => {
  expect(getErrorPaths('WRAP_SELECTION', {})).toEqual(['before']);
});
