import { type PropsWithChildren, useState } from 'react';

import { useServiceState } from '../../hooks/useServiceState';
import { CONSTRAINT_GROUPS } from '../../services/constraints/defineFact';
import type { ConstraintType } from '../../services/constraints/registry';
import { getConstraintFieldNames, searchConstraints } from '../../services/editor/constraintForm';
import { Badge, Column, EmptyState, ListRow, ListSheet, SearchField, SectionTitle } from '../ui';
import { CONSTRAINT_ICONS } from './constraintIcons';

type ConstraintPickerSheetProps = PropsWithChildren<{
  title: string;
  onSelect(type: ConstraintType): void;
  onClose(): void;
}>;

/** `children` is for a sheet stacked on the picker. */
export function ConstraintPickerSheet({
  title,
  onSelect,
  onClose,
  children,
}: ConstraintPickerSheetProps) {
  const grantedAccesses = useServiceState((state) => state.grantedAccesses);
  const [query, setQuery] = useState('');
  const matches = searchConstraints(query);
  const sections = CONSTRAINT_GROUPS.map((group) => ({
    group,
    definitions: matches.filter((definition) => definition.group === group),
  })).filter(({ definitions }) => definitions.length > 0);

  return (
    <ListSheet
      title={title}
      onClose={onClose}
      header={<SearchField label="Search constraints" value={query} onChangeText={setQuery} />}
      list={{
        data: sections,
        initialNumToRender: 2,
        keyExtractor: ({ group }) => group,
        renderItem: ({ item: section }) => (
          <Column $gap="none">
            <SectionTitle>{section.group}</SectionTitle>
            {section.definitions.map(({ type, label, fact, access }) => (
              <ListRow
                key={type}
                title={label}
                icon={CONSTRAINT_ICONS[fact]}
                trailing={
                  access &&
                  !grantedAccesses.includes(access) && (
                    <Badge label="Needs access" tone="warning" icon="triangle-alert" />
                  )
                }
                hasChevron={getConstraintFieldNames(type).length > 0}
                onPress={() => onSelect(type)}
              />
            ))}
          </Column>
        ),
        ListEmptyComponent: (
          <EmptyState icon="search-x" title="No constraints found" message="Try another word." />
        ),
      }}
    >
      {children}
    </ListSheet>
  );
}
