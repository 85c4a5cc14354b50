import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { Button } from './Button';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const CREATE_BUTTON_CLEARANCE_DP = 88;

/** Floats over the bottom corner of a list. */
export function CreateButton({ onPress }: { onPress(): void }) {
  return (
    <Anchor>
      <Button icon="plus" label="Create" onPress={onPress} />
    </Anchor>
  );
}

const Anchor = styled(View)`
  position: absolute;
  right: ${({ theme }) => theme.space.large}px;
  bottom: ${({ theme }) => theme.space.large}px;
`;
