import { useAppData } from '../../hooks/useAppData';
import { useOpenKeyMapEditor } from '../../hooks/useOpenKeyMapEditor';
import { describeActions } from '../../services/keyMaps/describeKeyMaps';
import { findKeyMapsUsingButtons } from '../../services/layouts/layoutList';
import { ActionIcon } from '../actions/ActionIcon';
import { Badge, Button, Column, ListRow, Text } from '../ui';

const MAX_ROW_COUNT = 5;

/** Shows what a button does, or offers to create its key map. */
export function ButtonKeyMaps({ buttonId, onCreate }: { buttonId: string; onCreate?(): void }) {
  const keyMaps = useAppData((data) => findKeyMapsUsingButtons(data.keyMaps, [{ id: buttonId }]));
  const openKeyMapEditor = useOpenKeyMapEditor();

  if (!onCreate) {
    return (
      <Text variant="caption" color="muted" isCentered>
        Save, then choose this button for your key map.
      </Text>
    );
  }
  if (keyMaps.length === 0) {
    return (
      <Column $gap="tiny">
        <Button variant="soft" icon="plus" label="Create key map" onPress={onCreate} />
        <Text variant="caption" color="muted" isCentered>
          A button shows only once a key map uses it.
        </Text>
      </Column>
    );
  }
  return (
    <Column $gap="none">
      {keyMaps.slice(0, MAX_ROW_COUNT).map((keyMap) => (
        <ListRow
          key={keyMap.id}
          title={describeActions(keyMap)}
          subtitle={keyMap.name}
          leading={keyMap.actions[0] && <ActionIcon type={keyMap.actions[0].type} />}
          trailing={!keyMap.enabled && <Badge label="Off" />}
          hasChevron
          onPress={() => openKeyMapEditor({ id: keyMap.id })}
        />
      ))}
      {keyMaps.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="muted">
          {keyMaps.length - MAX_ROW_COUNT} more in Key maps
        </Text>
      )}
    </Column>
  );
}
