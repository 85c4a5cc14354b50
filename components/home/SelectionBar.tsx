import Copy from 'lucide-react-native/icons/copy';
import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';
import Trash from 'lucide-react-native/icons/trash';

import type { KeyMapCommands } from '../../hooks/useKeyMapCommands';
import { Column, Row, ToolButton } from '../ui';

const TOOLS = [
  { command: 'enableKeyMaps', label: 'Enable', icon: Power, tone: 'accent' },
  { command: 'disableKeyMaps', label: 'Disable', icon: PowerOff, tone: 'accent' },
  { command: 'duplicateKeyMaps', label: 'Duplicate', icon: Copy, tone: 'accent' },
  { command: 'deleteKeyMaps', label: 'Delete', icon: Trash, tone: 'danger' },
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
