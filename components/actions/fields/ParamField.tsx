import type { ReactElement } from 'react';

import type { ConstraintRule } from '../../../services/constraints/schema';
import { AppField } from '../../apps/AppField';
import { ConstraintField } from '../../constraints/ConstraintField';
import { LayerNameField } from '../../constraints/LayerNameField';
import { Field, SwitchRow } from '../../ui';
import { HoldSwitchRow } from '../HoldSwitchRow';
import { PointListField, PointsField } from '../points/PointFields';
import { AppShortcutField } from './AppShortcutField';
import { bindField, type ParamFieldProps } from './bindField';
import { ChoiceField, MultiChoiceField } from './ChoiceFields';
import { FormNumberField, getNumberFormat } from './FormNumberField';
import { IntentExtrasField } from './IntentExtrasField';
import { KeyCodeField } from './KeyCodeField';
import { NumberListField } from './NumberListField';
import { ParsedTextField } from './ParsedTextField';
import { KeyboardsField, SoundField } from './PhoneListFields';
import { KeyMapField, KeyMapsField, LayoutField } from './ReferenceFields';
import { SelectorField } from './SelectorField';
import { TextParamField } from './TextParamField';

function SwitchField({ field, form }: ParamFieldProps<'switch'>) {
  const { label, hint, value = false, error, onChange } = bindField<boolean>(field, form);
  const Control = field.heldValue ? HoldSwitchRow : SwitchRow;
  return (
    <Field label={label} isLabelHidden error={error}>
      <Control label={label} subtitle={hint} value={value} onChange={onChange} />
    </Field>
  );
}

/** Draws one row of an action's form with the control for its kind. */
export function ParamField({ field, form }: ParamFieldProps): ReactElement {
  switch (field.kind) {
    case 'number':
      return (
        <FormNumberField
          {...bindField<number>(field, form)}
          {...getNumberFormat(field)}
          emptyLabel={field.emptyLabel}
        />
      );
    case 'numberList':
      return <NumberListField field={field} form={form} />;
    case 'text':
      return <TextParamField field={field} form={form} />;
    case 'switch':
      return <SwitchField field={field} form={form} />;
    case 'choice':
      return <ChoiceField field={field} form={form} />;
    case 'multiChoice':
      return <MultiChoiceField field={field} form={form} />;
    case 'time':
    case 'color':
      return <ParsedTextField field={field} form={form} />;
    case 'app':
      return <AppField {...bindField<string>(field, form)} emptyLabel={field.emptyLabel} />;
    case 'appShortcut':
      return <AppShortcutField field={field} form={form} />;
    case 'keyCode':
      return <KeyCodeField field={field} form={form} />;
    case 'keyboards':
      return <KeyboardsField field={field} form={form} />;
    case 'sound':
      return <SoundField field={field} form={form} />;
    case 'intentExtras':
      return <IntentExtrasField field={field} form={form} />;
    case 'selector':
      return <SelectorField field={field} form={form} />;
    case 'layout':
      return <LayoutField field={field} form={form} />;
    case 'keyMap':
      return <KeyMapField field={field} form={form} />;
    case 'keyMaps':
      return <KeyMapsField field={field} form={form} />;
    case 'layer':
      return <LayerNameField {...bindField<string>(field, form)} />;
    case 'constraint':
      return <ConstraintField {...bindField<ConstraintRule>(field, form)} />;
    case 'points':
      return <PointsField field={field} form={form} />;
    case 'pointList':
      return <PointListField field={field} form={form} />;
  }
}
