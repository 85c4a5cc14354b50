import { useCallback, useState } from 'react';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import type { ActionCommands } from '../../hooks/useActionCommands';
import type { DraftLookups } from '../../hooks/useDraftLookups';
import { useDragAutoScroll } from '../../hooks/useDragAutoScroll';
import type { Action } from '../../services/model/action';
import type { KeyMap } from '../../services/model/keyMap';
import { useContentStyle } from '../ui';
import { ActionListFooter } from './ActionListFooter';
import { ActionRow, type ActionSheetRequest } from './ActionRow';

/** Above Android's touch slop of 8 dp, so that the list scrolls before the drag gesture starts. */
const DRAG_ACTIVATION_DISTANCE_DP = 10;
const CONTAINER_STYLE = { flex: 1 };

type ActionListProps = {
  keyMap: KeyMap;
  lookups: DraftLookups;
  commands: ActionCommands;
  onAddAction(): void;
  onOpenSheet(request: ActionSheetRequest): void;
};

export function ActionList(props: ActionListProps) {
  const { keyMap, lookups, commands, onAddAction, onOpenSheet } = props;
  const contentStyle = useContentStyle();
  const [isDragging, setIsDragging] = useState(false);
  const autoScrollProps = useDragAutoScroll<Action>(isDragging);
  const { actions, trigger } = keyMap;
  const firstId = actions[0]?.id;
  const lastId = actions.at(-1)?.id;
  const isLooping = keyMap.loop !== undefined;

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<Action>) => (
      <ActionRow
        action={item}
        trigger={trigger}
        isFirst={item.id === firstId}
        isLast={item.id === lastId}
        isLooping={isLooping}
        isDragged={isActive}
        lookups={lookups}
        commands={commands}
        onDragStart={drag}
        onOpenSheet={onOpenSheet}
      />
    ),
    [trigger, firstId, lastId, isLooping, lookups, commands, onOpenSheet],
  );

  function handleDragEnd({ from, to }: DragEndParams<Action>) {
    setIsDragging(false);
    const action = actions[from];
    if (action && from !== to) commands.moveActionBy(action, to - from);
  }

  // Left enabled, the scroll gesture would win against a drag that starts fast.
  const scrollGestureProps = { enabled: !isDragging };

  return (
    <DraggableFlatList
      {...scrollGestureProps}
      {...autoScrollProps}
      data={actions}
      keyExtractor={(action) => action.id}
      renderItem={renderItem}
      onDragBegin={() => setIsDragging(true)}
      onDragEnd={handleDragEnd}
      activationDistance={DRAG_ACTIVATION_DISTANCE_DP}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      containerStyle={CONTAINER_STYLE}
      contentContainerStyle={[contentStyle, { gap: 0 }]}
      // Touches in the footer's sheets pass through this list's responder.
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={
        <ActionListFooter keyMap={keyMap} names={lookups.names} onAddAction={onAddAction} />
      }
    />
  );
}
