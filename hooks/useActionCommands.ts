import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getActionDefinition } from '../services/actions/registry';
import {
  duplicateAction,
  findActionIndex,
  insertAction,
  isActionListFull,
  moveAction,
  removeAction,
  replaceAction,
} from '../services/macros/actionList';
import type { Action } from '../services/model/action';
import { LIMITS } from '../services/model/limits';
import { useDraftStore } from './useDraft';
import { useScopedToast } from './useScopedToast';

export const ACTION_LIMIT_MESSAGE = `A key map can hold up to ${LIMITS.actionsPerKeyMap} actions.`;

export type ActionCommands = ReturnType<typeof useActionCommands>;

function getActionLabel(action: Action): string {
  return getActionDefinition(action.type).label;
}

/** Edits the draft's list of actions. The result is stable, so memoised rows can take it. */
export function useActionCommands() {
  const draftStore = useDraftStore();
  const showToast = useScopedToast();

  return useMemo(() => {
    const getActions = () => draftStore.getState().actions;
    const setActions = (actions: Action[]) => draftStore.setState({ actions });

    function applyInsertion(recipe: (actions: Action[]) => Action[], announcement: string) {
      if (isActionListFull(getActions())) {
        showToast({ title: ACTION_LIMIT_MESSAGE });
        return;
      }
      setActions(recipe(getActions()));
      AccessibilityInfo.announceForAccessibility(announcement);
    }

    function addAction(action: Action, index?: number) {
      applyInsertion(
        (actions) => insertAction(actions, action, index),
        `Added ${getActionLabel(action)}`,
      );
    }

    return {
      addAction,

      replaceAction: (action: Action) => setActions(replaceAction(getActions(), action)),

      duplicateAction(action: Action) {
        applyInsertion(
          (actions) => duplicateAction(actions, action.id),
          `Duplicated ${getActionLabel(action)}`,
        );
      },

      moveActionBy(action: Action, offset: number) {
        const actions = getActions();
        const targetIndex = findActionIndex(actions, action.id) + offset;
        setActions(moveAction(actions, action.id, targetIndex));
        AccessibilityInfo.announceForAccessibility(
          `Moved ${getActionLabel(action)} to position ${targetIndex + 1} of ${actions.length}`,
        );
      },

      deleteAction(action: Action) {
        const index = findActionIndex(getActions(), action.id);
        setActions(removeAction(getActions(), action.id));
        showToast({
          title: `Deleted “${getActionLabel(action)}”`,
          action: { label: 'Undo', onPress: () => addAction(action, index) },
        });
      },
    };
  }, [draftStore, showToast]);
}
