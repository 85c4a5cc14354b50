import { useCallback, useMemo, useState } from 'react';

import { useActionCommands } from '../../hooks/useActionCommands';
import { useActionContext } from '../../hooks/useActionContext';
import { useDraft } from '../../hooks/useDraft';
import { useDraftLookups } from '../../hooks/useDraftLookups';
import { clearUndetectableReleases } from '../../services/macros/undetectableRelease';
import type { Action } from '../../services/model/action';
import { ActionFormSheet } from './ActionFormSheet';
import { ActionList } from './ActionList';
import { ActionOptionsSheet } from './ActionOptionsSheet';
import { ActionPickerSheet } from './ActionPickerSheet';
import type { ActionSheetRequest } from './ActionRow';

export function ActionsTab() {
  const draft = useDraft((keyMap) => keyMap);
  const context = useActionContext();
  const lookups = useDraftLookups();
  const commands = useActionCommands();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [openSheet, setOpenSheet] = useState<ActionSheetRequest>();

  // The tab shows and tests the macro as Save will store it.
  const keyMap = useMemo(() => clearUndetectableReleases(draft, context), [draft, context]);
  const openAction = draft.actions.find(({ id }) => id === openSheet?.actionId);
  const closeSheet = () => setOpenSheet(undefined);
  const openPicker = useCallback(() => setIsPickerOpen(true), []);

  const addAction = useCallback(
    (action: Action) => {
      setIsPickerOpen(false);
      commands.addAction(action);
    },
    [commands],
  );

  function submitParams(action: Action) {
    closeSheet();
    commands.replaceAction(action);
  }

  return (
    <>
      <ActionList
        keyMap={keyMap}
        lookups={lookups}
        commands={commands}
        onAddAction={openPicker}
        onOpenSheet={setOpenSheet}
      />
      {isPickerOpen && (
        <ActionPickerSheet onAdd={addAction} onClose={() => setIsPickerOpen(false)} />
      )}
      {openAction && openSheet?.kind === 'OPTIONS' && (
        <ActionOptionsSheet
          action={openAction}
          keyMap={keyMap}
          names={lookups.names}
          commands={commands}
          onClose={closeSheet}
        />
      )}
      {openAction && openSheet?.kind === 'FORM' && (
        <ActionFormSheet
          action={openAction}
          submitLabel="Done"
          onSubmit={submitParams}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
