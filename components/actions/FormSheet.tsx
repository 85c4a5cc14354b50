import { useState, type PropsWithChildren } from 'react';

import { Button, DiscardDialog, Sheet, Text } from '../ui';

type FormSheetProps = PropsWithChildren<{
  title: string;
  submitLabel: string;
  /** Shown above the submit button. */
  errorSummary?: string;
  /** Whether closing would lose input, and so asks first. */
  hasUnsavedInput: boolean;
  onSubmit(): void;
  onClose(): void;
}>;

export function FormSheet({
  title,
  submitLabel,
  errorSummary,
  hasUnsavedInput,
  onSubmit,
  onClose,
  children,
}: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={hasUnsavedInput ? () => setIsConfirming(true) : onClose}
      footer={
        <>
          {errorSummary ? (
            <Text variant="captionStrong" color="danger" isCentered>
              {errorSummary}
            </Text>
          ) : null}
          <Button label={submitLabel} onPress={onSubmit} />
        </>
      }
    >
      {children}
      <DiscardDialog
        guard={{ isConfirming, confirmLeave: onClose, cancelLeave: () => setIsConfirming(false) }}
      />
    </Sheet>
  );
}
