import type { ActionField } from '../actions/fieldTypes';
import { getActionDefinition } from '../actions/registry';
import type { ConstraintRule } from '../constraints/schema';
import type { Action } from './action';
import type { KeyMap } from './keyMap';

type FieldKind = ActionField['kind'];

/** Old id to new id, for each kind of record that a key map can refer to. */
export type IdReplacements = {
  keyMapIds: ReadonlyMap<string, string>;
  layoutIds: ReadonlyMap<string, string>;
  buttonIds: ReadonlyMap<string, string>;
};

function getParamNames(action: Action, kinds: FieldKind[]): string[] {
  const { fields } = getActionDefinition(action.type);
  return fields
    .filter((field) => kinds.includes(field.kind) && action.params[field.name] !== undefined)
    .map((field) => field.name);
}

export function getParamValues<Value>(action: Action, kinds: FieldKind[]): Value[] {
  return getParamNames(action, kinds).flatMap((name) => action.params[name] as Value | Value[]);
}

export function getReferencedKeyMapIds(action: Action): string[] {
  return getParamValues(action, ['keyMap', 'keyMaps']);
}

export function getReferencedLayoutIds(action: Action): string[] {
  return getParamValues(action, ['layout']);
}

/** Returns a key map's own constraints and those inside its STOP_UNLESS actions. */
function getAllConstraintRules(keyMap: KeyMap): ConstraintRule[] {
  const actionRules = keyMap.actions.flatMap((action) =>
    getParamValues<ConstraintRule>(action, ['constraint']),
  );
  return [...keyMap.constraints, ...actionRules];
}

/** Returns the layers that a key map's actions turn on. */
export function getSwitchedLayers({ actions }: KeyMap): string[] {
  return actions
    .filter(({ type }) => type === 'LAYER')
    .flatMap((action) => getParamValues<string>(action, ['layer']));
}

/** Returns every layer name that an action or a constraint uses, sorted. */
export function getLayerNames(keyMaps: readonly KeyMap[]): string[] {
  const names = keyMaps.flatMap((keyMap) => [
    ...getSwitchedLayers(keyMap),
    ...getAllConstraintRules(keyMap).flatMap((rule) => rule.layer ?? []),
  ]);
  return [...new Set(names)].sort();
}

function replaceParamIds(action: Action, kinds: FieldKind[], newIds: ReadonlyMap<string, string>) {
  const replaceId = (id: string) => newIds.get(id) ?? id;
  const entries = getParamNames(action, kinds).map((name) => {
    const value = action.params[name] as string | string[];
    return [name, Array.isArray(value) ? value.map(replaceId) : replaceId(value)] as const;
  });
  return Object.fromEntries(entries);
}

/** Rewrites every id that `keyMap` refers to. The key map's own id stays as it is. */
export function replaceReferences(keyMap: KeyMap, replacements: IdReplacements): KeyMap {
  const keys = keyMap.trigger.keys.map((key) => {
    const floatingButtonId = replacements.buttonIds.get(key.floatingButtonId ?? '');
    return floatingButtonId ? { ...key, floatingButtonId } : key;
  });
  const actions = keyMap.actions.map((action) => ({
    ...action,
    params: {
      ...action.params,
      ...replaceParamIds(action, ['keyMap', 'keyMaps'], replacements.keyMapIds),
      ...replaceParamIds(action, ['layout'], replacements.layoutIds),
    },
  }));
  return { ...keyMap, trigger: { ...keyMap.trigger, keys }, actions };
}

function getRunTargetIds(keyMap: KeyMap): string[] {
  return keyMap.actions.filter(({ type }) => type === 'RUN_KEYMAP').flatMap(getReferencedKeyMapIds);
}

/**
 * Returns the shortest chain of key maps through which `draft` would run itself, starting with
 * `draft`, or `undefined` if there is none. `draft` supersedes its stored version in `keyMaps`.
 */
export function findRunCycle(draft: KeyMap, keyMaps: readonly KeyMap[]): KeyMap[] | undefined {
  if (getRunTargetIds(draft).length === 0) return undefined;
  const unvisitedById = new Map(keyMaps.map((keyMap) => [keyMap.id, keyMap]));
  const queue = [{ keyMap: draft, chain: [draft] }];
  for (const { keyMap, chain } of queue) {
    for (const targetId of getRunTargetIds(keyMap)) {
      if (targetId === draft.id) return chain;
      const target = unvisitedById.get(targetId);
      if (!target) continue;
      unvisitedById.delete(targetId);
      queue.push({ keyMap: target, chain: [...chain, target] });
    }
  }
  return undefined;
}
