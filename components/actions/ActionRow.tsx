import { memo } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import type { ActionCommands } from '../../hooks/useActionCommands';
import type { DraftLookups } from '../../hooks/useDraftLookups';
import { getActionDefinition } from '../../services/actions/registry';
import { formatDuration } from '../../services/common/format';
import { describeAction } from '../../services/macros/describeOptions';
import type { Action } from '../../services/model/action';
import type { Trigger } from '../../services/model/trigger';
import { findActionProblems } from '../../services/problems/actionProblems';
import { findHoldProblems } from '../../services/problems/holdProblems';
import { ProblemBanners } from '../editor/ProblemBanners';
import { Column, getCustomActionProps, Icon, Row, Text, Touchable } from '../ui';
import { ActionIcon } from './ActionIcon';

export type ActionSheetRequest = { actionId: string; kind: 'OPTIONS' | 'FORM' };

type ActionRowProps = {
  action: Action;
  trigger: Trigger;
  isFirst: boolean;
  isLast: boolean;
  /** The last action's delay has an effect only in a loop. */
  isLooping: boolean;
  isDragged: boolean;
  lookups: DraftLookups;
  commands: ActionCommands;
  onDragStart(): void;
  onOpenSheet(request: ActionSheetRequest): void;
};

export const ActionRow = memo(function ActionRow(props: ActionRowProps) {
  const { action, isFirst, isLast, lookups, commands, onDragStart, onOpenSheet } = props;
  const { label } = getActionDefinition(action.type);
  const description = describeAction(action, lookups.names);
  const problems = [
    ...findHoldProblems(action, props.trigger, lookups.problemContext.phone),
    ...findActionProblems(action, lookups.problemContext),
  ];
  const hasDelay = action.delayAfterMs > 0 && (!isLast || props.isLooping);
  const delay = formatDuration(action.delayAfterMs);
  const openSheet = (kind: ActionSheetRequest['kind']) =>
    onOpenSheet({ actionId: action.id, kind });
  const customActions = [
    ...(isFirst ? [] : [{ label: 'Move up', onPress: () => commands.moveActionBy(action, -1) }]),
    ...(isLast ? [] : [{ label: 'Move down', onPress: () => commands.moveActionBy(action, 1) }]),
    { label: 'Duplicate', onPress: () => commands.duplicateAction(action) },
    { label: 'Delete', onPress: () => commands.deleteAction(action) },
  ];

  return (
    <Cell>
      <Surface testID={props.isDragged ? 'dragged-action' : undefined} $isDragged={props.isDragged}>
        <Row $gap="none">
          <Summary
            role="button"
            testID="action-row"
            aria-label={`${label}, ${description}${hasDelay ? `, then wait ${delay}` : ''}`}
            onPress={() => openSheet('OPTIONS')}
            onLongPress={onDragStart}
            {...getCustomActionProps(customActions)}
          >
            <ActionIcon type={action.type} />
            <Column $fill $gap="none">
              <Text variant="label">{label}</Text>
              <Text variant="caption" color="muted">
                {description}
              </Text>
            </Column>
          </Summary>
          {/* Screen readers and keyboards reorder with Move up and Move down. */}
          <DragHandle
            aria-hidden
            testID="drag-handle"
            onStartShouldSetResponder={() => true}
            onResponderGrant={onDragStart}
          >
            <Icon icon="grip-vertical" color="muted" />
          </DragHandle>
        </Row>
        {problems.length > 0 && (
          <ProblemSlot>
            <ProblemBanners
              problems={problems}
              onEdit={({ kind }) => openSheet(kind === 'UNSUPPORTED' ? 'OPTIONS' : 'FORM')}
            />
          </ProblemSlot>
        )}
      </Surface>
      {hasDelay && (
        <Delay aria-hidden $gap="small">
          <Icon icon="timer" color="muted" size={16} />
          <Text variant="caption" color="muted">
            wait{' '}
            <Text variant="mono" color="muted">
              {delay}
            </Text>
          </Text>
        </Delay>
      )}
    </Cell>
  );
});

// The list measures cells to move them, so the space between rows is part of each cell.
const Cell = styled(View)`
  padding-bottom: ${({ theme }) => theme.space.small}px;
`;

const Surface = styled(View)<{ $isDragged: boolean }>`
  border: 2px solid ${({ theme, $isDragged }) => theme.colors[$isDragged ? 'accent' : 'surface']};
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
  overflow: hidden;
`;

const Summary = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.medium}px;
  padding: 12px 0px 12px 14px;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;

const DragHandle = styled(View)`
  align-self: stretch;
  align-items: center;
  justify-content: center;
  width: ${({ theme }) => theme.size.touchTarget}px;
`;

const ProblemSlot = styled(View)`
  gap: 6px;
  padding: 0px 6px 6px;
`;

const Delay = styled(Row)`
  padding: 8px 16px 0px 26px;
`;
