import { useEffect, useEffectEvent } from 'react';

import type { InputServiceEvents } from '../services/input/InputService';
import { useServices } from './useServices';

/** Calls the latest `listener` for each event while the component is mounted. */
export function useInputEvent<Name extends keyof InputServiceEvents>(
  eventName: Name,
  listener: (event: InputServiceEvents[Name]) => void,
): void {
  const { input } = useServices();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const subscription = input.addListener(eventName, (event) => handleEvent(event));
    return () => subscription.remove();
  }, [input, eventName]);
}
