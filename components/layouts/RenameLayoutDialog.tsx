import { useState } from 'react';

import { Dialog, TextField } from '../ui';

type RenameLayoutDialogProps = { name: string; onRename(name: string): void; onClose(): void };

export function RenameLayoutDialog({ name, onRename, onClose }: RenameLayoutDialogProps) {
  const [text, setText] = useState(name);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const newName = text.trim();

  function handleSubmit() {
    setWasSubmitted(true);
    if (newName === '') return;
    onRename(newName);
    onClose();
  }

  return (
    <Dialog
      title="Rename layout"
      actions={[{ label: 'Rename', onPress: handleSubmit }]}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={text}
        error={wasSubmitted && newName === '' ? 'Enter a name' : undefined}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        selectTextOnFocus
        autoFocus
      />
    </Dialog>
  );
}
