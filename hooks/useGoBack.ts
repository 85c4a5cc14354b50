import { router, useNavigation, type Href } from 'expo-router';

/** Returns a function that pops the screen, or opens `fallbackHref` if it is the only one. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const navigation = useNavigation();
  return () => {
    // `router.back()` would queue the action until after another render.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(fallbackHref);
  };
}
