import { useState } from 'react';

import { useDraft, useUpdateDraft } from '../../hooks/useDraft';
import { IconButton, RenameDialog } from '../ui';

export function RenameButton() {
  const currentName = useDraft((draft) => draft.name ?? '');
  const updateDraft = useUpdateDraft();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="pencil"
        iconSize={20}
        color="muted"
        label="Rename"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RenameDialog
          title="Name this key map"
          submitLabel="Done"
          name={currentName}
          hint="Without a name, it is listed by its first action."
          onRename={(name) => updateDraft((draft) => ({ ...draft, name: name || undefined }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
