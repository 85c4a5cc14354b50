import { createId } from '../common/createId';
import { insertAtIndex } from '../common/list';
import type { Action } from '../model/action';
import { LIMITS } from '../model/limits';

export function isActionListFull(actions: readonly Action[]): boolean {
  return actions.length >= LIMITS.actionsPerKeyMap;
}

/** Returns `actions` unchanged if the list is full or already holds `action`. */
export function insertAction(actions: Action[], action: Action, index = actions.length): Action[] {
  if (isActionListFull(actions) || actions.some(({ id }) => id === action.id)) return actions;
  return insertAtIndex(actions, index, action);
}

export function removeAction(actions: readonly Action[], actionId: string): Action[] {
  return actions.filter(({ id }) => id !== actionId);
}

export function replaceAction(actions: readonly Action[], replacement: Action): Action[] {
  return actions.map((action) => (action.id === replacement.id ? replacement : action));
}

export function findActionIndex(actions: readonly Action[], actionId: string): number {
  return actions.findIndex(({ id }) => id === actionId);
}

/** Returns `actions` unchanged if `targetIndex` is out of range. */
export function moveAction(actions: Action[], actionId: string, targetIndex: number): Action[] {
  const action = actions[findActionIndex(actions, actionId)];
  if (!action || targetIndex < 0 || targetIndex >= actions.length) return actions;
  return insertAction(removeAction(actions, actionId), action, targetIndex);
}

/** Inserts a copy with a new id after the original. */
export function duplicateAction(actions: Action[], actionId: string): Action[] {
  const index = findActionIndex(actions, actionId);
  const action = actions[index];
  return action ? insertAction(actions, { ...action, id: createId() }, index + 1) : actions;
}
