import { useIsFocused } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';

import { useClearLog, useLog } from '../../hooks/useLog';
import { useNameLookup } from '../../hooks/useNameLookup';
import { useIsServiceRunning } from '../../hooks/useServiceState';
import { buildLogRows } from '../../services/log/logRows';
import { ServiceOffBanner } from '../access/ServiceOffBanner';
import { CardList, Column, EmptyState, IconButton, ListCard, ListRow, Screen } from '../ui';
import { KeyTesterSheet } from './KeyTesterSheet';
import { PressCardView } from './PressCardView';
import { RunCardView } from './RunCardView';

function LogHeader({ onOpenKeyTester }: { onOpenKeyTester(): void }) {
  const isServiceRunning = useIsServiceRunning();
  return (
    <Column>
      {!isServiceRunning && <ServiceOffBanner message="The service is off, so nothing fires." />}
      <ListCard>
        <ListRow
          icon="keyboard"
          title="Key tester"
          subtitle="See what a button reports"
          hasChevron
          onPress={onOpenKeyTester}
        />
      </ListCard>
    </Column>
  );
}

function LogList({ onOpenKeyTester }: { onOpenKeyTester(): void }) {
  // Fast repeats update the cards many times a second, and touches take priority over that.
  const cards = useDeferredValue(useLog((state) => state.cards));
  const rows = useMemo(() => buildLogRows(cards), [cards]);
  const names = useNameLookup();
  return (
    <CardList
      data={rows}
      keyExtractor={({ card }) => card.id}
      renderItem={({ item: { card, occurrenceCount } }) =>
        card.kind === 'run' ? (
          <RunCardView card={card} names={names} />
        ) : (
          <PressCardView card={card} occurrenceCount={occurrenceCount} names={names} />
        )
      }
      initialNumToRender={6}
      windowSize={5}
      ListHeaderComponent={<LogHeader onOpenKeyTester={onOpenKeyTester} />}
      ListEmptyComponent={
        <EmptyState
          icon="activity"
          title="Nothing logged yet"
          message="Press a trigger to see what it ran, or why it didn't fire. The log is never saved."
        />
      }
    />
  );
}

export function LogScreen() {
  const isFocused = useIsFocused();
  const hasCards = useLog((state) => state.cards.length > 0);
  const clearLog = useClearLog();
  const [isKeyTesterOpen, setIsKeyTesterOpen] = useState(false);
  return (
    <Screen
      title="Test log"
      isTab
      isScrollable={false}
      actions={
        <IconButton icon="eraser" label="Clear log" isDisabled={!hasCards} onPress={clearLog} />
      }
    >
      {/* A hidden tab stays mounted, and would render every batch of entries. */}
      {isFocused && <LogList onOpenKeyTester={() => setIsKeyTesterOpen(true)} />}
      {isKeyTesterOpen && <KeyTesterSheet onClose={() => setIsKeyTesterOpen(false)} />}
    </Screen>
  );
}
