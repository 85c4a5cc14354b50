import { useMemo } from 'react';

import { useInstalledApps } from '../../hooks/useInstalledApps';
import { IconTile, OptionSheet } from '../ui';
import { AppIcon } from './AppIcon';

type AppPickerSheetProps = {
  selectedPackageName?: string;
  /** A first row that stands for no particular app. */
  emptyOption?: { label: string; onSelect(): void };
  onSelect(packageName: string): void;
  onClose(): void;
};

export function AppPickerSheet({
  selectedPackageName,
  emptyOption,
  onSelect,
  onClose,
}: AppPickerSheetProps) {
  const apps = useInstalledApps();
  const options = useMemo(() => {
    const { compare } = new Intl.Collator();
    return (apps ?? [])
      .map(({ packageName, label }) => ({
        value: packageName,
        label,
        leading: <AppIcon packageName={packageName} />,
      }))
      .sort((first, second) => compare(first.label, second.label));
  }, [apps]);

  return (
    <OptionSheet
      title="Choose an app"
      searchLabel="Search apps"
      options={options}
      selectedValues={selectedPackageName === undefined ? [] : [selectedPackageName]}
      emptyOption={emptyOption && { ...emptyOption, leading: <IconTile icon="layout-grid" /> }}
      noOptionsMessage={apps ? 'Android lists no apps on this phone.' : 'Loading your apps…'}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
