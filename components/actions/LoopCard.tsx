import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import { useActionContext } from '../../hooks/useActionContext';
import { useUpdateDraft } from '../../hooks/useDraft';
import { describeLoop } from '../../services/macros/describeOptions';
import { canDetectRelease } from '../../services/macros/floatingTouch';
import type { KeyMap, Loop } from '../../services/model/keyMap';
import { RANGES } from '../../services/model/limits';
import { ListCard, ListRow, SwitchRow } from '../ui';
import { FormNumberField } from './fields/FormNumberField';
import { FormSheet } from './FormSheet';
import { ReleaseOption } from './ReleaseOption';

const LOOP_TITLE = 'Loop the whole macro';
const DEFAULT_LOOP: Loop = { stopOnRelease: true };

/** Valid settings are kept however the sheet is closed. */
function LoopSheet({ keyMap, onClose }: { keyMap: KeyMap; onClose(): void }) {
  const context = useActionContext();
  const updateDraft = useUpdateDraft();
  const [isLooping, setIsLooping] = useState(keyMap.loop !== undefined);
  const [loop, setLoop] = useState(keyMap.loop ?? DEFAULT_LOOP);
  const isValid = !isLooping || !Number.isNaN(loop.limit);

  function closeSheet() {
    const newLoop = isLooping ? loop : undefined;
    if (isValid && newLoop !== keyMap.loop) updateDraft((draft) => ({ ...draft, loop: newLoop }));
    onClose();
  }

  function submitLoop() {
    if (isValid) closeSheet();
  }

  return (
    <FormSheet
      title={LOOP_TITLE}
      submitLabel="Done"
      hasUnsavedInput={!isValid}
      onSubmit={submitLoop}
      onClose={closeSheet}
    >
      <SwitchRow
        label="Loop"
        subtitle="Starts again after the last action and its delay."
        value={isLooping}
        onChange={setIsLooping}
      />
      {isLooping && (
        <>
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
            canDetectRelease={canDetectRelease(keyMap, context)}
            value={loop.stopOnRelease}
            onChange={(stopOnRelease) => setLoop({ ...loop, stopOnRelease })}
          />
        </>
      )}
    </FormSheet>
  );
}

export function LoopCard({ keyMap }: { keyMap: KeyMap }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon={Repeat}
          iconTone={keyMap.loop ? 'accent' : 'neutral'}
          title={LOOP_TITLE}
          subtitle={describeLoop(keyMap.loop)}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && <LoopSheet keyMap={keyMap} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
