import { clampToRange } from '../../../services/common/schema';
import { getKeyDefinition } from '../../../services/keys/catalogue';
import { PACKAGES } from './apps';
import type { CallOf, PhoneContext } from './calls/context';
import { performEditText } from './calls/text';
import { READER_PAGE_COUNT } from './content';
import type { PhoneState } from './phoneState';
import { getAppLabel, hasFocusedTextField, isAppInteractive } from './selectors';

type TextEdit = CallOf<'editText'>;
type TextCommand = Extract<TextEdit, { operation: 'COMMAND' }>['command'];

const META_SHIFT_ON = 0x1;
const META_CTRL_ON = 0x1000;

const WHITESPACE: Record<string, string> = { SPACE: ' ', ENTER: '\n', TAB: '\t' };
const UNSHIFTED_SYMBOLS = "`1234567890-=[]\\;',./";
const SHIFTED_SYMBOLS = '~!@#$%^&*()_+{}|:"<>?';
const CTRL_COMMANDS: Record<string, TextCommand> = {
  A: 'SELECT_ALL',
  C: 'COPY',
  V: 'PASTE',
  X: 'CUT',
  Z: 'UNDO',
};
const PAGE_OFFSETS: Record<string, number> = {
  DPAD_LEFT: -1,
  DPAD_UP: -1,
  PAGE_UP: -1,
  DPAD_RIGHT: 1,
  DPAD_DOWN: 1,
  PAGE_DOWN: 1,
};

export function turnReaderPage(state: PhoneState, offset: number): string {
  state.readerPage = clampToRange(state.readerPage + offset, { min: 1, max: READER_PAGE_COUNT });
  return `Reader turned to page ${state.readerPage}`;
}

/** Follows the US layout. */
function getTypedText(keyCode: number, isShiftHeld: boolean): string | undefined {
  const { androidName = '', capText, group } = getKeyDefinition(keyCode);
  if (group !== 'Keyboard' || capText.length > 1) return WHITESPACE[androidName];
  if (!isShiftHeld) return capText.toLowerCase();
  return SHIFTED_SYMBOLS[UNSHIFTED_SYMBOLS.indexOf(capText)] ?? capText;
}

function getTextEdit(keyCode: number, metaState: number): TextEdit | undefined {
  const { androidName = '' } = getKeyDefinition(keyCode);
  const isShiftHeld = (metaState & META_SHIFT_ON) !== 0;
  const isCtrlHeld = (metaState & META_CTRL_ON) !== 0;
  const step = {
    call: 'editText',
    unit: isCtrlHeld ? 'WORD' : 'CHARACTER',
    direction: ['DEL', 'DPAD_LEFT'].includes(androidName) ? 'BACKWARD' : 'FORWARD',
  } as const;
  if (['DEL', 'FORWARD_DEL'].includes(androidName)) return { ...step, operation: 'DELETE' };
  if (['DPAD_LEFT', 'DPAD_RIGHT'].includes(androidName)) {
    return { ...step, operation: 'MOVE_CURSOR', extendsSelection: isShiftHeld };
  }
  if (isCtrlHeld) {
    const command = CTRL_COMMANDS[androidName];
    return command && { call: 'editText', operation: 'COMMAND', command };
  }
  const text = getTypedText(keyCode, isShiftHeld);
  return text === undefined ? undefined : { call: 'editText', operation: 'INSERT', text };
}

/** Does what the foreground app does with a key that the system leaves to it. */
export function sendKeyToApp(
  context: PhoneContext,
  keyCode: number,
  metaState = 0,
  scanCode = 0,
): string {
  const { state } = context;
  const { name, androidName = '' } = getKeyDefinition(keyCode, scanCode);
  if (!isAppInteractive(state)) return `${name} reached no app`;

  const textEdit = hasFocusedTextField(state) && getTextEdit(keyCode, metaState);
  if (textEdit) return performEditText(context, textEdit);
  const pageOffset = state.foregroundApp === PACKAGES.reader && PAGE_OFFSETS[androidName];
  if (pageOffset) return turnReaderPage(state, pageOffset);
  return `${name} passed on to ${getAppLabel(state, state.foregroundApp)}`;
}
