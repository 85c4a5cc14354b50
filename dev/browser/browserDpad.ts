import type { Dpad, DpadKey } from '../../services/Services';

const DPAD_KEYS: Record<string, DpadKey> = {
  ArrowLeft: 'LEFT',
  ArrowUp: 'UP',
  ArrowDown: 'DOWN',
  ArrowRight: 'RIGHT',
  Enter: 'CENTER',
};

export const browserDpad: Dpad = {
  captureKeys(viewTag, keys, onKeyDown) {
    // Where Android's events carry a view tag, those of react-native-web carry the element.
    const element = viewTag as unknown as HTMLElement;

    function handleKeyDown(event: KeyboardEvent) {
      const key = DPAD_KEYS[event.key];
      if (!key || !keys.includes(key)) return;
      event.preventDefault();
      event.stopPropagation();
      onKeyDown(key);
    }

    element.addEventListener('keydown', handleKeyDown);
    return { remove: () => element.removeEventListener('keydown', handleKeyDown) };
  },
};
