import { type RouteProp, useRoute } from 'expo-router/react-navigation';

import { type EditorParams, KeyMapEditorScreen } from '../../components/editor/KeyMapEditorScreen';

export default function KeyMapRoute() {
  // useLocalSearchParams decodes a second time, which changes an imported id that contains "%20".
  const { params } = useRoute<RouteProp<{ editor: EditorParams }>>();
  return <KeyMapEditorScreen key={params.id} params={params} />;
}
