import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { Button, type ButtonVariant } from './Button';
import { Column, Row } from './layout';
import { modalStyles, ModalWindow } from './ModalWindow';
import { Text } from './Text';

type DialogProps = PropsWithChildren<{
  title: string;
  message?: string;
  /** Defaults to true, for a dialog that is mounted only while it is open. */
  isOpen?: boolean;
  /** The label of the button that calls `onClose`. */
  cancelLabel?: string;
  /** The buttons after the cancel button. Pressing one does not call `onClose`. */
  actions: readonly { label: string; variant?: ButtonVariant; onPress(): void }[];
  onClose(): void;
  /** Replaces `onClose` for Back and for a tap outside the dialog. */
  onDismiss?(): void;
}>;

export function Dialog({
  title,
  message,
  isOpen = true,
  cancelLabel = 'Cancel',
  actions,
  onClose,
  onDismiss,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  return (
    <ModalWindow label={title} onClose={onDismiss ?? onClose}>
      <View
        style={[
          modalStyles.passThrough,
          { justifyContent: 'center', paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Panel $gap="large">
          <ScrollView keyboardShouldPersistTaps="handled">
            <Column>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text color="muted">{message}</Text> : null}
              {children}
            </Column>
          </ScrollView>
          <Row $wrap $gap="small" $justify="flex-end">
            <Button variant="text" label={cancelLabel} onPress={onClose} />
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </Row>
        </Panel>
      </View>
    </ModalWindow>
  );
}

export function DiscardDialog({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }) {
  return (
    <Dialog
      title="Discard changes?"
      message="Your changes haven't been saved."
      cancelLabel="Keep editing"
      actions={[{ label: 'Discard', variant: 'danger', onPress: onDiscard }]}
      onClose={onClose}
    />
  );
}

const Panel = styled(Column)`
  flex-shrink: 1;
  align-self: center;
  width: 90%;
  max-width: 420px;
  padding: 24px 20px 16px;
  border-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
