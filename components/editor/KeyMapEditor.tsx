import { useState } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDraft, useDraftStore } from '../../hooks/useDraft';
import { useFindFieldError } from '../../hooks/useFieldErrors';
import { useGoBack } from '../../hooks/useGoBack';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useSaveDraft } from '../../hooks/useSaveDraft';
import { useTriggerRecorder } from '../../hooks/useTriggerRecorder';
import { describeMissingParts, type SaveError } from '../../services/editor/saveDraft';
import { getKeyMapTitle, type KeyMap } from '../../services/model/keyMap';
import type { EditorTab } from '../../services/problems/problem';
import { ActionsTab } from '../actions/ActionsTab';
import { ConstraintsTab } from '../constraints/ConstraintsTab';
import { TriggerTab } from '../trigger/TriggerTab';
import { Banner, Button, Deferred, LeaveGuard, MAX_TITLE_FONT_SCALE, Screen, Text } from '../ui';
import { EditorTabs } from './EditorTabs';
import { RenameButton } from './RenameButton';

type KeyMapEditorProps = { initialTab: EditorTab; ideaId?: string };

export function KeyMapEditor({ initialTab, ideaId }: KeyMapEditorProps) {
  const draftStore = useDraftStore();
  const initialDraft = draftStore.getInitialState();
  const hasChanges = useDraft(
    (draft) => draft !== initialDraft && JSON.stringify(draft) !== JSON.stringify(initialDraft),
  );
  const title = useDraft(getKeyMapTitle);
  const missingParts = useDraft(describeMissingParts);
  const goBack = useGoBack();
  const { leaveScreen, isLeavingRef } = useLeaveScreen();
  const saveDraft = useSaveDraft(ideaId);
  const findFieldError = useFindFieldError();
  const recorder = useTriggerRecorder();
  const [tab, setTab] = useState(initialTab);

  // A refusal is shown until the draft that was refused changes.
  const [refusal, setRefusal] = useState<{ draft: KeyMap; message: string }>();
  const saveError = useDraft((draft) => (draft === refusal?.draft ? refusal.message : undefined));
  useAnnouncement(saveError && `Not saved. ${saveError}`);

  function handleTabChange(nextTab: EditorTab) {
    if (recorder.status === 'CAPTURING') recorder.stopRecording();
    setTab(nextTab);
  }

  function refuseSave(error: SaveError) {
    setRefusal({ draft: draftStore.getState(), message: error.message });
    handleTabChange(error.tab);
  }

  function handleSave() {
    const fieldError = findFieldError();
    if (fieldError) {
      refuseSave({ tab, message: fieldError });
      return;
    }
    const { isSaved, error } = saveDraft();
    if (isSaved) leaveScreen();
    if (error) refuseSave(error);
  }

  return (
    <Screen
      title={title}
      onBack={goBack}
      isScrollable={false}
      actions={
        <>
          <RenameButton />
          <Button
            label="Save"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            isDisabled={missingParts !== undefined}
            onPress={handleSave}
          />
        </>
      }
      header={
        <>
          <EditorTabs value={tab} onChange={handleTabChange} />
          {missingParts ? (
            <Text variant="caption" color="muted" isCentered>
              {missingParts}
            </Text>
          ) : null}
          {saveError ? <Banner tone="danger" title="Not saved" message={saveError} /> : null}
        </>
      }
    >
      {/* The screen's transition starts once the title and the tabs are drawn. */}
      <Deferred>
        {tab === 'trigger' && <TriggerTab recorder={recorder} />}
        {tab === 'actions' && <ActionsTab />}
        {tab === 'constraints' && <ConstraintsTab />}
      </Deferred>
      {hasChanges && <LeaveGuard isLeavingRef={isLeavingRef} />}
    </Screen>
  );
}
