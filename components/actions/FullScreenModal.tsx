import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { Column, MAX_TITLE_FONT_SCALE, ModalWindow, Row, Text } from '../ui';

type FullScreenModalProps = PropsWithChildren<{
  title: string;
  button: ReactNode;
  onShow?(): void;
  /** Called for Back and Escape. */
  onClose(): void;
}>;

export function FullScreenModal({ title, button, children, ...windowProps }: FullScreenModalProps) {
  const insets = useSafeAreaInsets();
  return (
    <ModalWindow label={title} {...windowProps}>
      <Background>
        <Content
          $fill
          style={{
            marginTop: insets.top,
            marginRight: insets.right,
            marginBottom: insets.bottom,
            marginLeft: insets.left,
          }}
        >
          <Row $justify="space-between">
            <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
              {title}
            </Text>
            {button}
          </Row>
          {children}
        </Content>
      </Background>
    </ModalWindow>
  );
}

const Background = styled(View)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Content = styled(Column)`
  padding: ${({ theme }) => theme.space.small}px ${({ theme }) => theme.space.large}px;
`;
