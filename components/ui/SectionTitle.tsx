import { styled } from 'styled-components/native';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Title role="heading" aria-level={2} variant="control" color="muted">
      {children}
    </Title>
  );
}

const Title = styled(Text)`
  flex-shrink: 0;
  margin: ${({ theme }) => theme.space.small}px ${({ theme }) => theme.space.tiny}px 0px;
`;
