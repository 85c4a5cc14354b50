import { RenameDialog } from '../ui';

type RenameLayoutDialogProps = { name: string; onRename(name: string): void; onClose(): void };

export function RenameLayoutDialog(props: RenameLayoutDialogProps) {
  return <RenameDialog title="Rename layout" submitLabel="Rename" isRequired {...props} />;
}
