import { ACTION_LIMIT_MESSAGE } from '../../hooks/useActionCommands';
import { useActionContext } from '../../hooks/useActionContext';
import type { NameLookup } from '../../services/actions/types';
import { isActionListFull } from '../../services/macros/actionList';
import type { KeyMap } from '../../services/model/keyMap';
import { findOrientationProblems } from '../../services/problems/orientationProblems';
import { Banner, Button, Column, EmptyState, Text } from '../ui';
import { LoopCard } from './LoopCard';
import { TestPanel } from './TestPanel';

type ActionListFooterProps = { keyMap: KeyMap; names: NameLookup; onAddAction(): void };

export function ActionListFooter({ keyMap, names, onAddAction }: ActionListFooterProps) {
  const context = useActionContext();
  const [orientationProblem] = findOrientationProblems(keyMap, context);
  const isEmpty = keyMap.actions.length === 0;
  const isFull = isActionListFull(keyMap.actions);
  return (
    <Column>
      {orientationProblem && <Banner tone="warning" message={orientationProblem.message} />}
      {isEmpty && (
        <EmptyState
          icon="list-plus"
          title="No actions yet"
          message="Choose what the trigger does. Several actions run one after another."
        />
      )}
      <Button
        label="Add action"
        variant={isEmpty ? 'filled' : 'soft'}
        icon="plus"
        isDisabled={isFull}
        onPress={onAddAction}
      />
      {isFull && (
        <Text variant="caption" color="muted" isCentered>
          {ACTION_LIMIT_MESSAGE}
        </Text>
      )}
      {!isEmpty && (
        <>
          <LoopCard keyMap={keyMap} />
          <TestPanel label="Test macro" keyMap={keyMap} names={names} />
        </>
      )}
    </Column>
  );
}
