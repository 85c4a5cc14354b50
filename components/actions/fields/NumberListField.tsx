import { removeAtIndex } from '../../../services/common/list';
import { getItemLabel, getItemName } from '../../../services/macros/fieldLabels';
import { findErrorAt } from '../../../services/macros/paramPaths';
import { Button, Column, Field } from '../../ui';
import { bindField, type ParamFieldProps } from './bindField';
import { FieldRow } from './FieldRow';
import { FormNumberField, getNumberFormat } from './FormNumberField';

export function NumberListField({ field, form }: ParamFieldProps<'numberList'>) {
  const { label, hint, value: numbers = [NaN], onChange } = bindField<number[]>(field, form);
  const hasSeveral = numbers.length > 1;
  return (
    <Field label={label} isLabelHidden hint={hint} error={findErrorAt(form.errors, [field.name])}>
      <Column $gap="small">
        {numbers.map((number, index) => {
          const itemLabel = getItemLabel(field.itemNames, index, numbers.length);
          return (
            // The length in the key discards an input's text when its row shifts.
            <FieldRow
              key={`${index}/${numbers.length}`}
              removeLabel={`Remove ${itemLabel}`}
              onRemove={hasSeveral ? () => onChange(removeAtIndex(numbers, index)) : undefined}
            >
              <Column $fill>
                <FormNumberField
                  {...getNumberFormat(field)}
                  label={itemLabel}
                  value={number}
                  error={findErrorAt(form.errors, [field.name, index])}
                  onChange={(value) => form.setValue([field.name, index], value)}
                />
              </Column>
            </FieldRow>
          );
        })}
        {numbers.length < field.maxCount && (
          <Button
            label={`Add a ${getItemName(field.itemNames, numbers.length).toLowerCase()}`}
            variant="soft"
            icon="plus"
            onPress={() => onChange([...numbers, NaN])}
          />
        )}
      </Column>
    </Field>
  );
}
