import type { Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useContentStyle } from './Screen';

/** Skips the cells whose item is unchanged. React Native's default types omit this prop. */
const MEMOIZATION_PROPS = { strictMode: true };

export type ListProps<Item> = FlatListProps<Item> & { ref?: Ref<FlatList<Item>> };

/** The `keyExtractor` for rows that hold no state. A search then reuses their views. */
export function getIndexKey(_item: unknown, index: number): string {
  return String(index);
}

/**
 * The virtualised body of a screen or sheet. The space between rows must be part of a cell: if the
 * render window ends in a `gap`, FlatList finds no cell there and renders every row.
 */
export function List<Item>({ contentContainerStyle, ...listProps }: ListProps<Item>) {
  const contentStyle = useContentStyle();
  return (
    <FlatList
      {...MEMOIZATION_PROPS}
      contentContainerStyle={[contentStyle, { gap: 0 }, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      windowSize={3}
      {...listProps}
    />
  );
}
