import { ColorField, TimeField } from '../../ui';
import { bindField, type ParamFieldProps } from './bindField';

const CONTROLS = { time: TimeField, color: ColorField };

/** Invalid text is stored as NaN, because an empty value would silently mean the default. */
export function ParsedTextField({ field, form }: ParamFieldProps<'time' | 'color'>) {
  const { value, error, ...binding } = bindField<string | number>(field, form);
  const Control = CONTROLS[field.kind];
  return (
    <Control
      {...binding}
      value={typeof value === 'string' ? value : undefined}
      // The control has its own message for any text but the empty one.
      error={error && 'Fill this in'}
      onInvalid={() => binding.onChange(NaN)}
    />
  );
}
