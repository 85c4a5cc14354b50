import { useState } from 'react';

import { useInstalledApps } from '../../hooks/useInstalledApps';
import { PickerField } from '../ui';
import { AppIcon } from './AppIcon';
import { AppPickerSheet } from './AppPickerSheet';

type AppFieldProps = {
  label: string;
  /** A package name. */
  value: string | undefined;
  /** Makes the app optional, and says what leaving it out means. */
  emptyLabel?: string;
  hint?: string;
  error?: string;
  onChange(packageName: string | undefined): void;
};

export function AppField({ value, emptyLabel, onChange, ...fieldProps }: AppFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const app = useInstalledApps()?.find(({ packageName }) => packageName === value);

  function selectApp(packageName: string | undefined) {
    setIsPickerOpen(false);
    onChange(packageName);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        value={app?.label ?? value}
        placeholder={emptyLabel ?? 'Choose an app'}
        leading={value ? <AppIcon packageName={value} size={28} /> : null}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <AppPickerSheet
          selectedPackageName={value}
          emptyOption={
            emptyLabel ? { label: emptyLabel, onSelect: () => selectApp(undefined) } : undefined
          }
          onSelect={selectApp}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
