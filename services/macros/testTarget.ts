import type { NativeCall } from '../actions/nativeCall';

/** What a test needs in front of the editor: an empty screen, or one with a text field. */
export type TestTarget = 'EMPTY_SCREEN' | 'TEXT_FIELD';

function editsText({ call }: NativeCall): boolean {
  return call === 'editText' || call === 'keyEvent';
}

function operatesControls(call: NativeCall): boolean {
  return (
    call.call === 'gesture' ||
    call.call === 'nodeAction' ||
    (call.call === 'globalAction' && (call.action === 'BACK' || call.action.startsWith('DPAD_'))) ||
    (call.call === 'flow' && call.operation === 'RUN_KEY_MAP')
  );
}

/**
 * Returns `undefined` if no call acts on the window in front. Such a call would otherwise operate
 * the editor: it could delete an action, or press the Test button without end.
 */
export function chooseTestTarget(calls: readonly NativeCall[]): TestTarget | undefined {
  if (calls.some(editsText)) return 'TEXT_FIELD';
  return calls.some(operatesControls) ? 'EMPTY_SCREEN' : undefined;
}
