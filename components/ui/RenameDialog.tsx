import { useState } from 'react';

import { Dialog, DiscardDialog } from './Dialog';
import { TextField } from './TextField';

type RenameDialogProps = {
  title: string;
  submitLabel: string;
  name: string;
  hint?: string;
  isRequired?: boolean;
  /** Receives the trimmed text, and is followed by `onClose`. */
  onRename(name: string): void;
  onClose(): void;
};

export function RenameDialog(props: RenameDialogProps) {
  const { title, submitLabel, name, hint, isRequired, onRename, onClose } = props;
  const [text, setText] = useState(name);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const newName = text.trim();
  const isMissing = isRequired && newName === '';

  function handleSubmit() {
    setWasSubmitted(true);
    if (isMissing) return;
    onRename(newName);
    onClose();
  }

  return (
    <Dialog
      title={title}
      actions={[{ label: submitLabel, onPress: handleSubmit }]}
      onClose={onClose}
      onDismiss={text === name ? onClose : () => setIsConfirming(true)}
    >
      <TextField
        label="Name"
        hint={hint}
        value={text}
        error={wasSubmitted && isMissing ? 'Enter a name' : undefined}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        selectTextOnFocus
        autoFocus
      />
      {isConfirming && <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </Dialog>
  );
}
