import { compileConstraint } from '../constraints/compileConstraint';
import type { Condition, Fact } from '../constraints/types';
import type { KeyMap } from '../model/keyMap';

type Constrained = Pick<KeyMap, 'constraints' | 'constraintMode'>;

const SINGLE_VALUED_FACTS: readonly Fact[] = ['FOREGROUND_APP', 'ORIENTATION', 'RINGER_MODE'];

function getRequiredConditions({ constraints, constraintMode }: Constrained): Condition[] {
  const areAllRequired = constraintMode === 'AND' || constraints.length === 1;
  return areAllRequired ? constraints.map(compileConstraint) : [];
}

function areContradictory(first: Condition, second: Condition): boolean {
  if (first.fact !== second.fact || first.timeRange) return false;
  if (first.value === second.value) return first.isNegated !== second.isNegated;
  return SINGLE_VALUED_FACTS.includes(first.fact) && !first.isNegated && !second.isNegated;
}

function areMutuallyExclusive(first: Constrained, second: Constrained): boolean {
  const secondConditions = getRequiredConditions(second);
  return getRequiredConditions(first).some((condition) =>
    secondConditions.some((secondCondition) => areContradictory(condition, secondCondition)),
  );
}

function isLayerConstraint({ type }: KeyMap['constraints'][number]): boolean {
  return type === 'LAYER_ACTIVE';
}

/** In OR mode, another constraint can make the map live while its layers are off. */
function requiresLayer({ constraints, constraintMode }: Constrained): boolean {
  return (
    constraints.some(isLayerConstraint) &&
    (constraintMode === 'AND' || constraints.every(isLayerConstraint))
  );
}

export function canBeLiveTogether(keyMap: Constrained, other: KeyMap): boolean {
  return other.enabled && !areMutuallyExclusive(keyMap, other);
}

/** Whether `keyMap`, whenever it is live, takes its first press from `other`, which has no layer. */
export function hasLayerPriority(keyMap: Constrained, other: Constrained): boolean {
  return requiresLayer(keyMap) && !other.constraints.some(isLayerConstraint);
}

export function areSeparatedByLayer(first: Constrained, second: Constrained): boolean {
  return hasLayerPriority(first, second) || hasLayerPriority(second, first);
}

/** Whether one press can start an attempt of both `keyMap` and `other`. */
export function canCompete(keyMap: Constrained, other: KeyMap): boolean {
  return !areSeparatedByLayer(keyMap, other) && canBeLiveTogether(keyMap, other);
}

/** Whether two constraints that must both hold exclude each other. */
export function hasContradictoryConstraints(keyMap: Constrained): boolean {
  return areMutuallyExclusive(keyMap, keyMap);
}
