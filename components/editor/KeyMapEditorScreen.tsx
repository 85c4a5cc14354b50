import { useState } from 'react';

import { DraftProvider } from '../../contexts/DraftContext';
import { FieldErrorsProvider } from '../../contexts/FieldErrorsContext';
import { ScreenshotProvider } from '../../contexts/ScreenshotContext';
import { useActionContext } from '../../hooks/useActionContext';
import { useAppState } from '../../hooks/useAppState';
import { useGoBack } from '../../hooks/useGoBack';
import { formatCount } from '../../services/common/format';
import { type DraftRequest, openDraft } from '../../services/editor/openDraft';
import { NEW_RECORD_ID } from '../../services/model/factories';
import { LIMITS } from '../../services/model/limits';
import { Button, EmptyState, Screen } from '../ui';
import { parseEditorTab } from './EditorTabs';
import { KeyMapEditor } from './KeyMapEditor';

export type EditorParams = DraftRequest & { tab?: string };

function EditorRefusal({ title, message }: { title: string; message: string }) {
  const goBack = useGoBack();
  return (
    <Screen title="Key map" onBack={goBack}>
      <EmptyState icon="circle-alert" title={title} message={message}>
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

export function KeyMapEditorScreen({ params }: { params: EditorParams }) {
  const { dataStore } = useAppState();
  const { screen } = useActionContext();
  const [initialData] = useState(() => dataStore.getState().data);
  const [initialDraft] = useState(() => openDraft(params, initialData, screen));

  if (params.id === NEW_RECORD_ID && initialData.keyMaps.length >= LIMITS.keyMapCount) {
    const message = `Knurl holds at most ${formatCount(LIMITS.keyMapCount, 'key map')}. Delete one to make room.`;
    return <EditorRefusal title="Limit reached" message={message} />;
  }
  if (!initialDraft) {
    return <EditorRefusal title="Key map not found" message="It may have been deleted." />;
  }
  return (
    <DraftProvider initialDraft={initialDraft}>
      <ScreenshotProvider>
        <FieldErrorsProvider>
          <KeyMapEditor initialTab={parseEditorTab(params.tab)} ideaId={params.idea} />
        </FieldErrorsProvider>
      </ScreenshotProvider>
    </DraftProvider>
  );
}
