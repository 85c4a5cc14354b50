import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { useToastState, type Toast } from '../../contexts/ToastContext';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_WIDTH_DP = 480;
const TOAST_DURATION_MS = 5000;
/** Long enough to reach the action with a screen reader or a D-pad. */
const ACTION_TOAST_DURATION_MS = 15_000;
/** Clears the tab bar and the Create button above it. */
const TAB_SCREEN_OFFSET_DP = 144;
/** Clears a footer button. */
const PUSHED_SCREEN_OFFSET_DP = 72;
/** Clears the title row and its Save button. */
const TITLE_ROW_OFFSET_DP = 64;

/** Draws the current toast `offsetDp` inside the safe area's `edge`. */
export function ToastView({ edge, offsetDp }: { edge: 'top' | 'bottom'; offsetDp: number }) {
  const toast = useToastState((state) => state.toast);
  const hideToast = useToastState((state) => state.hideToast);
  const performToastAction = useToastState((state) => state.performToastAction);
  const insets = useSafeAreaInsets();
  const sideOffset = Math.max(
    insets.left,
    insets.right,
    (useSafeAreaFrame().width - MAX_WIDTH_DP) / 2,
  );
  if (!toast) return null;

  const { title, message, action } = toast;
  return (
    <Container
      role="status"
      style={{ [edge]: insets[edge] + offsetDp, left: sideOffset, right: sideOffset }}
    >
      <Texts>
        <Text variant="label" color="background">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="background">
            {message}
          </Text>
        ) : null}
      </Texts>
      {action && (
        <ActionButton role="button" aria-label={action.label} onPress={performToastAction}>
          <Text variant="label" color="accentInverse">
            {action.label}
          </Text>
        </ActionButton>
      )}
      <IconButton
        icon="x"
        iconSize={18}
        color="background"
        label="Dismiss"
        onPress={() => hideToast(toast)}
      />
    </Container>
  );
}

function BottomToastView() {
  const [rootSegment] = useSegments();
  const offsetDp = rootSegment === '(tabs)' ? TAB_SCREEN_OFFSET_DP : PUSHED_SCREEN_OFFSET_DP;
  return <ToastView edge="bottom" offsetDp={offsetDp} />;
}

function describeToast({ title, message, action }: Toast): string {
  return [title, message, action && `${action.label} available`].filter(Boolean).join('. ');
}

/** Announces and expires toasts, and draws them while no modal is open. Mount it once. */
export function ToastHost() {
  const toast = useToastState((state) => state.toast);
  const hideToast = useToastState((state) => state.hideToast);
  const hasOpenModal = useToastState((state) => state.modalIds.length > 0);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(describeToast(toast));
    const timer = setTimeout(
      () => hideToast(toast),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast || hasOpenModal) return null;
  // An edge-to-edge window is not resized, so the keyboard covers its bottom.
  if (isKeyboardVisible) return <ToastView edge="top" offsetDp={TITLE_ROW_OFFSET_DP} />;
  return <BottomToastView />;
}

const Container = styled(View)`
  position: absolute;
  flex-flow: row wrap;
  align-items: center;
  justify-content: flex-end;
  margin: 0px ${({ theme }) => theme.space.large}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.colors.ink};
`;

const Texts = styled(View)`
  flex: 1 1 160px;
  padding: 12px 0px 12px 16px;
`;

const ActionButton = styled(Touchable)`
  justify-content: center;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  padding: 0px ${({ theme }) => theme.space.small}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;
