import { useState } from 'react';

import { useActionContext } from '../../hooks/useActionContext';
import { useUpdateDraft } from '../../hooks/useDraft';
import { describeLoop } from '../../services/macros/describeOptions';
import { findUndetectableReleaseCause } from '../../services/macros/undetectableRelease';
import type { KeyMap, Loop } from '../../services/model/keyMap';
import { RANGES } from '../../services/model/limits';
import { FormSheet, ListCard, ListRow, SwitchRow } from '../ui';
import { FormNumberField } from './fields/FormNumberField';
import { ReleaseOption } from './ReleaseOption';

const OPTIONS_TITLE = 'Loop options';
const DEFAULT_LOOP: Loop = { stopOnRelease: true };

type LoopSheetProps = { keyMap: KeyMap; onChange(loop: Loop): void; onClose(): void };

/** Valid settings are kept however the sheet is closed. */
function LoopSheet({ keyMap, onChange, onClose }: LoopSheetProps) {
  const context = useActionContext();
  const [loop, setLoop] = useState(keyMap.loop ?? DEFAULT_LOOP);
  const isValid = !Number.isNaN(loop.limit);

  function closeSheet() {
    if (isValid && loop !== keyMap.loop) onChange(loop);
    onClose();
  }

  function submitLoop() {
    if (isValid) closeSheet();
  }

  return (
    <FormSheet
      title={OPTIONS_TITLE}
      submitLabel="Done"
      hasUnsavedInput={!isValid}
      onSubmit={submitLoop}
      onClose={closeSheet}
    >
      <FormNumberField
        label="Loop limit"
        unit="rounds"
        emptyLabel="No limit"
        range={RANGES.loopLimit}
        value={loop.limit}
        onChange={(limit) => setLoop({ ...loop, limit })}
      />
      <ReleaseOption
        label="Stop looping when trigger released"
        unavailableCause={findUndetectableReleaseCause(keyMap, context)}
        value={loop.stopOnRelease}
        onChange={(stopOnRelease) => setLoop({ ...loop, stopOnRelease })}
      />
    </FormSheet>
  );
}

export function LoopCard({ keyMap }: { keyMap: KeyMap }) {
  const updateDraft = useUpdateDraft();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setLoop = (loop: Loop | undefined) => updateDraft((draft) => ({ ...draft, loop }));
  return (
    <>
      <ListCard>
        <SwitchRow
          icon="repeat"
          label="Loop the whole macro"
          value={keyMap.loop !== undefined}
          onChange={(isLooping) => setLoop(isLooping ? DEFAULT_LOOP : undefined)}
        />
        {keyMap.loop && (
          <ListRow
            icon="timer"
            iconTone="neutral"
            title={OPTIONS_TITLE}
            subtitle={describeLoop(keyMap.loop)}
            hasChevron
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListCard>
      {isSheetOpen && (
        <LoopSheet keyMap={keyMap} onChange={setLoop} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
