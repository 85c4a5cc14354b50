import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PickerFieldProps = FieldProps & {
  value: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  onPress(): void;
};

/** A field whose value is chosen in a sheet that `onPress` opens. */
export function PickerField({
  value,
  placeholder = 'Choose',
  leading,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  return (
    <Field {...fieldProps}>
      <Box
        role="button"
        aria-label={`${fieldProps.label}: ${value || placeholder}`}
        onPress={() => onPress()}
        $hasError={Boolean(fieldProps.error)}
      >
        {leading}
        <Text isFilling color={value ? 'ink' : 'muted'}>
          {value || placeholder}
        </Text>
        <Icon icon="chevron-down" color="muted" />
      </Box>
    </Field>
  );
}

const Box = styled(Touchable)<{ $hasError: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.small}px;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  padding: ${({ theme }) => theme.space.tiny}px ${({ theme }) => theme.space.medium}px;
  border: 2px solid ${({ theme, $hasError }) => theme.colors[$hasError ? 'danger' : 'sunken']};
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.colors.sunken};
`;
