import { useState } from 'react';

import { getKeyName } from '../../../services/keys/catalogue';
import { RANGES } from '../../../services/model/limits';
import { KeyPickerSheet } from '../../keys/KeyPickerSheet';
import { PickerField } from '../../ui';
import { bindField, type ParamFieldProps } from './bindField';
import { FormNumberField } from './FormNumberField';

/** Key code 0 is Android's "unknown", which cannot be sent. */
const KEY_CODE_RANGE = { min: 1, max: RANGES.inputCode.max };

export function KeyCodeField({ field, form }: ParamFieldProps<'keyCode'>) {
  const { value: keyCode, onChange, ...fieldProps } = bindField<number>(field, form);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        value={keyCode ? getKeyName(keyCode) : undefined}
        placeholder="Choose a key"
        onPress={() => setIsPickerOpen(true)}
      />
      <FormNumberField
        label="Key code"
        hint="Or type Android's number for the key."
        value={keyCode}
        range={KEY_CODE_RANGE}
        onChange={onChange}
      />
      {isPickerOpen && (
        <KeyPickerSheet
          onSelect={(key) => onChange(key.keyCode)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
