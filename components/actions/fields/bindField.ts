import type { ActionForm } from '../../../hooks/useActionForm';
import type { ActionField } from '../../../services/actions/fieldTypes';
import { findErrorBelow } from '../../../services/macros/paramPaths';

export type ParamFieldProps<Kind extends ActionField['kind'] = ActionField['kind']> = {
  field: Extract<ActionField, { kind: Kind }>;
  form: ActionForm;
};

/** Returns the props that connect a control to its param. `Value` is what the field's kind stores. */
export function bindField<Value>(field: ActionField, form: ActionForm) {
  return {
    label: field.label,
    hint: field.hint,
    value: (form.params[field.name] ?? undefined) as Value | undefined,
    error: findErrorBelow(form.errors, [field.name]),
    onChange: (value: Value | undefined) => form.setValue([field.name], value),
  };
}
