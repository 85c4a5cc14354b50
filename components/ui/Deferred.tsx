import {
  startTransition,
  useDeferredValue,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';

/** Mounts `children` in an interruptible render after the parent's, so that the parent shows sooner. */
export function Deferred({ children }: PropsWithChildren) {
  // `useDeferredValue` would not defer inside a render that is itself deferred.
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : null;
}

/** While `isEnabled`, updates `children` in an interruptible render after the parent's. */
export function DeferredUpdates({
  isEnabled,
  children,
}: PropsWithChildren<{ isEnabled: boolean }>) {
  const deferredChildren = useDeferredValue(children);
  return isEnabled ? deferredChildren : children;
}
