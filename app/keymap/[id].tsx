import { useLocalSearchParams } from 'expo-router';

import { type EditorParams, KeyMapEditorScreen } from '../../components/editor/KeyMapEditorScreen';

export default function KeyMapRoute() {
  const params = useLocalSearchParams<EditorParams>();
  return <KeyMapEditorScreen key={params.id} params={params} />;
}
