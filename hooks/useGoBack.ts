import { useRouter, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that pops the screen, or opens `fallbackHref` if it is the only one. */
export function useGoBack(fallbackHref: Href = '/') {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  }, [router, fallbackHref]);
}
