import { createId } from '../services/common/createId';
import { insertAtIndex } from '../services/common/list';
import { includesConstraint } from '../services/constraints/constraintIdentity';
import { getConstraintDefinition } from '../services/constraints/registry';
import type { Constraint, ConstraintRule } from '../services/constraints/schema';
import { useDraftStore } from './useDraft';
import { useScopedToast } from './useScopedToast';

type ConstraintsUpdate = (constraints: Constraint[]) => Constraint[];

export function useConstraintCommands() {
  const draftStore = useDraftStore();
  const showToast = useScopedToast();

  function updateConstraints(update: ConstraintsUpdate) {
    draftStore.setState((draft) => ({ constraints: update(draft.constraints) }));
  }

  /** Applies `update`, which stores `constraint`, unless another constraint equals it. */
  function updateUnlessDuplicate(constraint: Constraint, update: ConstraintsUpdate) {
    const others = draftStore.getState().constraints.filter(({ id }) => id !== constraint.id);
    if (includesConstraint(others, constraint)) {
      showToast({ title: 'This key map already has that constraint' });
    } else {
      updateConstraints(update);
    }
  }

  function addConstraint(rule: ConstraintRule) {
    const added = { ...rule, id: createId() };
    updateUnlessDuplicate(added, (constraints) => [...constraints, added]);
  }

  function replaceConstraint(id: string, rule: ConstraintRule) {
    const edited = { ...rule, id };
    updateUnlessDuplicate(edited, (constraints) =>
      constraints.map((constraint) => (constraint.id === id ? edited : constraint)),
    );
  }

  function removeConstraint(removed: Constraint, index: number) {
    const undoRemoval = () =>
      updateUnlessDuplicate(removed, (constraints) => insertAtIndex(constraints, index, removed));
    updateConstraints((constraints) => constraints.filter(({ id }) => id !== removed.id));
    showToast({
      title: `Removed “${getConstraintDefinition(removed.type).label}”`,
      action: { label: 'Undo', onPress: undoRemoval },
    });
  }

  return { addConstraint, replaceConstraint, removeConstraint };
}
