import { useIsFocused } from 'expo-router';
import { useEffect, useId, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { styled } from 'styled-components/native';

import { useToastState } from '../../contexts/ToastContext';
import { ToastView } from './ToastHost';

type ModalWindowProps = PropsWithChildren<{ label: string; onShow?(): void; onClose(): void }>;

/**
 * A dimmed native window. Unlike a view drawn over the screen, it receives Back and Escape, confines
 * keyboard and screen-reader focus, and returns that focus when it closes.
 */
export function ModalWindow({ label, onShow, onClose, children }: ModalWindowProps) {
  const modalId = useId();
  const registerModal = useToastState((state) => state.registerModal);
  const isCovered = useToastState(({ modalIds }) => modalIds.slice(0, -1).includes(modalId));
  const isMotionReduced = useReducedMotion();

  // Android dismisses the window of a screen that another covers, and does not show it again.
  const isVisible = useIsFocused();
  useEffect(
    () => (isVisible ? registerModal(modalId) : undefined),
    [isVisible, registerModal, modalId],
  );

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={label}
      aria-hidden={isCovered}
      onShow={onShow}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView>
        {/* A responder, not a Pressable, so that the scrim takes no keyboard focus. */}
        <Scrim
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <KeyboardAvoidingView behavior="padding" style={modalStyles.passThrough}>
          {children}
        </KeyboardAvoidingView>
        {!isCovered && <ToastView edge="top" offsetDp={0} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

export const modalStyles = StyleSheet.create({
  /** Fills the window but lets touches outside its children reach the scrim. */
  passThrough: { flex: 1, pointerEvents: 'box-none' },
});

const Scrim = styled(View)`
  background-color: ${({ theme }) => theme.colors.scrim};
`;
