import type { ActionForm } from '../../../hooks/useActionForm';
import { useReferenceScreen } from '../../../hooks/usePointPlacement';
import type { ParamPath, PointHandle } from '../../../services/actions/fieldTypes';
import type { Point } from '../../../services/actions/nativeGesture';
import { getValueAtPath } from '../../../services/common/getValueAtPath';
import { removeAtIndex } from '../../../services/common/list';
import { createListHandles, getCoordinateInputs } from '../../../services/macros/fieldLabels';
import { findErrorAt } from '../../../services/macros/paramPaths';
import { Button, Column, Field } from '../../ui';
import { bindField, type ParamFieldProps } from '../fields/bindField';
import { FieldRow } from '../fields/FieldRow';
import { FormNumberField } from '../fields/FormNumberField';
import { PointPlacer } from './PointPlacer';

type CoordinateFieldsProps = {
  form: ActionForm;
  handles: readonly PointHandle[];
  onRemove?(index: number): void;
};

function CoordinateFields({ form, handles, onRemove }: CoordinateFieldsProps) {
  const screen = useReferenceScreen(form, handles);

  const renderCoordinate = ({ label, path }: { label: string; path: ParamPath }) => (
    <Column key={label} $fill>
      <FormNumberField
        label={label}
        unit="px"
        value={getValueAtPath(form.params, path) as number | undefined}
        error={findErrorAt(form.errors, path)}
        onChange={(value) => {
          form.setValue(path, value);
          form.setValue(['screen'], screen);
        }}
      />
    </Column>
  );

  return handles.map((handle, index) => (
    // The length in the key discards an input's text when its row shifts.
    <FieldRow
      key={`${index}/${handles.length}`}
      removeLabel={`Remove ${handle.label}`}
      onRemove={onRemove && (() => onRemove(index))}
    >
      {getCoordinateInputs(handle).map(renderCoordinate)}
    </FieldRow>
  ));
}

export function PointsField({ field: { handles }, form }: ParamFieldProps<'points'>) {
  return (
    <Column>
      <PointPlacer
        form={form}
        handles={handles}
        getSymbol={({ label }) => (handles.length > 1 ? label.charAt(0) : '+')}
      />
      <CoordinateFields form={form} handles={handles} />
    </Column>
  );
}

export function PointListField({ field, form }: ParamFieldProps<'pointList'>) {
  const { value: points = [{}], onChange } = bindField<Partial<Point>[]>(field, form);
  const canAddPoint = points.length < field.maxCount;
  const removePoint = (index: number) => onChange(removeAtIndex(points, index));
  return (
    <Field label={field.label} isLabelHidden error={findErrorAt(form.errors, [field.name])}>
      <Column>
        {/* The spare handle lets a touch away from every marker add a point. */}
        <PointPlacer
          form={form}
          handles={createListHandles(field.name, points.length + (canAddPoint ? 1 : 0))}
          getSymbol={(_, index) => String(index + 1)}
        />
        <CoordinateFields
          form={form}
          handles={createListHandles(field.name, points.length)}
          onRemove={points.length > field.minCount ? removePoint : undefined}
        />
        {canAddPoint && (
          <Button
            label="Add a point"
            variant="soft"
            icon="plus"
            onPress={() => onChange([...points, {}])}
          />
        )}
      </Column>
    </Field>
  );
}
