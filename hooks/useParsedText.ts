import { useState } from 'react';

import type { ParseResult } from '../services/common/parseInput';

export type ParsedValueProps<Value> = {
  value: Value | undefined;
  /** Called with valid values only. */
  onChange(value: Value): void;
  /** Makes empty text valid, and is called for it. */
  onClear?(): void;
  /**
   * Called for invalid text, so that a form can refuse to save. Without it, invalid text restores
   * the value from before the edit, so that "50000" never leaves its valid prefix 5000 behind.
   */
  onInvalid?(): void;
  /** Identifies the record that `value` belongs to. Text typed for another record is discarded. */
  recordId?: string;
};

type Edit<Value> = {
  text: string;
  error?: string;
  initialValue: Value | undefined;
  /** The values of the `value` prop that this edit accounts for. Any other discards the edit. */
  expectedValues: unknown[];
};

/** Holds the text of a field whose value is parsed from it. */
export function useParsedText<Value extends string | number>(
  { value, onChange, onClear, onInvalid, recordId }: ParsedValueProps<Value>,
  parseText: (text: string) => ParseResult<Value>,
) {
  const [edit, setEdit] = useState<Edit<Value>>();
  const [previousValue, setPreviousValue] = useState(value);
  const [previousRecordId, setPreviousRecordId] = useState(recordId);
  if (recordId !== previousRecordId) {
    setPreviousRecordId(recordId);
    setEdit(undefined);
  }
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (!edit?.expectedValues.includes(value)) setEdit(undefined);
  }

  function handleChangeText(text: string) {
    const initialValue = edit ? edit.initialValue : value;
    const isEmpty = text.trim() === '';
    if (isEmpty && onClear) {
      setEdit({ text, initialValue, expectedValues: [undefined, NaN] });
      onClear();
      return;
    }
    const result = parseText(text);
    if (result.ok) {
      setEdit({ text, initialValue, expectedValues: [result.value] });
      onChange(result.value);
      return;
    }
    const error = isEmpty ? undefined : result.error;
    setEdit({ text, error, initialValue, expectedValues: [initialValue, undefined, NaN, ''] });
    if (onInvalid) onInvalid();
    else if (initialValue !== undefined && initialValue !== value) onChange(initialValue);
  }

  function handleBlur() {
    if (!edit?.error) setEdit(undefined);
  }

  const formattedValue = value === undefined || Number.isNaN(value) ? '' : String(value);
  return { text: edit?.text ?? formattedValue, error: edit?.error, handleChangeText, handleBlur };
}
