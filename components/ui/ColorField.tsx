import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { useParsedText, type ParsedValueProps } from '../../hooks/useParsedText';
import { PALETTE } from '../../services/common/palette';
import { parseColor } from '../../services/common/parseInput';
import { Field, type FieldProps } from './Field';
import { Row } from './layout';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

/** Swatches, and a hex field for any other colour. The value is #RRGGBB. */
export function ColorField(props: FieldProps & ParsedValueProps<string>) {
  const { label, value, onChange } = props;
  const input = useParsedText(props, parseColor);
  return (
    <Field label={label} isLabelHidden={props.isLabelHidden} hint={props.hint}>
      <Row $wrap $gap="none" $justify="space-between" role="radiogroup" aria-label={label}>
        {PALETTE.map(({ name, color }) => {
          const isSelected = color === value?.toUpperCase();
          return (
            <Target
              key={color}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              $isSelected={isSelected}
            >
              <Swatch style={{ backgroundColor: color }} />
            </Target>
          );
        })}
        <HexSlot>
          <TextField
            label={`${label} hex code`}
            isLabelHidden
            error={input.error ?? props.error}
            placeholder="#RRGGBB"
            value={input.text}
            onChangeText={input.handleChangeText}
            onBlur={input.handleBlur}
            isCode
          />
        </HexSlot>
      </Row>
    </Field>
  );
}

const Target = styled(Touchable)<{ $isSelected: boolean }>`
  width: ${({ theme }) => theme.size.touchTarget}px;
  height: ${({ theme }) => theme.size.touchTarget}px;
  padding: ${({ theme }) => theme.space.tiny}px;
  border: 2px solid ${({ theme, $isSelected }) => ($isSelected ? theme.colors.ink : 'transparent')};
  border-radius: ${({ theme }) => theme.radius.pill}px;
`;

const Swatch = styled(View)`
  flex: 1;
  border: 1px solid ${({ theme }) => theme.colors.ripple};
  border-radius: ${({ theme }) => theme.radius.pill}px;
`;

const HexSlot = styled(View)`
  flex: 1 0 130px;
  padding: 4px 0px 4px 4px;
`;
