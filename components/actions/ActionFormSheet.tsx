import { useAccessRequest } from '../../hooks/useAccessRequest';
import { useActionForm } from '../../hooks/useActionForm';
import { useServiceState } from '../../hooks/useServiceState';
import { ACCESS_LABELS } from '../../services/common/access';
import { getVisibleFields, summarizeErrors } from '../../services/macros/actionForm';
import type { Action } from '../../services/model/action';
import { Banner, FormSheet, Text } from '../ui';
import { ParamField } from './fields/ParamField';

type ActionFormSheetProps = {
  action: Action;
  submitLabel: string;
  /** Receives `action` with valid params. */
  onSubmit(action: Action): void;
  onClose(): void;
};

/** The form that an action's definition declares. */
export function ActionFormSheet({ action, submitLabel, onSubmit, onClose }: ActionFormSheetProps) {
  const form = useActionForm(action, onSubmit);
  const grantedAccesses = useServiceState((state) => state.grantedAccesses);
  const requestAccess = useAccessRequest();
  const { definition, params } = form;
  const fields = getVisibleFields(definition, params);
  const missingAccesses = definition
    .getAccesses(params)
    .filter((access) => !grantedAccesses.includes(access));

  return (
    <FormSheet
      title={definition.label}
      submitLabel={submitLabel}
      errorSummary={form.wasSubmitted ? summarizeErrors(fields, form.errors, params) : undefined}
      hasUnsavedInput={form.hasChanges}
      onSubmit={form.submitForm}
      onClose={onClose}
    >
      <Text color="muted">
        {definition.description}
        {definition.isDeviceDependent && ' Some phones and apps ignore it, so test it on yours.'}
      </Text>
      {missingAccesses.map((access) => (
        <Banner
          key={access}
          tone="warning"
          message={`Needs “${ACCESS_LABELS[access]}”.`}
          action={{ label: 'Grant', onPress: () => requestAccess(access) }}
        />
      ))}
      {fields.map((field) => (
        <ParamField key={field.name} field={field} form={form} />
      ))}
    </FormSheet>
  );
}
