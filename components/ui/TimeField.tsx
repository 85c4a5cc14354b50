import { useParsedText, type ParsedValueProps } from '../../hooks/useParsedText';
import { parseTimeOfDay } from '../../services/common/parseInput';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

/** The value is 24-hour HH:MM. The keyboard is the text one: Android's number pad has no colon. */
export function TimeField(props: FieldProps & ParsedValueProps<string>) {
  const input = useParsedText(props, parseTimeOfDay);
  return (
    <TextField
      label={props.label}
      isLabelHidden={props.isLabelHidden}
      hint={props.hint}
      error={input.error ?? props.error}
      placeholder="07:30"
      value={input.text}
      onChangeText={input.handleChangeText}
      onBlur={input.handleBlur}
      icon="clock"
      isCode
    />
  );
}
