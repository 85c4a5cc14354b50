import { memo } from 'react';
import { styled } from 'styled-components/native';

import type { NameLookup } from '../../services/actions/types';
import {
  describeRunEnd,
  describeStepAction,
  describeStepCounts,
} from '../../services/log/describeRun';
import type { RunCard, RunStep } from '../../services/log/logCard';
import { Column, Row, Text } from '../ui';
import { CollapsedList } from './CollapsedList';

const COLLAPSED_STEP_COUNT = 6;

const StepLine = memo(function StepLine({ step, names }: { step: RunStep; names: NameLookup }) {
  const counts = describeStepCounts(step);
  return (
    <Line $gap="small" accessible testID="log-step">
      <Offset variant="mono" color="muted">{`+${step.firstOffsetMs} ms`}</Offset>
      <Column $fill $gap="none">
        <Text variant="caption" color="muted">
          {describeStepAction(step, names)}
        </Text>
        {counts ? <Text variant="captionStrong">{counts}</Text> : null}
        {step.failureReason !== undefined && (
          <Text variant="captionStrong" color="danger">{`Failed: ${step.failureReason}`}</Text>
        )}
      </Column>
    </Line>
  );
});

export function RunSteps({ card, names }: { card: RunCard; names: NameLookup }) {
  return (
    <Column $gap="tiny">
      <CollapsedList
        items={card.steps}
        collapsedCount={COLLAPSED_STEP_COUNT}
        renderItem={(step) => <StepLine key={step.id} step={step} names={names} />}
      />
      {card.end && (
        <Text variant="caption" color="muted">
          {describeRunEnd(card.end)}
        </Text>
      )}
    </Column>
  );
}

const Line = styled(Row)`
  align-items: flex-start;
`;

// Wide enough for four digits, so that the actions line up.
const Offset = styled(Text)`
  flex-shrink: 0;
  min-width: 64px;
`;
