import { useState } from 'react';

import { getConstraintDefinition } from '../../services/constraints/registry';
import { type ConstraintRule, constraintRuleSchema } from '../../services/constraints/schema';
import { AppPickerSheet } from '../apps/AppPickerSheet';
import { FormSheet } from '../ui';
import { ConstraintForm } from './ConstraintForm';

type ConstraintSheetProps = {
  initialRule: ConstraintRule;
  onSubmit(rule: ConstraintRule): void;
  onClose(): void;
};

function ConstraintFormSheet({ initialRule, onSubmit, onClose }: ConstraintSheetProps) {
  const [rule, setRule] = useState(initialRule);
  const [showsErrors, setShowsErrors] = useState(false);

  function handleDone() {
    const result = constraintRuleSchema.safeParse(rule);
    if (result.success) onSubmit(result.data);
    else setShowsErrors(true);
  }

  return (
    <FormSheet
      title={getConstraintDefinition(rule.type).label}
      submitLabel="Done"
      hasUnsavedInput={rule !== initialRule}
      onSubmit={handleDone}
      onClose={onClose}
    >
      <ConstraintForm rule={rule} showsErrors={showsErrors} onChange={setRule} />
    </FormSheet>
  );
}

/** Edits the fields of a constraint. If all that it needs is an app, this is the app list. */
export function ConstraintSheet(props: ConstraintSheetProps) {
  const { initialRule, onSubmit, onClose } = props;
  const { requiredFields } = getConstraintDefinition(initialRule.type);
  if (!requiredFields.includes('packageName')) return <ConstraintFormSheet {...props} />;
  return (
    <AppPickerSheet
      selectedPackageName={initialRule.packageName}
      onSelect={(packageName) => onSubmit({ ...initialRule, packageName })}
      onClose={onClose}
    />
  );
}
