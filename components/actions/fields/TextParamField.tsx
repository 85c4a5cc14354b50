import { Column, TextField } from '../../ui';
import { bindField, type ParamFieldProps } from './bindField';
import { ChipGroup } from './ChipGroup';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

const INPUT_PROPS_BY_FORMAT = {
  LINE: {},
  MULTILINE: { multiline: true },
  CODE: { isCode: true },
  URL: { inputMode: 'url', ...VERBATIM_INPUT_PROPS },
  PHONE: { inputMode: 'tel' },
  EMAIL: { inputMode: 'email', ...VERBATIM_INPUT_PROPS },
} as const;

export function TextParamField({ field, form }: ParamFieldProps<'text'>) {
  const { value = '', onChange, ...fieldProps } = bindField<string>(field, form);
  return (
    <Column $gap="none">
      <TextField
        {...fieldProps}
        {...INPUT_PROPS_BY_FORMAT[field.format]}
        value={value}
        placeholder={field.emptyLabel}
        onChangeText={onChange}
      />
      {field.suggestions && (
        <ChipGroup
          label={`Suggestions for ${field.label}`}
          options={field.suggestions}
          selectedValues={[value]}
          onPress={(suggestion) => onChange(String(suggestion))}
        />
      )}
    </Column>
  );
}
