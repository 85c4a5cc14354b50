import { useState } from 'react';

import type { ConstraintType } from '../../services/constraints/registry';
import type { ConstraintRule } from '../../services/constraints/schema';
import {
  createConstraintRule,
  getConstraintFieldNames,
} from '../../services/editor/constraintForm';
import { ConstraintPickerSheet } from './ConstraintPickerSheet';
import { ConstraintSheet } from './ConstraintSheet';

type AddConstraintSheetProps = { onSubmit(rule: ConstraintRule): void; onClose(): void };

export function AddConstraintSheet({ onSubmit, onClose }: AddConstraintSheetProps) {
  const [incompleteRule, setIncompleteRule] = useState<ConstraintRule>();

  function handleSelect(type: ConstraintType) {
    const rule = createConstraintRule(type);
    if (getConstraintFieldNames(type).length === 0) onSubmit(rule);
    else setIncompleteRule(rule);
  }

  return (
    <ConstraintPickerSheet title="Add constraint" onSelect={handleSelect} onClose={onClose}>
      {incompleteRule && (
        <ConstraintSheet
          initialRule={incompleteRule}
          onSubmit={onSubmit}
          onClose={() => setIncompleteRule(undefined)}
        />
      )}
    </ConstraintPickerSheet>
  );
}
