import type { ComponentProps } from 'react';

import type { NumberRules } from '../../../services/actions/fieldTypes';
import { NumberField } from '../../ui';

type FormNumberFieldProps = Omit<
  ComponentProps<typeof NumberField>,
  'onChange' | 'onClear' | 'onInvalid' | 'placeholder'
> & {
  /** Makes the number optional, and says what leaving it out means. */
  emptyLabel?: string;
  /** Receives NaN for invalid text, so that the form refuses to submit. */
  onChange(value: number | undefined): void;
};

export function getNumberFormat({ min, max, step, unit }: NumberRules) {
  return { range: { min, max }, unit, allowsDecimals: step < 1 };
}

export function FormNumberField({ emptyLabel, onChange, ...fieldProps }: FormNumberFieldProps) {
  return (
    <NumberField
      {...fieldProps}
      placeholder={emptyLabel}
      onChange={onChange}
      onClear={emptyLabel === undefined ? undefined : () => onChange(undefined)}
      onInvalid={() => onChange(NaN)}
    />
  );
}
