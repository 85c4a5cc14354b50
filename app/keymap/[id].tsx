import { type EditorParams, KeyMapEditorScreen } from '../../components/editor/KeyMapEditorScreen';
import { useRouteParams } from '../../hooks/useRouteParams';

export default function KeyMapRoute() {
  const params = useRouteParams<EditorParams>();
  return <KeyMapEditorScreen key={params.id} params={params} />;
}
