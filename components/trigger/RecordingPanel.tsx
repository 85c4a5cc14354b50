import type { PropsWithChildren } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { styled } from 'styled-components/native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useButtonIndex } from '../../hooks/useButtonIndex';
import { useDraft } from '../../hooks/useDraft';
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
  useAnnouncement(
    hasRecordedKey
      ? `Recorded ${describeTrigger(trigger, buttons)}`
      : 'Recording. Press your keys.',
  );

  return (
    <Panel $gap="large">
      <CountdownRing durationMs={RECORD_DURATION_MS} />
      <Text variant="heading" isCentered>
        Press your keys
      </Text>
      <CapArea $justify="center">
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

const Panel = styled(Card)`
  align-items: center;
  padding-top: ${({ theme }) => theme.space.huge}px;
`;

// Keeps the Stop button still when the first cap replaces the hint.
const CapArea = styled(Row)`
  align-self: stretch;
  min-height: 48px;
`;
