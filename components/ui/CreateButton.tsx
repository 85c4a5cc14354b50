import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { Button } from './Button';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const CREATE_BUTTON_CLEARANCE_DP = 88;

/** Floats over the bottom corner of a list, or else ends a title row. */
export function CreateButton({ isFloating, onPress }: { isFloating: boolean; onPress(): void }) {
  const Slot = isFloating ? FloatingSlot : InlineSlot;
  return (
    <Slot>
      <Button icon="plus" label="Create" onPress={onPress} />
    </Slot>
  );
}

const FloatingSlot = styled(View)`
  position: absolute;
  right: ${({ theme }) => theme.space.large}px;
  bottom: ${({ theme }) => theme.space.large}px;
`;

const InlineSlot = styled(View)`
  margin: 0px ${({ theme }) => theme.space.medium}px;
`;
