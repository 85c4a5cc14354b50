import { useSyncExternalStore } from 'react';

import { formatWallTime } from '../../test/stand-in/phone/wallClock';
import { phone } from './standIn';

function subscribeToWallTime(onChange: () => void): () => void {
  const interval = setInterval(onChange, 1000);
  const unsubscribe = phone.store.subscribe(onChange);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}

/** Returns the phone's local time in the Unicode date `pattern`. */
export function useWallTime(pattern: string): string {
  return useSyncExternalStore(subscribeToWallTime, () =>
    formatWallTime(phone.getWallTime(), pattern),
  );
}
