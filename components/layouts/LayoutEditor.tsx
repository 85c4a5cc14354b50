import { useCallback, useState } from 'react';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { useGoBack } from '../../hooks/useGoBack';
import { useLayoutDraft } from '../../hooks/useLayoutDraft';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useOpenKeyMapEditor } from '../../hooks/useOpenKeyMapEditor';
import { useServiceState } from '../../hooks/useServiceState';
import { isLandscape } from '../../services/common/screen';
import type { Screenshot } from '../../services/input/InputService';
import { getLayoutTitle } from '../../services/layouts/editLayout';
import { getScreenSizeDp, nudgeButton, type Direction } from '../../services/layouts/placement';
import { NEW_RECORD_ID } from '../../services/model/factories';
import type { FloatingButton, FloatingLayout } from '../../services/model/layout';
import { ScreenshotSourceSheet } from '../screenshots/ScreenshotSourceSheet';
import {
  Button,
  EmptyState,
  IconButton,
  LeaveGuard,
  MAX_TITLE_FONT_SCALE,
  Screen,
  ToolButton,
} from '../ui';
import { ButtonPanel } from './ButtonPanel';
import { describeButton } from './CanvasButton';
import { LayoutCanvas } from './LayoutCanvas';
import { LayoutWorkspace } from './LayoutWorkspace';
import { PreviewToggle } from './PreviewToggle';
import { RenameLayoutDialog } from './RenameLayoutDialog';

type LayoutEditorProps = {
  initialLayout: FloatingLayout;
  /** An unsaved key map opened this editor, so it offers to create no other. */
  isForKeyMap: boolean;
};

export function LayoutEditor({ initialLayout, isForKeyMap }: LayoutEditorProps) {
  const draft = useLayoutDraft(initialLayout);
  const { layout, selectedButton, panelButton } = draft;
  const { selectButton, addButton, updateButton, deleteButton, saveDraft } = draft;
  const { leaveScreen, isLeavingRef } = useLeaveScreen('/floating');
  const openKeyMapEditor = useOpenKeyMapEditor();
  const goBack = useGoBack('/floating');
  const [openModal, setOpenModal] = useState<'rename' | 'screenshot'>();
  const closeModal = () => setOpenModal(undefined);
  const [screenshot, setScreenshot] = useState<Screenshot>();
  const isPhoneLandscape = useServiceState((state) => isLandscape(state.screen));
  const [isCanvasLandscape, setIsCanvasLandscape] = useState(isPhoneLandscape);
  const screen = useServiceState((state) => getScreenSizeDp(state.screen, isCanvasLandscape));

  const handleNudge = useCallback(
    (button: FloatingButton, direction: Direction) => {
      const position = nudgeButton(button, direction, screen);
      selectButton(button.id);
      updateButton(button.id, position);
      AccessibilityInfo.announceForAccessibility(describeButton({ ...button, ...position }));
    },
    [screen, selectButton, updateButton],
  );

  function handleAdd() {
    const button = addButton(screen);
    if (button) AccessibilityInfo.announceForAccessibility(`Added ${describeButton(button)}`);
  }

  function handleScreenshot(newScreenshot: Screenshot | undefined) {
    setScreenshot(newScreenshot);
    if (newScreenshot) setIsCanvasLandscape(isLandscape(newScreenshot));
  }

  function handleSave() {
    if (saveDraft()) leaveScreen();
  }

  // A key map can only refer to a stored button.
  function handleCreateKeyMap(buttonId: string) {
    if (saveDraft()) openKeyMapEditor({ id: NEW_RECORD_ID, button: buttonId, tab: 'actions' });
  }

  const panel = panelButton ? (
    <ButtonPanel
      button={panelButton}
      onChange={updateButton}
      onNudge={(direction) => handleNudge(panelButton, direction)}
      onCreateKeyMap={isForKeyMap ? undefined : () => handleCreateKeyMap(panelButton.id)}
      onDelete={() => deleteButton(panelButton)}
    />
  ) : (
    <EmptyState title="No buttons yet" message="Add one, then drag it to where your thumb rests.">
      <Button variant="soft" icon="plus" label="Add the first button" onPress={handleAdd} />
    </EmptyState>
  );

  return (
    <Screen
      title={getLayoutTitle(layout)}
      isScrollable={false}
      isFullBleed
      onBack={goBack}
      actions={
        <>
          <IconButton
            icon="pencil"
            iconSize={20}
            color="muted"
            label="Rename layout"
            onPress={() => setOpenModal('rename')}
          />
          <Button label="Save" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} onPress={handleSave} />
        </>
      }
    >
      <LayoutWorkspace panel={panel}>
        <LayoutCanvas
          buttons={layout.buttons}
          screen={screen}
          selectedId={selectedButton?.id}
          screenshotUri={
            screenshot && isLandscape(screenshot) === isCanvasLandscape ? screenshot.uri : undefined
          }
          onSelect={selectButton}
          onMove={updateButton}
          onNudge={handleNudge}
        />
        <Toolbar persistentScrollbar keyboardShouldPersistTaps="handled">
          <ToolButton icon="plus" label="Add" accessibilityLabel="Add button" onPress={handleAdd} />
          <PreviewToggle layout={layout} />
          <ToolButton icon="image" label="Screenshot" onPress={() => setOpenModal('screenshot')} />
          <ToolButton
            icon="rotate-cw-square"
            label="Landscape"
            isChecked={isCanvasLandscape}
            onPress={() => setIsCanvasLandscape(!isCanvasLandscape)}
          />
        </Toolbar>
      </LayoutWorkspace>

      {openModal === 'rename' && (
        <RenameLayoutDialog name={layout.name} onRename={draft.renameLayout} onClose={closeModal} />
      )}
      {openModal === 'screenshot' && (
        <ScreenshotSourceSheet
          hasScreenshot={screenshot !== undefined}
          onChange={handleScreenshot}
          onClose={closeModal}
        />
      )}
      {draft.hasChanges && <LeaveGuard isLeavingRef={isLeavingRef} />}
    </Screen>
  );
}

const Toolbar = styled(ScrollView)`
  flex-grow: 0;
  flex-shrink: 0;
`;
