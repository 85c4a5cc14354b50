import { type SyntheticEvent, useEffect, useLayoutEffect, useRef } from 'react';

import { getKeyDefinition } from '../../../services/keys/catalogue';
import { sendKeyToApp } from '../../../test/stand-in/phone/appKeys';
import { setTextField } from '../../../test/stand-in/phone/calls/text';
import { createKey } from '../../../test/stand-in/phone/keys';
import { phone, usePhoneState } from '../standIn';
import appStyles from './App.module.css';
import styles from './NotesApp.module.css';

const KEY_ROWS = [
  [...'QWERTYUIOP'],
  [...'ASDFGHJKL'],
  [...'ZXCVBNM', 'DEL'],
  ['COMMA', 'SPACE', 'PERIOD', 'ENTER'],
].map((row) => row.map((androidName) => getKeyDefinition(createKey(androidName).keyCode)));

/** Its keys go straight to the field: an on-screen keyboard sends no key events to the service. */
function OnScreenKeyboard() {
  return (
    <div aria-hidden className={styles.keyboard} onMouseDown={(event) => event.preventDefault()}>
      {KEY_ROWS.map((row, index) => (
        <div key={index}>
          {row.map(({ keyCode, androidName, capText }) => (
            <span
              key={keyCode}
              data-key={androidName}
              onClick={() => phone.runOperation((context) => sendKeyToApp(context, keyCode))}
            >
              {capText.toLowerCase()}
            </span>
          ))}
        </div>
      ))}
    </div>
  );
}

function storeField({ currentTarget }: SyntheticEvent<HTMLTextAreaElement>): void {
  const { value: text, selectionStart, selectionEnd } = currentTarget;
  // Android keeps the anchor in `selectionStart`, even when the selection runs backward.
  const field =
    currentTarget.selectionDirection === 'backward'
      ? { text, selectionStart: selectionEnd, selectionEnd: selectionStart }
      : { text, selectionStart, selectionEnd };
  phone.runOperation(({ state }) => setTextField(state, field));
}

export function NotesApp() {
  const {
    text,
    selectionStart: anchor,
    selectionEnd: cursor,
  } = usePhoneState((state) => state.textField);
  const isKeyboardShowing = usePhoneState((state) => state.isKeyboardShowing);
  const fieldRef = useRef<HTMLTextAreaElement>(null);

  useEffect(() => fieldRef.current?.focus({ preventScroll: true }), []);
  useLayoutEffect(() => {
    const direction = cursor < anchor ? 'backward' : 'forward';
    fieldRef.current?.setSelectionRange(
      Math.min(anchor, cursor),
      Math.max(anchor, cursor),
      direction,
    );
  }, [text, anchor, cursor]);

  return (
    <main aria-label="Notes" className={appStyles.window}>
      <h2 className={appStyles.title}>Notes</h2>
      <textarea
        ref={fieldRef}
        data-notes-field
        aria-label="Note"
        placeholder="Type here, or let a key map type for you."
        spellCheck={false}
        className={styles.field}
        value={text}
        onChange={storeField}
        onSelect={storeField}
      />
      {isKeyboardShowing && <OnScreenKeyboard />}
    </main>
  );
}
