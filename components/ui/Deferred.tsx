import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts `children` in an interruptible render after the parent's, so that the parent shows sooner. */
export function Deferred({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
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
