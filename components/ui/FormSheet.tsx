import { useState, type PropsWithChildren } from 'react';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Button } from './Button';
import { DiscardDialog } from './Dialog';
import { Sheet } from './Sheet';
import { Text } from './Text';

type FormSheetProps = PropsWithChildren<{
  title: string;
  submitLabel: string;
  /** Shown below the fields, and always in view. */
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
  // A footer would leave no room for the fields above the keyboard.
  const isShortWindow = useIsShortWindow();
  const submitButton = <Button label={submitLabel} onPress={onSubmit} />;
  const errorText = errorSummary ? (
    <Text variant="captionStrong" color="danger" isCentered>
      {errorSummary}
    </Text>
  ) : null;

  return (
    <Sheet
      title={title}
      onClose={hasUnsavedInput ? () => setIsConfirming(true) : onClose}
      actions={isShortWindow && submitButton}
      footer={
        isShortWindow ? (
          errorText
        ) : (
          <>
            {errorText}
            {submitButton}
          </>
        )
      }
    >
      {children}
      {isConfirming && <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
