import { useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';

import type { DraftRequest } from '../services/editor/openDraft';
import type { EditorTab } from '../services/problems/problem';

type EditorRequest = DraftRequest & { tab?: EditorTab };

export function useOpenKeyMapEditor(): (request: EditorRequest) => void {
  const navigation = useNavigation<NavigationProp<{ 'keymap/[id]': EditorRequest }>>();
  // `router.navigate()` would wait for another render, and then build and parse a URL.
  return (request) => navigation.navigate('keymap/[id]', request);
}
