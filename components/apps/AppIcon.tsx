import { useCallback } from 'react';
import { Image } from 'react-native';

import { useLoadedValue } from '../../hooks/useLoadedValue';
import { useServices } from '../../hooks/useServices';
import { IconTile } from '../ui';

/** Decorative. Shows a generic tile while the icon loads, and for an app that is not installed. */
export function AppIcon({ packageName, size = 36 }: { packageName: string; size?: number }) {
  const { input } = useServices();
  const { value: uri } = useLoadedValue(
    useCallback(() => input.getAppIcon(packageName), [input, packageName]),
  );
  if (!uri) return <IconTile icon="app-window" tone="neutral" size={size} />;
  return <Image aria-hidden source={{ uri }} style={{ width: size, height: size }} />;
}
