import { useState } from 'react';

import { toggleValue } from '../../../services/common/list';
import { OptionSheet, PickerField, type SheetOption } from '../../ui';

type CommonProps<Value> = {
  label: string;
  hint?: string;
  error?: string;
  options: readonly SheetOption<Value>[];
  /** Names a stored value that is not among `options`. */
  unknownValueLabel?: string;
  noOptionsMessage?: string;
};

type OptionFieldProps<Value> = CommonProps<Value> & {
  value: Value | undefined;
  /** Makes the choice optional, and says what leaving it out means. */
  emptyLabel?: string;
  onChange(value: Value | undefined): void;
};

/** One value, chosen in a sheet. */
export function OptionField<Value extends string | number>(props: OptionFieldProps<Value>) {
  const { label, options, value, emptyLabel } = props;
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;

  function selectValue(newValue: Value | undefined) {
    setIsOpen(false);
    props.onChange(newValue);
  }

  return (
    <>
      <PickerField
        label={label}
        hint={props.hint}
        error={props.error}
        value={value === undefined ? undefined : (valueLabel ?? props.unknownValueLabel)}
        placeholder={emptyLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value>
          title={label}
          options={options}
          selectedValues={value === undefined ? [] : [value]}
          emptyOption={
            emptyLabel ? { label: emptyLabel, onSelect: () => selectValue(undefined) } : undefined
          }
          noOptionsMessage={props.noOptionsMessage}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

type MultiOptionFieldProps = CommonProps<string> & {
  value: readonly string[] | undefined;
  onChange(values: string[]): void;
};

/** Several values, chosen in a sheet. Unknown values get a row too, so that they can be removed. */
export function MultiOptionField(props: MultiOptionFieldProps) {
  const { label, options, value: values = [], unknownValueLabel } = props;
  const [isOpen, setIsOpen] = useState(false);
  const labelsByValue = new Map(options.map((option) => [option.value, option.label]));
  const getLabel = (value: string) => labelsByValue.get(value) ?? unknownValueLabel ?? value;
  const unknownOptions = values
    .filter((value) => !labelsByValue.has(value))
    .map((value) => ({ value, label: getLabel(value) }));

  return (
    <>
      <PickerField
        label={label}
        hint={props.hint}
        error={props.error}
        value={values.map(getLabel).join(', ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          allowsMultiple
          options={[...unknownOptions, ...options]}
          selectedValues={values}
          noOptionsMessage={props.noOptionsMessage}
          onSelect={(value) => props.onChange(toggleValue(values, value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
