import { useCallback, useState } from 'react';
import type { ViewToken } from 'react-native';

import type { Range } from '../services/common/schema';

/** Returns the indexes of a list's rows that are on screen, and its `onViewableItemsChanged`. */
export function useViewableRange() {
  const [range, setRange] = useState<Range>({ min: 0, max: Infinity });
  const handleChange = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setRange({ min: viewableItems[0]?.index ?? 0, max: viewableItems.at(-1)?.index ?? Infinity });
  }, []);
  return [range, handleChange] as const;
}
