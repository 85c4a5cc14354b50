import type { TextInputProps } from 'react-native';

import { useParsedText, type ParsedValueProps } from '../../hooks/useParsedText';
import { parseNumber, type NumberFormat } from '../../services/common/parseInput';
import type { FieldProps } from './Field';
import { Text } from './Text';
import { TextField } from './TextField';

type NumberFieldProps = FieldProps &
  NumberFormat &
  ParsedValueProps<number> & { placeholder?: string };

/** Android's "numeric" keyboard has a minus sign and a decimal mark; "number-pad" has neither. */
export function getNumberKeyboardType({
  range,
  allowsDecimals,
}: NumberFormat): TextInputProps['keyboardType'] {
  return allowsDecimals || !range || range.min < 0 ? 'numeric' : 'number-pad';
}

export function NumberField(props: NumberFieldProps) {
  const input = useParsedText(props, (text) => parseNumber(text, props));
  return (
    <TextField
      label={props.label}
      isLabelHidden={props.isLabelHidden}
      hint={props.hint}
      error={input.error ?? props.error}
      placeholder={props.placeholder}
      value={input.text}
      onChangeText={input.handleChangeText}
      onBlur={input.handleBlur}
      keyboardType={getNumberKeyboardType(props)}
      isCode
      trailing={
        props.unit ? (
          <Text variant="mono" color="muted">
            {props.unit}
          </Text>
        ) : null
      }
    />
  );
}
