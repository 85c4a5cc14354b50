import type { KeyMapCommands } from '../../hooks/useKeyMapCommands';
import { Column, IconButton, Row, ToolButton } from '../ui';

const TOOLS = [
  { command: 'enableKeyMaps', label: 'Enable', icon: 'power', tone: 'accent' },
  { command: 'disableKeyMaps', label: 'Disable', icon: 'power-off', tone: 'accent' },
  { command: 'duplicateKeyMaps', label: 'Duplicate', icon: 'copy', tone: 'accent' },
  { command: 'deleteKeyMaps', label: 'Delete', icon: 'trash', tone: 'danger' },
] as const;

type SelectionBarProps = {
  ids: ReadonlySet<string>;
  commands: KeyMapCommands;
  /** Draws the icons only, to fit in a title row. */
  isCompact: boolean;
  onDone(): void;
};

export function SelectionBar({ ids, commands, isCompact, onDone }: SelectionBarProps) {
  return (
    <Row $gap="none">
      {TOOLS.map(({ command, label, icon, tone }) => {
        const buttonProps = {
          label,
          icon,
          isDisabled: ids.size === 0,
          onPress() {
            commands[command](ids);
            onDone();
          },
        };
        return isCompact ? (
          <IconButton key={command} color={tone} {...buttonProps} />
        ) : (
          <Column key={command} $fill>
            <ToolButton tone={tone} {...buttonProps} />
          </Column>
        );
      })}
    </Row>
  );
}
