import { useWindowDimensions, View } from 'react-native';
import { styled } from 'styled-components/native';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TONES, type Tone } from './tone';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  good: 'circle-check',
  warning: 'triangle-alert',
  danger: 'circle-alert',
};

/** With less room beside the action, a message takes the whole width and the action wraps. */
const MIN_CONTENT_WIDTH_DP = 180;

type BannerProps = {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
};

export function Banner({ tone, title, message, icon, action }: BannerProps) {
  const color = TONES[tone].foreground;
  const { fontScale } = useWindowDimensions();
  return (
    <Container $tone={tone}>
      <Content
        $hasAction={action !== undefined}
        style={{ flexBasis: MIN_CONTENT_WIDTH_DP * fontScale }}
      >
        <Icon icon={icon ?? DEFAULT_ICONS[tone] ?? 'info'} color={color} />
        <Column $gap="none" $fill accessible aria-live="polite">
          {title ? (
            <Text variant="label" color={color}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" color={color}>
              {message}
            </Text>
          ) : null}
        </Column>
      </Content>
      {action && (
        <ActionButton
          role="button"
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
        >
          <Text variant="label" color={color}>
            {action.label}
          </Text>
        </ActionButton>
      )}
    </Container>
  );
}

const Container = styled(View)<{ $tone: Tone }>`
  flex-flow: row wrap;
  align-items: center;
  justify-content: flex-end;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;

const Content = styled(Row)<{ $hasAction: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  padding: 10px ${({ $hasAction }) => ($hasAction ? 8 : 14)}px 10px 14px;
`;

const ActionButton = styled(Touchable)`
  justify-content: center;
  max-width: 100%;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  padding: 0px ${({ theme }) => theme.space.large}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;
