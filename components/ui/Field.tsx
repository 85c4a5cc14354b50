import type { PropsWithChildren } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFieldErrorReport } from '../../hooks/useFieldErrors';
import { Column } from './layout';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  /** The control still uses `label` for screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`, and is announced. */
  error?: string;
};

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  labelId,
  children,
}: PropsWithChildren<FieldProps & { labelId?: string }>) {
  const labeledError = error && `${label}: ${error}`;
  useAnnouncement(labeledError);
  useFieldErrorReport(labeledError);
  return (
    <Column $gap="tiny">
      {!isLabelHidden && (
        <Text id={labelId} variant="captionStrong" color="muted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="captionStrong" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
