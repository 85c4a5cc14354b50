import { useDraft } from '../../hooks/useDraft';
import type { EditorTab } from '../../services/problems/problem';
import { SegmentedControl } from '../ui';

export function parseEditorTab(value: string | undefined): EditorTab {
  return value === 'actions' || value === 'constraints' ? value : 'trigger';
}

function createOption(value: EditorTab, title: string, count: number) {
  return { value, label: count > 0 ? `${title} · ${count}` : title };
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
        createOption('trigger', 'Trigger', keyCount),
        createOption('actions', 'Actions', actionCount),
        createOption('constraints', 'Constraints', constraintCount),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
