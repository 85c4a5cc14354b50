import { useState } from 'react';

import { type ConstraintType, getConstraintDefinition } from '../../services/constraints/registry';
import type { ConstraintRule } from '../../services/constraints/schema';
import { createConstraintRule } from '../../services/editor/constraintForm';
import { Column, PickerField } from '../ui';
import { ConstraintForm } from './ConstraintForm';
import { ConstraintPickerSheet } from './ConstraintPickerSheet';

type ConstraintFieldProps = {
  label: string;
  /** May be incomplete. */
  value: ConstraintRule | undefined;
  /** Once a type is chosen, each of its fields shows its own error in place of this one. */
  error?: string;
  onChange(rule: ConstraintRule): void;
};

/** A constraint's type and fields, for use inside another form. */
export function ConstraintField({ label, value, error, onChange }: ConstraintFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(type: ConstraintType) {
    if (type !== value?.type) onChange(createConstraintRule(type));
    setIsPickerOpen(false);
  }

  return (
    <Column>
      <PickerField
        label={label}
        value={value && getConstraintDefinition(value.type).label}
        placeholder="Choose a constraint"
        error={value ? undefined : error}
        onPress={() => setIsPickerOpen(true)}
      />
      {value && (
        <ConstraintForm
          key={value.type}
          rule={value}
          showsErrors={error !== undefined}
          onChange={onChange}
        />
      )}
      {isPickerOpen && (
        <ConstraintPickerSheet
          title="Choose a constraint"
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
