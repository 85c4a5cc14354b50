import type { PropsWithChildren } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { styled } from 'styled-components/native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useButtonIndex } from '../../hooks/useButtonIndex';
import { useDraft } from '../../hooks/useDraft';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { RECORD_DURATION_MS } from '../../hooks/useTriggerRecorder';
import { describeTrigger } from '../../services/triggers/describeTrigger';
import { TriggerCaps } from '../keys/TriggerCaps';
import { Card, Row, Text } from '../ui';
import { CountdownRing } from './CountdownRing';

const DROP_IN_ANIMATION = FadeInUp.duration(180);

function DropInView({ children }: PropsWithChildren) {
  return <Animated.View entering={DROP_IN_ANIMATION}>{children}</Animated.View>;
}

export function RecordingPanel({ hasRecordedKey }: { hasRecordedKey: boolean }) {
  const trigger = useDraft((draft) => draft.trigger);
  const buttons = useButtonIndex();
  const isShortWindow = useIsShortWindow();
  useAnnouncement(
    hasRecordedKey
      ? `Recorded ${describeTrigger(trigger, buttons)}`
      : 'Recording. Press your keys.',
  );

  return (
    <Panel $gap="large" $isRow={isShortWindow}>
      <CountdownRing durationMs={RECORD_DURATION_MS} sizeDp={isShortWindow ? 48 : 72} />
      <Text variant="heading" isCentered>
        Press your keys
      </Text>
      <CapArea $justify="center" $fill={isShortWindow}>
        {trigger.keys.length > 0 ? (
          <TriggerCaps trigger={trigger} CapWrapper={DropInView} />
        ) : (
          <Text color="muted" isCentered>
            Hold keys together, press them in turn, or press one several times.
          </Text>
        )}
      </CapArea>
    </Panel>
  );
}

const Panel = styled(Card)<{ $isRow: boolean }>`
  flex-direction: ${({ $isRow }) => ($isRow ? 'row' : 'column')};
  align-items: center;
  padding-top: ${({ theme, $isRow }) => ($isRow ? theme.space.small : theme.space.huge)}px;
  padding-bottom: ${({ theme, $isRow }) => ($isRow ? theme.space.small : theme.space.large)}px;
`;

// Keeps the Stop button still when the first cap replaces the hint.
const CapArea = styled(Row)`
  align-self: stretch;
  min-height: 48px;
`;
