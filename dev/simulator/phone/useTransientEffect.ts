import { useEffect, useState } from 'react';

import { phone } from '../standIn';

/** Returns `effect` for `durationMs` after it happens. One from before the mount is over already. */
export function useTransientEffect<Effect>(
  effect: Effect | undefined,
  durationMs: number,
): Effect | undefined {
  const [expiredEffect, setExpiredEffect] = useState(effect);
  useEffect(() => {
    const { clock } = phone;
    return clock.setTimer(clock.getTimeMs() + durationMs, () => setExpiredEffect(effect));
  }, [effect, durationMs]);
  return effect === expiredEffect ? undefined : effect;
}
