import { styled } from 'styled-components/native';

import { removeAtIndex } from '../../../services/common/list';
import { getExtraLabel } from '../../../services/macros/fieldLabels';
import { findErrorAt } from '../../../services/macros/paramPaths';
import { Button, Column, Field, SegmentedControl, TextField } from '../../ui';
import { bindField, type ParamFieldProps } from './bindField';
import { FieldRow } from './FieldRow';
import { OptionField } from './OptionField';

type Extra = { key: string; type: string; value: string };

const NEW_EXTRA: Extra = { key: '', type: 'STRING', value: '' };
const NUMERIC_TYPES = new Set(['INT', 'LONG', 'FLOAT', 'DOUBLE', 'SHORT', 'BYTE']);
const BOOLEAN_OPTIONS = [
  { value: 'true', label: 'True' },
  { value: 'false', label: 'False' },
];

type ExtraValueFieldProps = {
  type: string;
  label: string;
  value: string;
  error?: string;
  onChange(value: string): void;
};

function ExtraValueField({ type, label, value, error, onChange }: ExtraValueFieldProps) {
  if (type === 'BOOLEAN') {
    return (
      <Field label={label} error={error}>
        <SegmentedControl
          label={label}
          options={BOOLEAN_OPTIONS}
          value={value.trim().toLowerCase()}
          onChange={onChange}
        />
      </Field>
    );
  }
  return (
    <TextField
      label={label}
      isCode
      value={value}
      hint={type.endsWith('_ARRAY') ? 'Put commas between the items.' : undefined}
      error={error}
      keyboardType={NUMERIC_TYPES.has(type) ? 'numeric' : 'default'}
      onChangeText={onChange}
    />
  );
}

type ExtraEditorProps = ParamFieldProps<'intentExtras'> & {
  extra: Extra;
  index: number;
  onRemove(): void;
};

function ExtraEditor({ field, form, extra, index, onRemove }: ExtraEditorProps) {
  function bindPart(part: keyof Extra) {
    const path = [field.name, index, part];
    return {
      label: getExtraLabel(index, part),
      value: extra[part],
      error: findErrorAt(form.errors, path),
      onChange: (value: unknown) => form.setValue(path, value),
    };
  }
  const { onChange: setKey, ...keyProps } = bindPart('key');

  return (
    <Group $gap="small">
      <FieldRow removeLabel={`Remove extra ${index + 1}`} onRemove={onRemove}>
        <Column $fill>
          <TextField {...keyProps} isCode onChangeText={setKey} />
        </Column>
      </FieldRow>
      <OptionField {...bindPart('type')} options={field.typeOptions} />
      <ExtraValueField {...bindPart('value')} type={extra.type} />
    </Group>
  );
}

export function IntentExtrasField({ field, form }: ParamFieldProps<'intentExtras'>) {
  const { label, hint, value: extras = [], onChange } = bindField<Extra[]>(field, form);
  return (
    <Field label={label} hint={hint} error={findErrorAt(form.errors, [field.name])}>
      <Column $gap="small">
        {extras.map((extra, index) => (
          <ExtraEditor
            key={index}
            field={field}
            form={form}
            extra={extra}
            index={index}
            onRemove={() => onChange(removeAtIndex(extras, index))}
          />
        ))}
        <Button
          label="Add extra"
          variant="soft"
          icon="plus"
          onPress={() => onChange([...extras, NEW_EXTRA])}
        />
      </Column>
    </Field>
  );
}

const Group = styled(Column)`
  padding: ${({ theme }) => theme.space.medium}px;
  border: 1px solid ${({ theme }) => theme.colors.line};
  border-radius: ${({ theme }) => theme.radius.card}px;
`;
