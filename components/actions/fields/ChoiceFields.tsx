import { toggleValue } from '../../../services/common/list';
import { Banner, Field, SegmentedControl, Text } from '../../ui';
import { bindField, type ParamFieldProps } from './bindField';
import { ChipGroup, type ChoiceValue } from './ChipGroup';
import { OptionField } from './OptionField';

const MAX_SEGMENT_COUNT = 4;
/** The total length of the labels that fits one line of segments at 320 dp. */
const MAX_SEGMENT_CHARACTERS = 28;
const MAX_CHIP_COUNT = 9;

/** Segments for a few short options, chips for more, and a sheet for a long list. */
export function ChoiceField({ field, form }: ParamFieldProps<'choice'>) {
  const { emptyLabel, heldValue } = field;
  const unholdableCause = heldValue === undefined ? undefined : form.unholdableCause;
  const options = field.options.filter(({ value }) => !unholdableCause || value !== heldValue);
  const binding = bindField<ChoiceValue>(field, form);
  if (options.length > MAX_CHIP_COUNT || emptyLabel !== undefined) {
    return <OptionField {...binding} options={options} emptyLabel={emptyLabel} />;
  }

  const { value, onChange, ...fieldProps } = binding;
  const characterCount = options.reduce((count, { label }) => count + label.length, 0);
  const fitsOneLine =
    options.length <= MAX_SEGMENT_COUNT && characterCount <= MAX_SEGMENT_CHARACTERS;
  return (
    <Field {...fieldProps}>
      {fitsOneLine ? (
        <SegmentedControl<ChoiceValue>
          label={field.label}
          options={options}
          value={value}
          onChange={onChange}
        />
      ) : (
        <ChipGroup
          label={field.label}
          options={options}
          selectedValues={[value]}
          onPress={onChange}
        />
      )}
      {unholdableCause && (
        <Banner tone="neutral" title="“Hold” isn't available" message={unholdableCause} />
      )}
    </Field>
  );
}

/** Keeps the order of choosing, which is the order of a cycle. */
export function MultiChoiceField({ field, form }: ParamFieldProps<'multiChoice'>) {
  const { value: values = [], onChange, ...fieldProps } = bindField<ChoiceValue[]>(field, form);
  const labels = values.map(
    (value) => field.options.find((option) => option.value === value)?.label,
  );
  return (
    <Field {...fieldProps}>
      <ChipGroup
        label={field.label}
        allowsMultiple
        options={field.options}
        selectedValues={values}
        onPress={(value) => onChange(toggleValue(values, value))}
      />
      {labels.length > 1 && <Text variant="caption">Chosen: {labels.join(', ')}</Text>}
    </Field>
  );
}
