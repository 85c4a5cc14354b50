import { useCallback } from 'react';

import { useLoadedValue, type LoadState } from '../../../hooks/useLoadedValue';
import { useServices } from '../../../hooks/useServices';
import { DEFAULT_SOUND_LABELS } from '../../../services/actions/params/pickerParams';
import type { LabelledId } from '../../../services/input/InputService';
import { bindField, type ParamFieldProps } from './bindField';
import { MultiOptionField, OptionField } from './OptionField';

const DEFAULT_SOUND_OPTIONS = [...DEFAULT_SOUND_LABELS].map(([value, label]) => ({
  value,
  label,
  subtitle: "The phone's default",
}));

function convertToOptions(items: readonly LabelledId[] = []) {
  return items.map(({ id, label }) => ({ value: id, label }));
}

/** Says why a list that Android supplies is empty. `noun` is plural. */
export function describeEmptyList(status: LoadState<unknown>['status'], noun: string): string {
  const messages = {
    LOADING: `Loading ${noun}…`,
    LOADED: `This phone has no ${noun}.`,
    FAILED: `Couldn't read this phone's ${noun}. Close the form and try again.`,
  };
  return messages[status];
}

export function KeyboardsField({ field, form }: ParamFieldProps<'keyboards'>) {
  const { input } = useServices();
  const keyboards = useLoadedValue(useCallback(() => input.listKeyboards(), [input]));
  return (
    <MultiOptionField
      {...bindField<string[]>(field, form)}
      options={convertToOptions(keyboards.value)}
      unknownValueLabel={keyboards.status === 'LOADED' ? 'Unavailable keyboard' : 'Keyboard'}
      noOptionsMessage={describeEmptyList(keyboards.status, 'keyboards')}
    />
  );
}

export function SoundField({ field, form }: ParamFieldProps<'sound'>) {
  const { input } = useServices();
  const sounds = useLoadedValue(useCallback(() => input.listSounds(), [input]));
  return (
    <OptionField
      {...bindField<string>(field, form)}
      hint={sounds.status === 'FAILED' ? describeEmptyList(sounds.status, 'sounds') : field.hint}
      options={[...DEFAULT_SOUND_OPTIONS, ...convertToOptions(sounds.value)]}
      unknownValueLabel="Chosen sound"
    />
  );
}
