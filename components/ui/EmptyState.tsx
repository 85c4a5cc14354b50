import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './layout';
import { Text } from './Text';

type EmptyStateProps = PropsWithChildren<{
  title: string;
  /** Says what to do next. */
  message: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  illustration?: ReactNode;
}>;

export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  return (
    <Container $gap="large">
      <View aria-hidden>{illustration ?? (icon && <IconTile icon={icon} size={56} />)}</View>
      <Column $gap="small">
        <Text role="heading" aria-level={2} variant="heading" isCentered>
          {title}
        </Text>
        <Text color="muted" isCentered>
          {message}
        </Text>
      </Column>
      {children}
    </Container>
  );
}

const Container = styled(Column)`
  align-items: center;
  padding: ${({ theme }) => theme.space.huge}px ${({ theme }) => theme.space.small}px;
`;
