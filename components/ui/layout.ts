import { View } from 'react-native';
import { styled } from 'styled-components/native';

import type { SpaceName } from '../../contexts/theme';

/** `$fill` takes the remaining space along the parent's main axis. */
export const Column = styled(View)<{ $gap?: SpaceName; $fill?: boolean }>`
  gap: ${({ theme, $gap = 'medium' }) => theme.space[$gap]}px;
  ${({ $fill }) => $fill && 'flex: 1;'}
`;

export const Row = styled(Column)<{
  $wrap?: boolean;
  $justify?: 'center' | 'flex-end' | 'space-between';
}>`
  flex-direction: row;
  align-items: center;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
`;

/** A surface with padding, for free-form content. */
export const Card = styled(Column)`
  padding: ${({ theme }) => theme.space.large}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
  overflow: hidden;
`;

/** A surface for rows, which bring their own vertical padding. */
export const ListCard = styled(Card)`
  gap: 0px;
  padding-top: ${({ theme }) => theme.space.tiny}px;
  padding-bottom: ${({ theme }) => theme.space.tiny}px;
`;
