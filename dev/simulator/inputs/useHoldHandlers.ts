import { type ComponentProps, useEffect, useRef } from 'react';

const ACTIVATION_KEYS = [' ', 'Enter'];

/** Whether the key event operates a focused hold control, and so is not a key of the phone's. */
export function isHoldControlEvent({ key, target }: KeyboardEvent): boolean {
  return (
    ACTIVATION_KEYS.includes(key) && target instanceof Element && target.matches('[data-hold]')
  );
}

/**
 * Returns the props of a button that is held by a pointer, Space or Enter, or clicked by a screen
 * reader. `startHold` returns the function that ends the hold.
 */
export function useHoldHandlers(startHold: () => (() => void) | undefined) {
  const endHold = useRef<() => void>(undefined);

  function releaseControl() {
    endHold.current?.();
    endHold.current = undefined;
  }

  function pressControl() {
    releaseControl();
    endHold.current = startHold();
  }

  useEffect(() => releaseControl, []);

  const handlers: ComponentProps<'button'> = {
    onPointerDown(event) {
      if (event.button !== 0) return;
      if (event.isTrusted) event.currentTarget.setPointerCapture(event.pointerId);
      pressControl();
    },
    onPointerUp: releaseControl,
    onPointerCancel: releaseControl,
    // A hardware key takes no focus from a text field.
    onMouseDown: (event) => event.preventDefault(),
    onContextMenu: (event) => event.preventDefault(),
    onKeyDown(event) {
      if (!ACTIVATION_KEYS.includes(event.key)) return;
      event.preventDefault();
      if (!event.repeat) pressControl();
    },
    onKeyUp(event) {
      if (!ACTIVATION_KEYS.includes(event.key)) return;
      event.preventDefault();
      releaseControl();
    },
    onBlur: releaseControl,
    onClick(event) {
      const isFromPointer = event.detail > 0;
      if (isFromPointer) return;
      pressControl();
      releaseControl();
    },
  };
  return { ...handlers, 'data-hold': true };
}
