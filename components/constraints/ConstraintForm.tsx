import { getConstraintDefinition } from '../../services/constraints/registry';
import type { ConstraintRule } from '../../services/constraints/schema';
import type { ConstraintFields } from '../../services/constraints/types';
import {
  findConstraintErrors,
  getConstraintFieldNames,
} from '../../services/editor/constraintForm';
import { AppField } from '../apps/AppField';
import { Column, SegmentedControl } from '../ui';
import { DeviceField } from './DeviceField';
import { LayerNameField } from './LayerNameField';
import { TimeRangeFields } from './TimeRangeFields';

const ORIENTATION_OPTIONS = [
  { value: 'PORTRAIT', label: 'Portrait' },
  { value: 'LANDSCAPE', label: 'Landscape' },
] as const;

const RINGER_MODE_OPTIONS = [
  { value: 'NORMAL', label: 'Ring' },
  { value: 'VIBRATE', label: 'Vibrate' },
  { value: 'SILENT', label: 'Silent' },
] as const;

type ConstraintFormProps = {
  rule: ConstraintRule;
  showsErrors: boolean;
  onChange(rule: ConstraintRule): void;
};

/** The fields that the type of `rule` declares. */
export function ConstraintForm({ rule, showsErrors, onChange }: ConstraintFormProps) {
  const fieldNames = getConstraintFieldNames(rule.type);
  const isAppOptional = getConstraintDefinition(rule.type).optionalFields.includes('packageName');
  const errors = showsErrors ? findConstraintErrors(rule) : {};
  const updateFields = (changes: ConstraintFields) => onChange({ ...rule, ...changes });

  if (fieldNames.length === 0) return null;
  return (
    <Column>
      {fieldNames.includes('packageName') && (
        <AppField
          label="App"
          value={rule.packageName}
          emptyLabel={isAppOptional ? 'Any app' : undefined}
          error={errors.packageName}
          onChange={(packageName) => updateFields({ packageName })}
        />
      )}
      {fieldNames.includes('orientation') && (
        <SegmentedControl
          label="Orientation"
          options={ORIENTATION_OPTIONS}
          value={rule.orientation}
          onChange={(orientation) => updateFields({ orientation })}
        />
      )}
      {fieldNames.includes('ringerMode') && (
        <SegmentedControl
          label="Ringer mode"
          options={RINGER_MODE_OPTIONS}
          value={rule.ringerMode}
          onChange={(ringerMode) => updateFields({ ringerMode })}
        />
      )}
      {fieldNames.includes('deviceId') && (
        <DeviceField value={rule} error={errors.deviceId} onChange={updateFields} />
      )}
      {fieldNames.includes('startTime') && (
        <TimeRangeFields value={rule} errors={errors} onChange={updateFields} />
      )}
      {fieldNames.includes('layer') && (
        <LayerNameField
          label="Layer"
          value={rule.layer}
          error={errors.layer}
          onChange={(layer) => updateFields({ layer })}
        />
      )}
    </Column>
  );
}
