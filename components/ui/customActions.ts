import type { AccessibilityProps } from 'react-native';

/** An entry in the screen reader's actions menu. */
export type CustomAction = { label: string; onPress(): void };

export function getCustomActionProps(actions: readonly CustomAction[] = []): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
