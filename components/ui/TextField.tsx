import { useId, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import type { ColorName } from '../../contexts/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
    value: string;
    icon?: IconName;
    trailing?: ReactNode;
    /** For numbers and identifiers: mono type, with no autocorrection or capitalisation. */
    isCode?: boolean;
    onChangeText(text: string): void;
    onBlur?(): void;
  };

const CODE_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  isCode = false,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const labelId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'accent' : 'sunken';
  return (
    <Field label={label} labelId={labelId} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <Box $borderColor={error ? 'danger' : validBorderColor}>
        {icon && <Icon icon={icon} color="muted" />}
        <Input
          aria-label={label}
          // TalkBack reads the text of a filled input in place of its own label.
          aria-labelledby={isLabelHidden ? undefined : labelId}
          placeholderTextColor={theme.colors.muted}
          cursorColor={theme.colors.accent}
          disableFullscreenUI
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          $isCode={isCode}
          {...(isCode && CODE_INPUT_PROPS)}
          {...inputProps}
        />
        {trailing}
      </Box>
    </Field>
  );
}

const Box = styled(View)<{ $borderColor: ColorName }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.small}px;
  padding: 0px ${({ theme }) => theme.space.medium}px;
  border: 2px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.colors.sunken};
`;

// The box's border shows the focus. The input overlaps that border to be a full touch target.
const Input = styled(TextInput)<{ $isCode: boolean }>`
  flex: 1;
  min-width: 0px;
  min-height: ${({ theme, multiline }) => theme.size.touchTarget * (multiline ? 2 : 1)}px;
  margin: -2px 0px;
  padding: ${({ theme }) => theme.space.medium}px 0px;
  outline-style: solid;
  outline-width: 0px;
  color: ${({ theme }) => theme.colors.ink};
  font-family: ${({ theme, $isCode }) => theme.fonts[$isCode ? 'mono' : 'regular']};
  font-size: ${({ $isCode }) => ($isCode ? 15 : 16)}px;
  vertical-align: ${({ multiline }) => (multiline ? 'top' : 'middle')};
`;
