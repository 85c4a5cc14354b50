export type Direction = { x: number; y: number };

type KeyDownEvent = { nativeEvent: { key: string }; preventDefault(): void };

const ARROW_DIRECTIONS: Record<string, Direction> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

/**
 * Returns the props that report arrow keys on a focused view. React Native on Android emits
 * `onKeyDown` only with its `enableKeyEvents` flag, so a control must also offer focusable buttons.
 */
export function getArrowKeyProps(onArrowKey: (direction: Direction) => void) {
  return {
    tabIndex: 0 as const,
    onKeyDown(event: KeyDownEvent) {
      const direction = ARROW_DIRECTIONS[event.nativeEvent.key];
      if (!direction) return;
      event.preventDefault();
      onArrowKey(direction);
    },
  };
}
