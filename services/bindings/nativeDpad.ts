import { requireNativeModule } from 'expo';

import type { Subscription } from '../input/InputService';
import type { Dpad, DpadKey } from '../Services';

type DpadModule = {
  setCapturedKeys(viewTag: number, keys: readonly DpadKey[]): Promise<void>;
  addListener(
    eventName: 'keyDown',
    listener: (event: { viewTag: number; key: DpadKey }) => void,
  ): Subscription;
};

const nativeModule = requireNativeModule<DpadModule>('Dpad');

function setCapturedKeys(viewTag: number, keys: readonly DpadKey[]): void {
  // The call rejects if the view is unmounted, and such a view receives no keys.
  nativeModule.setCapturedKeys(viewTag, keys).catch(() => {});
}

export const nativeDpad: Dpad = {
  captureKeys(viewTag, keys, onKeyDown) {
    const subscription = nativeModule.addListener('keyDown', (event) => {
      if (event.viewTag === viewTag) onKeyDown(event.key);
    });
    setCapturedKeys(viewTag, keys);
    return {
      remove() {
        subscription.remove();
        setCapturedKeys(viewTag, []);
      },
    };
  },
};
