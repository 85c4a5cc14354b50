import { memo } from 'react';
import { styled } from 'styled-components/native';

import type { NameLookup } from '../../services/actions/types';
import { formatCount, formatDuration } from '../../services/common/format';
import { getKeyName } from '../../services/keys/catalogue';
import { describeMiss } from '../../services/log/describeMiss';
import { getLoggedKeyMapTitle } from '../../services/log/describeRun';
import type { PressCard } from '../../services/log/logCard';
import type { PressOutcome } from '../../services/model/logEntry';
import { TriggerCaps } from '../keys/TriggerCaps';
import { KeyCodeCap } from '../keys/TriggerKeyCap';
import { Badge, Card, Column, Row, Text } from '../ui';
import { CollapsedList } from './CollapsedList';

const COLLAPSED_MISS_COUNT = 3;

const OUTCOME_LABELS: Record<Exclude<PressOutcome, 'USED'>, string> = {
  GIVEN_BACK: 'Given back',
  PASSED: 'Passed on',
  DROPPED: 'Not used',
};

type PressCardViewProps = { card: PressCard; occurrenceCount: number; names: NameLookup };

function PressCaps({ card: { misses, giveBackFailure } }: { card: PressCard }) {
  const [closestMiss] = misses;
  if (!closestMiss?.keyMap) {
    return (
      giveBackFailure && (
        <KeyCodeCap keyCode={giveBackFailure.keyCode} scanCode={giveBackFailure.scanCode} />
      )
    );
  }
  const { keyMap, reason } = closestMiss;
  const note =
    reason.type === 'RELEASED_EARLY' ? `held ${formatDuration(reason.heldMs)}` : undefined;
  return <TriggerCaps trigger={keyMap.trigger} note={note} />;
}

function MissList({ card, names }: Omit<PressCardViewProps, 'occurrenceCount'>) {
  const isSecondary = card.outcome === 'USED';
  return (
    <CollapsedList
      items={card.misses}
      collapsedCount={isSecondary ? 1 : COLLAPSED_MISS_COUNT}
      renderItem={(miss, index) => (
        <Column key={index} $gap={isSecondary ? 'none' : 'tiny'} accessible>
          <Text
            variant={isSecondary ? 'captionStrong' : 'label'}
            color={isSecondary ? 'muted' : 'ink'}
          >
            {`${getLoggedKeyMapTitle(miss.keyMap)} did not fire`}
          </Text>
          <Text variant="caption" color="muted">
            {describeMiss(miss, names.getAppName)}
          </Text>
        </Column>
      )}
    />
  );
}

function GiveBackFailureNote({
  keyCode,
  scanCode,
  reason,
}: NonNullable<PressCard['giveBackFailure']>) {
  return (
    <Column $gap="tiny" accessible>
      <Text variant="captionStrong" color="danger">
        {`Knurl held this press and could not imitate it, so ${getKeyName(keyCode, scanCode)} did not do its usual job.`}
      </Text>
      <Text variant="caption" color="muted">
        {`${reason} To let every press through, turn off “Consume the key” in the key map.`}
      </Text>
    </Column>
  );
}

export const PressCardView = memo(function PressCardView({
  card,
  occurrenceCount,
  names,
}: PressCardViewProps) {
  const { outcome, giveBackFailure } = card;
  // Another key map fired for this press, and its card is the one to notice.
  if (outcome === 'USED') {
    return (
      <SecondaryNote $gap="small" role="article">
        <MissList card={card} names={names} />
      </SecondaryNote>
    );
  }
  return (
    <Card $gap="small" role="article">
      <Row $wrap $gap="small" $justify="space-between">
        <PressCaps card={card} />
        {giveBackFailure ? (
          <Badge label="Not given back" tone="danger" />
        ) : (
          <Badge label={OUTCOME_LABELS[outcome]} tone="warning" />
        )}
      </Row>
      <MissList card={card} names={names} />
      {giveBackFailure && <GiveBackFailureNote {...giveBackFailure} />}
      {occurrenceCount > 1 && (
        <Text variant="captionStrong">{`${formatCount(occurrenceCount, 'key press', 'key presses')} in a row`}</Text>
      )}
    </Card>
  );
});

const SecondaryNote = styled(Column)`
  padding: 0px ${({ theme }) => theme.space.large}px;
`;
