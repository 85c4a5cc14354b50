import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { DraftProvider } from '../../contexts/DraftContext';
import { useActionContext } from '../../hooks/useActionContext';
import { useAppState } from '../../hooks/useAppState';
import { useGoBack } from '../../hooks/useGoBack';
import { type DraftRequest, openDraft } from '../../services/editor/openDraft';
import { Button, EmptyState, Screen } from '../ui';
import { parseEditorTab } from './EditorTabs';
import { KeyMapEditor } from './KeyMapEditor';

export type EditorParams = DraftRequest & { tab?: string };

function KeyMapNotFound() {
  const goBack = useGoBack();
  return (
    <Screen title="Key map" onBack={goBack}>
      <EmptyState icon={SearchX} title="Key map not found" message="It may have been deleted.">
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

export function KeyMapEditorScreen({ params }: { params: EditorParams }) {
  const { dataStore } = useAppState();
  const { screen } = useActionContext();
  const [initialDraft] = useState(() => openDraft(params, dataStore.getState().data, screen));

  if (!initialDraft) return <KeyMapNotFound />;
  return (
    <DraftProvider initialDraft={initialDraft}>
      <KeyMapEditor initialTab={parseEditorTab(params.tab)} ideaId={params.idea} />
    </DraftProvider>
  );
}
