import { useDraft } from '../../hooks/useDraft';
import { formatCount } from '../../services/common/format';
import type { EditorTab } from '../../services/problems/problem';
import { SegmentedControl } from '../ui';

export function parseEditorTab(value: string | undefined): EditorTab {
  return value === 'actions' || value === 'constraints' ? value : 'trigger';
}

function createOption(value: EditorTab, title: string, count: number, itemName: string) {
  if (count === 0) return { value, label: title };
  return {
    value,
    label: `${title} · ${count}`,
    accessibilityLabel: `${title}, ${formatCount(count, itemName)}`,
  };
}

type EditorTabsProps = { value: EditorTab; onChange(tab: EditorTab): void };

export function EditorTabs({ value, onChange }: EditorTabsProps) {
  const keyCount = useDraft((draft) => draft.trigger.keys.length);
  const actionCount = useDraft((draft) => draft.actions.length);
  const constraintCount = useDraft((draft) => draft.constraints.length);
  return (
    <SegmentedControl
      role="tab"
      label="Parts of the key map"
      options={[
        createOption('trigger', 'Trigger', keyCount, 'key'),
        createOption('actions', 'Actions', actionCount, 'action'),
        createOption('constraints', 'Constraints', constraintCount, 'constraint'),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
