import { useCallback } from 'react';

import type { Trigger } from '../services/model/trigger';
import { applyConsumeDefaults } from '../services/triggers/giveBack';
import { useUpdateDraft } from './useDraft';
import { useServiceState } from './useServiceState';

/** Edits the draft's trigger, and keeps each key's `consumeEvent` safe for this phone. */
export function useUpdateTrigger(): (edit: (trigger: Trigger) => Trigger) => void {
  const updateDraft = useUpdateDraft();
  const keyImitation = useServiceState((state) => state.keyImitation);
  return useCallback(
    (edit) =>
      updateDraft((draft) => ({
        ...draft,
        trigger: applyConsumeDefaults(draft.trigger, edit(draft.trigger), keyImitation),
      })),
    [updateDraft, keyImitation],
  );
}
