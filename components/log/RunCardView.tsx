import { memo } from 'react';

import type { NameLookup } from '../../services/actions/types';
import { formatDuration } from '../../services/common/format';
import { getLoggedKeyMapTitle } from '../../services/log/describeRun';
import type { RunCard } from '../../services/log/logCard';
import type { Trigger } from '../../services/model/trigger';
import { TriggerCaps } from '../keys/TriggerCaps';
import { Badge, Card, Row, Text } from '../ui';
import { RunSteps } from './RunSteps';

function getHoldNote({ keys, longPressMs }: Trigger): string | undefined {
  return keys.at(-1)?.clickType === 'LONG' ? `held ${formatDuration(longPressMs)}` : undefined;
}

type RunCardViewProps = { card: RunCard; names: NameLookup };

export const RunCardView = memo(function RunCardView({ card, names }: RunCardViewProps) {
  const trigger = card.isTest ? undefined : card.keyMap?.trigger;
  const failureCount = card.steps.filter((step) => step.failureReason !== undefined).length;
  const title = <Text variant="label">{getLoggedKeyMapTitle(card.keyMap)}</Text>;
  return (
    <Card $gap="small" role="article">
      <Row $wrap $gap="small" $justify="space-between">
        {trigger ? <TriggerCaps trigger={trigger} note={getHoldNote(trigger)} /> : title}
        <Row $gap="tiny">
          {card.isTest && <Badge label="Test" />}
          {failureCount > 0 && <Badge label={`${failureCount} failed`} tone="danger" />}
          {failureCount === 0 && !card.isTest && <Badge label="Fired" tone="good" />}
        </Row>
      </Row>
      {trigger && title}
      <RunSteps card={card} names={names} />
    </Card>
  );
});
