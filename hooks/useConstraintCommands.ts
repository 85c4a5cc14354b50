import { createId } from '../services/common/createId';
import { insertAtIndex } from '../services/common/list';
import { getConstraintDefinition } from '../services/constraints/registry';
import type { Constraint, ConstraintRule } from '../services/constraints/schema';
import { useUpdateDraft } from './useDraft';
import { useScopedToast } from './useScopedToast';

export function useConstraintCommands() {
  const updateDraft = useUpdateDraft();
  const showToast = useScopedToast();

  function updateConstraints(update: (constraints: Constraint[]) => Constraint[]) {
    updateDraft((draft) => ({ ...draft, constraints: update(draft.constraints) }));
  }

  function addConstraint(rule: ConstraintRule) {
    updateConstraints((constraints) => [...constraints, { ...rule, id: createId() }]);
  }

  function replaceConstraint(id: string, rule: ConstraintRule) {
    updateConstraints((constraints) =>
      constraints.map((constraint) => (constraint.id === id ? { ...rule, id } : constraint)),
    );
  }

  function removeConstraint(removed: Constraint, index: number) {
    const undoRemoval = () =>
      updateConstraints((constraints) => insertAtIndex(constraints, index, removed));
    updateConstraints((constraints) => constraints.filter(({ id }) => id !== removed.id));
    showToast({
      title: `Removed “${getConstraintDefinition(removed.type).label}”`,
      action: { label: 'Undo', onPress: undoRemoval },
    });
  }

  return { addConstraint, replaceConstraint, removeConstraint };
}
