import { useCallback, useState } from 'react';

import { useLoadedValue } from '../../../hooks/useLoadedValue';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { getErrorMessage } from '../../../services/common/errorMessage';
import type { AppShortcut } from '../../../services/input/InputService';
import { AppIcon } from '../../apps/AppIcon';
import { OptionSheet, PickerField } from '../../ui';
import { bindField, type ParamFieldProps } from './bindField';
import { describeEmptyList } from './PhoneListFields';

export function AppShortcutField({ field, form }: ParamFieldProps<'appShortcut'>) {
  const { value: shortcut, onChange, ...fieldProps } = bindField<AppShortcut>(field, form);
  const { input } = useServices();
  const showToast = useToast();
  const providers = useLoadedValue(useCallback(() => input.listShortcutProviders(), [input]));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function createShortcut(providerId: string) {
    setIsPickerOpen(false);
    try {
      const newShortcut = await input.createAppShortcut(providerId);
      if (newShortcut) onChange(newShortcut);
    } catch (error) {
      showToast({ title: "Couldn't create that shortcut", message: getErrorMessage(error) });
    }
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        value={shortcut && (shortcut.label || 'Unnamed shortcut')}
        placeholder="Choose a shortcut"
        leading={
          shortcut?.packageName ? <AppIcon packageName={shortcut.packageName} size={28} /> : null
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionSheet
          title="Choose a shortcut"
          options={(providers.value ?? []).map(({ id, label, packageName }) => ({
            value: id,
            label,
            leading: <AppIcon packageName={packageName} />,
          }))}
          selectedValues={[]}
          noOptionsMessage={describeEmptyList(providers.status, 'app shortcuts')}
          onSelect={createShortcut}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
