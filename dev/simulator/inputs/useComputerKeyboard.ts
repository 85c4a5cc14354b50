import { useEffect } from 'react';

import { PACKAGES } from '../../../test/stand-in/phone/apps';
import type { PhysicalKey } from '../../../test/stand-in/phone/keys';
import { isDeviceConnected } from '../../../test/stand-in/phone/selectors';
import { hardware, phone, service } from '../standIn';
import { findComputerKey } from './computerKeys';
import { isHoldControlEvent } from './useHoldHandlers';

function hasTarget({ target }: KeyboardEvent, selector: string): boolean {
  return target instanceof Element && target.matches(selector);
}

/** Typing into Knurl's or the panel's fields stands for the on-screen keyboard, which has no key events. */
function isFieldInput(event: KeyboardEvent): boolean {
  const isRecording = service.runtime.getState().status?.isRecording;
  return !isRecording && hasTarget(event, 'input, select, textarea:not([data-notes-field])');
}

/** Whether the browser already does what the key should do if it passes. */
function isHandledByBrowser(event: KeyboardEvent): boolean {
  const isShortcut = event.ctrlKey || event.metaKey || event.altKey || event.key === 'Tab';
  const activatesButton = [' ', 'Enter'].includes(event.key) && hasTarget(event, 'button');
  const isInKnurl = phone.state.foregroundApp === PACKAGES.knurl;
  return isInKnurl || isShortcut || activatesButton || hasTarget(event, 'input, textarea');
}

/** Connects the computer's keyboard to the phone as an input device. */
export function useComputerKeyboard(): void {
  useEffect(() => {
    const presses = new Map<string, { key: PhysicalKey; isConsumed: boolean }>();

    function applyVerdict(event: KeyboardEvent) {
      if (!presses.get(event.code)?.isConsumed) return;
      event.preventDefault();
      event.stopPropagation();
    }

    function releaseKey(code: string) {
      const press = presses.get(code);
      if (press) hardware.releaseKey(press.key);
      presses.delete(code);
    }

    function handleKeyDown(event: KeyboardEvent) {
      const key = findComputerKey(event.code);
      if (!key || !isDeviceConnected(phone.state, key.deviceId)) return;
      if (!event.repeat && !isFieldInput(event) && !isHoldControlEvent(event)) {
        presses.set(event.code, {
          key,
          isConsumed: hardware.pressKey(key, !isHandledByBrowser(event)),
        });
      }
      applyVerdict(event);
    }

    function handleKeyUp(event: KeyboardEvent) {
      applyVerdict(event);
      releaseKey(event.code);
    }

    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('keydown', handleKeyDown, { capture: true, signal });
    window.addEventListener('keyup', handleKeyUp, { capture: true, signal });
    window.addEventListener('blur', () => [...presses.keys()].forEach(releaseKey), { signal });
    return () => controller.abort();
  }, []);
}
