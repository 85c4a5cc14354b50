import { useState } from 'react';
import { ScrollView } from 'react-native';

import { useConstraintCommands } from '../../hooks/useConstraintCommands';
import { useDraft, useUpdateDraft } from '../../hooks/useDraft';
import { useNameLookup } from '../../hooks/useNameLookup';
import { useProblemContext } from '../../hooks/useProblemContext';
import type { ConstraintRule } from '../../services/constraints/schema';
import type { KeyMap } from '../../services/model/keyMap';
import { findConstraintProblems } from '../../services/problems/constraintProblems';
import { findContradictionProblems } from '../../services/problems/contradictionProblems';
import { Banner, Button, EmptyState, Field, SegmentedControl, useContentStyle } from '../ui';
import { AddConstraintSheet } from './AddConstraintSheet';
import { ConstraintCard } from './ConstraintCard';

const MODE_OPTIONS = [
  { value: 'AND', label: 'All (AND)' },
  { value: 'OR', label: 'Any (OR)' },
] as const;

const MODE_HINTS = {
  AND: 'Runs only when every constraint holds.',
  OR: 'Runs when at least one constraint holds.',
};

export function ConstraintsTab() {
  const contentStyle = useContentStyle();
  const constraints = useDraft((draft) => draft.constraints);
  const mode = useDraft((draft) => draft.constraintMode);
  const [contradiction] = findContradictionProblems({ constraints, constraintMode: mode });
  const updateDraft = useUpdateDraft();
  const { addConstraint, replaceConstraint, removeConstraint } = useConstraintCommands();
  const { getAppName } = useNameLookup();
  const problemContext = useProblemContext();
  const [isAdding, setIsAdding] = useState(false);

  function setMode(constraintMode: KeyMap['constraintMode']) {
    updateDraft((draft) => ({ ...draft, constraintMode }));
  }

  function handleAdd(rule: ConstraintRule) {
    addConstraint(rule);
    setIsAdding(false);
  }

  return (
    <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
      {constraints.length === 0 ? (
        <EmptyState
          icon="funnel"
          title="Always runs"
          message="Add a constraint to run this key map only in one app, while media plays, on the lock screen and more."
        />
      ) : (
        <Field label="Constraint mode" hint={MODE_HINTS[mode]}>
          <SegmentedControl
            label="Constraint mode"
            options={MODE_OPTIONS}
            value={mode}
            onChange={setMode}
          />
        </Field>
      )}
      {contradiction && (
        <Banner
          tone="warning"
          message={contradiction.message}
          action={{ label: 'Use Any', onPress: () => setMode('OR') }}
        />
      )}
      {constraints.map((constraint, index) => (
        <ConstraintCard
          key={constraint.id}
          rule={constraint}
          problems={findConstraintProblems(constraint, 'constraints', problemContext)}
          getAppName={getAppName}
          onChange={(rule) => replaceConstraint(constraint.id, rule)}
          onRemove={() => removeConstraint(constraint, index)}
        />
      ))}
      <Button variant="soft" icon="plus" label="Add constraint" onPress={() => setIsAdding(true)} />
      {isAdding && <AddConstraintSheet onSubmit={handleAdd} onClose={() => setIsAdding(false)} />}
    </ScrollView>
  );
}
