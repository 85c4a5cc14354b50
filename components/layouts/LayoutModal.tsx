import { useLayoutCommands } from '../../hooks/useLayoutCommands';
import { getLayoutTitle } from '../../services/layouts/editLayout';
import type { FloatingLayout } from '../../services/model/layout';
import { Column, ListRow, Sheet } from '../ui';
import { DeleteLayoutDialog } from './DeleteLayoutDialog';
import { RenameLayoutDialog } from './RenameLayoutDialog';

export type LayoutModalRequest = { layout: FloatingLayout; kind: 'MENU' | 'RENAME' | 'DELETE' };
export type SetLayoutModal = (request: LayoutModalRequest | undefined) => void;

export function useLayoutMenuItems(layout: FloatingLayout, setModal: SetLayoutModal) {
  const commands = useLayoutCommands();
  const openRenameDialog = () => setModal({ layout, kind: 'RENAME' });
  const openDeleteDialog = () => setModal({ layout, kind: 'DELETE' });

  function duplicateLayout() {
    setModal(undefined);
    commands.duplicateLayout(layout);
  }

  return [
    { label: 'Rename', icon: 'pencil', onPress: openRenameDialog },
    { label: 'Duplicate', icon: 'copy', onPress: duplicateLayout },
    { label: 'Delete', icon: 'trash', iconTone: 'danger', onPress: openDeleteDialog },
  ] as const;
}

type LayoutModalProps = LayoutModalRequest & { setModal: SetLayoutModal };

export function LayoutModal({ layout, kind, setModal }: LayoutModalProps) {
  const commands = useLayoutCommands();
  const menuItems = useLayoutMenuItems(layout, setModal);
  const closeModal = () => setModal(undefined);

  function deleteLayout() {
    closeModal();
    commands.deleteLayout(layout);
  }

  switch (kind) {
    case 'MENU':
      return (
        <Sheet title={getLayoutTitle(layout)} onClose={closeModal}>
          <Column $gap="none">
            {menuItems.map(({ label, ...rowProps }) => (
              <ListRow key={label} title={label} {...rowProps} />
            ))}
          </Column>
        </Sheet>
      );
    case 'RENAME':
      return (
        <RenameLayoutDialog
          name={layout.name}
          onRename={(name) => commands.saveLayout({ ...layout, name })}
          onClose={closeModal}
        />
      );
    case 'DELETE':
      return <DeleteLayoutDialog layout={layout} onDelete={deleteLayout} onClose={closeModal} />;
  }
}
