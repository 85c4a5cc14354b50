import { useMemo, type ReactElement } from 'react';

import { useNameLookup } from '../../hooks/useNameLookup';
import type { BackupEntries, KeyMapEntry } from '../../services/backup/backupEntries';
import type { ImportNote } from '../../services/backup/importNote';
import { formatCount, formatNumber } from '../../services/common/format';
import type { FloatingLayout } from '../../services/model/layout';
import { indexButtons } from '../../services/model/missingButtons';
import { Card, CardList, getIndexKey, ListCard, ListRow, SectionTitle, Text } from '../ui';
import { KeyMapEntryCard } from './KeyMapEntryCard';
import { Remark } from './Remark';
import { NOTE_BADGES } from './restoreTexts';

/** A string is a section's title. */
type ListItem = string | KeyMapEntry | ImportNote | FloatingLayout;

type BackupContentsListProps = {
  header: ReactElement;
  entries: BackupEntries;
  layouts: FloatingLayout[];
};

function createSection(title: string, items: readonly ListItem[]): ListItem[] {
  return items.length > 0 ? [`${title} · ${formatNumber(items.length)}`, ...items] : [];
}

export function BackupContentsList({ header, entries, layouts }: BackupContentsListProps) {
  const names = useNameLookup();
  const buttons = useMemo(() => indexButtons(layouts), [layouts]);
  const { flaggedEntries, unflaggedEntries, generalNotes } = entries;
  const items = [
    ...createSection('Key maps to check', flaggedEntries),
    ...createSection('Changed or left out', generalNotes),
    ...createSection(flaggedEntries.length > 0 ? 'Other key maps' : 'Key maps', unflaggedEntries),
    ...createSection('Floating layouts', layouts),
  ];

  function renderItem({ item }: { item: ListItem }) {
    if (typeof item === 'string') return <SectionTitle>{item}</SectionTitle>;
    if ('keyMap' in item) return <KeyMapEntryCard entry={item} buttons={buttons} names={names} />;
    if ('subject' in item) {
      return (
        <Card $gap="small">
          <Text variant="label">{item.subject}</Text>
          <Remark {...NOTE_BADGES[item.kind]} messages={[item.message]} />
        </Card>
      );
    }
    return (
      <ListCard>
        <ListRow
          icon="circle-dot"
          title={item.name}
          subtitle={formatCount(item.buttons.length, 'button')}
        />
      </ListCard>
    );
  }

  return (
    <CardList
      data={items}
      keyExtractor={getIndexKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      initialNumToRender={5}
      windowSize={7}
      tabIndex={0}
    />
  );
}
