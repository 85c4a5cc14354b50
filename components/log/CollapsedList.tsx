import { useState, type ReactElement } from 'react';

import { Button } from '../ui';

type CollapsedListProps<Item> = {
  items: readonly Item[];
  collapsedCount: number;
  renderItem(item: Item, index: number): ReactElement;
};

/** Shows the first `collapsedCount` items, and a button for the rest. */
export function CollapsedList<Item>({
  items,
  collapsedCount,
  renderItem,
}: CollapsedListProps<Item>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = items.length - collapsedCount;
  return (
    <>
      {(isExpanded ? items : items.slice(0, collapsedCount)).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show ${hiddenCount} more`}
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
