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

function isOnLayer({ constraints }: Constrained): boolean {
  return constraints.some((constraint) => constraint.type === 'LAYER_ACTIVE');
}

export function canBeLiveTogether(keyMap: Constrained, other: KeyMap): boolean {
  return other.enabled && !areMutuallyExclusive(keyMap, other);
}

/** A map on a layer takes its key from the maps on no layer. */
export function hasLayerPriority(keyMap: Constrained, other: Constrained): boolean {
  return isOnLayer(keyMap) && !isOnLayer(other);
}

/** Whether one press can start an attempt of both `keyMap` and `other`. */
export function canCompete(keyMap: Constrained, other: KeyMap): boolean {
  return isOnLayer(keyMap) === isOnLayer(other) && canBeLiveTogether(keyMap, other);
}

/** Whether two constraints that must both hold exclude each other. */
export function hasContradictoryConstraints(keyMap: Constrained): boolean {
  return areMutuallyExclusive(keyMap, keyMap);
}
