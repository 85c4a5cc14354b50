import type { KeyMapCommands } from '../../hooks/useKeyMapCommands';
import { Column, Row, ToolButton } from '../ui';

const TOOLS = [
  { command: 'enableKeyMaps', label: 'Enable', icon: 'power', tone: 'accent' },
  { command: 'disableKeyMaps', label: 'Disable', icon: 'power-off', tone: 'accent' },
  { command: 'duplicateKeyMaps', label: 'Duplicate', icon: 'copy', tone: 'accent' },
  { command: 'deleteKeyMaps', label: 'Delete', icon: 'trash', tone: 'danger' },
] as const;

type SelectionBarProps = { ids: ReadonlySet<string>; commands: KeyMapCommands; onDone(): void };

export function SelectionBar({ ids, commands, onDone }: SelectionBarProps) {
  return (
    <Row $gap="none">
      {TOOLS.map(({ command, ...toolProps }) => (
        <Column key={command} $fill>
          <ToolButton
            {...toolProps}
            isDisabled={ids.size === 0}
            onPress={() => {
              commands[command](ids);
              onDone();
            }}
          />
        </Column>
      ))}
    </Row>
  );
}
