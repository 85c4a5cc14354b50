import { useState } from 'react';

import type { NodeSelector } from '../../../services/actions/nativeCall';
import { getSelectorTextLabel, SELECTOR_INDEX_LABEL } from '../../../services/macros/fieldLabels';
import { findErrorAt } from '../../../services/macros/paramPaths';
import { AppField } from '../../apps/AppField';
import { Button, Column, TextField } from '../../ui';
import { bindField, type ParamFieldProps } from './bindField';
import { FormNumberField } from './FormNumberField';

function hasValue(value: unknown): boolean {
  return value !== undefined && value !== '';
}

/** Describes an item on another app's screen. Every part that is filled in must match. */
export function SelectorField({ field, form }: ParamFieldProps<'selector'>) {
  const { label, value: selector = {}, onChange } = bindField<NodeSelector>(field, form);
  const { text, description, viewId, className, packageName, index } = selector;
  const [isExpanded, setIsExpanded] = useState(
    [viewId, className, packageName, index].some(hasValue),
  );

  function updateSelector(changes: NodeSelector) {
    const newSelector = { ...selector, ...changes };
    onChange(Object.values(newSelector).some(hasValue) ? newSelector : undefined);
  }

  return (
    <Column>
      <TextField
        label={getSelectorTextLabel(field)}
        value={text ?? ''}
        placeholder={field.emptyLabel}
        hint="Its whole text, as it appears on the screen."
        error={findErrorAt(form.errors, [field.name])}
        onChangeText={(value) => updateSelector({ text: value })}
      />
      <TextField
        label={`${label} description`}
        value={description ?? ''}
        hint="For an item with no text: what a screen reader calls it."
        onChangeText={(value) => updateSelector({ description: value })}
      />
      {isExpanded ? (
        <>
          <TextField
            label="View ID"
            isCode
            value={viewId ?? ''}
            hint="Example: com.example:id/next"
            onChangeText={(value) => updateSelector({ viewId: value })}
          />
          <TextField
            label="Class"
            isCode
            value={className ?? ''}
            hint="Example: android.widget.Button"
            onChangeText={(value) => updateSelector({ className: value })}
          />
          <AppField
            label="Only in"
            value={packageName}
            emptyLabel="Any app"
            onChange={(value) => updateSelector({ packageName: value })}
          />
          <FormNumberField
            label={SELECTOR_INDEX_LABEL}
            value={index}
            emptyLabel="0"
            error={findErrorAt(form.errors, [field.name, 'index'])}
            onChange={(value) => updateSelector({ index: value })}
          />
        </>
      ) : (
        <Button label="More ways to find it" variant="text" onPress={() => setIsExpanded(true)} />
      )}
    </Column>
  );
}
