import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';

/** Unlike `useDeferredValue`, this also defers inside a render that is itself deferred. */
function useValueAfterCommit<Value>(value: Value, initialValue: Value): Value {
  const [committedValue, setCommittedValue] = useState(initialValue);
  useEffect(() => startTransition(() => setCommittedValue(value)), [value]);
  return committedValue;
}

/** Mounts `children` in an interruptible render after the parent's, so that the parent shows sooner. */
export function Deferred({ children }: PropsWithChildren) {
  const isMounted = useValueAfterCommit(true, false);
  return isMounted ? children : null;
}

/** While `isEnabled`, updates `children` in an interruptible render after the parent's. */
export function DeferredUpdates({
  isEnabled,
  children,
}: PropsWithChildren<{ isEnabled: boolean }>) {
  const deferredChildren = useValueAfterCommit(children, children);
  return isEnabled ? deferredChildren : children;
}
