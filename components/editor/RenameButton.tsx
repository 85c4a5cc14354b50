import { useState } from 'react';

import { useDraft, useUpdateDraft } from '../../hooks/useDraft';
import { Dialog, IconButton, TextField } from '../ui';

function RenameDialog({ onClose }: { onClose(): void }) {
  const currentName = useDraft((draft) => draft.name);
  const updateDraft = useUpdateDraft();
  const [name, setName] = useState(currentName ?? '');

  function handleSubmit() {
    updateDraft((draft) => ({ ...draft, name: name.trim() || undefined }));
    onClose();
  }

  return (
    <Dialog
      title="Name this key map"
      actions={[{ label: 'Done', onPress: handleSubmit }]}
      onClose={onClose}
    >
      <TextField
        label="Name"
        hint="Without a name, it is listed by its first action."
        value={name}
        autoFocus
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
      />
    </Dialog>
  );
}

export function RenameButton() {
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
      {isOpen && <RenameDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
