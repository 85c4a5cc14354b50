import { useCallback } from 'react';

import type { Trigger } from '../services/model/trigger';
import { applyConsumeDefaults } from '../services/triggers/giveBack';
import { useUpdateDraft } from './useDraft';
import { useServiceState } from './useServiceState';

/**
 * Edits the draft's trigger, and keeps each key's `consumeEvent` safe for this phone. An edit that
 * takes its keys from an earlier trigger passes that trigger as `baseline`.
 */
export function useUpdateTrigger(): (
  edit: (trigger: Trigger) => Trigger,
  baseline?: Trigger,
) => void {
  const updateDraft = useUpdateDraft();
  const keyImitation = useServiceState((state) => state.keyImitation);
  return useCallback(
    (edit, baseline) =>
      updateDraft((draft) => ({
        ...draft,
        trigger: applyConsumeDefaults(baseline ?? draft.trigger, edit(draft.trigger), keyImitation),
      })),
    [updateDraft, keyImitation],
  );
}
