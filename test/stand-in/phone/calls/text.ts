import {
  CallFailure,
  createFailure,
  editText,
  getNextInCycle,
  type TextField,
} from '../../engine/phoneLogic';
import { KNURL_KEYBOARD, STOCK_KEYBOARD } from '../content';
import type { PhoneState } from '../phoneState';
import { hasFocusedTextField, listEnabledKeyboards } from '../selectors';
import { formatWallTime } from '../wallClock';
import { PACKAGES } from '../apps';
import {
  applySwitchMode,
  type CallOf,
  failUnless,
  formatConstant,
  type PhoneContext,
} from './context';

const MAX_UNDO_COUNT = 20;

export function setTextField(state: PhoneState, field: TextField): void {
  if (field.text !== state.textField.text) {
    state.undoStack = [...state.undoStack, state.textField].slice(-MAX_UNDO_COUNT);
    state.redoStack = [];
  }
  state.textField = field;
}

function restoreTextField(state: PhoneState, source: TextField[], destination: TextField[]): void {
  const field = source.pop();
  if (!field) return;
  destination.push(state.textField);
  state.textField = field;
}

function formatDate({ wallTime }: PhoneContext, pattern: string): string {
  try {
    return formatWallTime(wallTime, pattern);
  } catch {
    throw new CallFailure("The date pattern isn't valid.");
  }
}

export function performEditText(context: PhoneContext, call: CallOf<'editText'>): string {
  const { state } = context;
  if (!hasFocusedTextField(state)) throw createFailure('NO_TEXT_FIELD');
  const editName = call.operation === 'COMMAND' ? call.command : call.operation;
  if (editName === 'UNDO') {
    restoreTextField(state, state.undoStack, state.redoStack);
  } else if (editName === 'REDO') {
    restoreTextField(state, state.redoStack, state.undoStack);
  } else {
    const textState = { field: state.textField, clipboard: state.clipboard };
    const result = editText(call, textState, (pattern) => formatDate(context, pattern));
    setTextField(state, result.field);
    state.clipboard = result.clipboard;
  }
  return call.operation === 'INSERT'
    ? `Typed “${call.text}”`
    : `Text field: ${formatConstant(editName)}`;
}

export function performSoftKeyboard({ state }: PhoneContext, call: CallOf<'softKeyboard'>): string {
  if (call.operation === 'SUPPRESS') {
    state.isKeyboardSuppressed = applySwitchMode(call.mode, state.isKeyboardSuppressed);
    state.isKeyboardShowing = !state.isKeyboardSuppressed && state.foregroundApp === PACKAGES.notes;
    return `On-screen keyboard ${state.isKeyboardSuppressed ? 'kept hidden' : 'allowed'}`;
  }
  const currentKeyboard = state.keyboard === 'SELECTED' ? KNURL_KEYBOARD : STOCK_KEYBOARD;
  const nextId = getNextInCycle(call.imeIds, currentKeyboard.id);
  const nextKeyboard = listEnabledKeyboards(state).find(({ id }) => id === nextId);
  failUnless(nextKeyboard, "That keyboard isn't turned on in Android's settings.");
  if (nextKeyboard !== currentKeyboard) {
    state.keyboard = nextKeyboard === KNURL_KEYBOARD ? 'SELECTED' : 'ENABLED';
  }
  return `Switched to ${nextKeyboard.label}`;
}

export function performClipboard({ state }: PhoneContext, call: CallOf<'clipboard'>): string {
  state.clipboard = call.operation === 'SET' ? call.text : '';
  if (call.operation === 'CLEAR') return 'Cleared the clipboard';
  return call.isSensitive ? 'Copied sensitive text' : `Copied “${call.text}”`;
}
