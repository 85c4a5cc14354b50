import { compileCall, testCalls, testLimits } from './actionCalls';

testCalls([
  ['KEY_EVENT', { keyCode: 66 }, { call: 'keyEvent', keyCode: 66, metaState: 0, edge: 'PRESS' }],
  ['EDITOR_ACTION', {}, { call: 'editText', operation: 'COMMAND', command: 'EDITOR_ACTION' }],
  [
    'CURSOR_MOVE',
    { unit: 'WORD', direction: 'BACKWARD' },
    {
      call: 'editText',
      operation: 'MOVE_CURSOR',
      unit: 'WORD',
      direction: 'BACKWARD',
      extendsSelection: false,
    },
  ],
  [
    'CURSOR_EDGE',
    { edge: 'START' },
    { call: 'editText', operation: 'MOVE_TO_EDGE', direction: 'BACKWARD' },
  ],
  [
    'CURSOR_EDGE',
    { edge: 'END' },
    { call: 'editText', operation: 'MOVE_TO_EDGE', direction: 'FORWARD' },
  ],
  [
    'SELECTION_EXTEND',
    { unit: 'LINE' },
    {
      call: 'editText',
      operation: 'MOVE_CURSOR',
      unit: 'LINE',
      direction: 'FORWARD',
      extendsSelection: true,
    },
  ],
  [
    'SELECT_AT_CURSOR',
    { unit: 'PARAGRAPH' },
    { call: 'editText', operation: 'SELECT_AT_CURSOR', unit: 'PARAGRAPH' },
  ],
  ['SELECT_ALL', {}, { call: 'editText', operation: 'COMMAND', command: 'SELECT_ALL' }],
  [
    'DELETE_TEXT',
    { unit: 'WORD' },
    { call: 'editText', operation: 'DELETE', unit: 'WORD', direction: 'BACKWARD' },
  ],
  ['UNDO_REDO', { which: 'REDO' }, { call: 'editText', operation: 'COMMAND', command: 'REDO' }],
  [
    'KEYBOARD_SUPPRESS',
    { mode: 'ON' },
    { call: 'softKeyboard', operation: 'SUPPRESS', mode: 'ON' },
  ],
  [
    'KEYBOARD_SWITCH',
    { imeIds: ['a/.A', 'b/.B'] },
    { call: 'softKeyboard', operation: 'SWITCH', imeIds: ['a/.A', 'b/.B'] },
  ],
]);

test.each([
  [['SHIFT'], 1 + 64],
  [['ALT'], 2 + 16],
  [['CTRL'], 4096 + 8192],
  [['META'], 65_536 + 131_072],
  [['CTRL', 'SHIFT'], 4096 + 8192 + 1 + 64],
])('the modifiers %j set the general and the left-key meta bits', (modifiers, metaState) => {
  expect(compileCall('KEY_EVENT', { keyCode: 31, modifiers }).metaState).toBe(metaState);
});

testLimits([
  ['KEY_EVENT', 'keyCode', 1, 0],
  ['KEY_EVENT', 'modifiers', ['ALT'], ['HYPER']],
  ['KEYBOARD_SWITCH', 'imeIds', ['a/.A'], []],
]);
