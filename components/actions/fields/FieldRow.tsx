import type { PropsWithChildren } from 'react';
import { styled } from 'styled-components/native';

import { Column, IconButton, Row, Text } from '../../ui';

type FieldRowProps = PropsWithChildren<{ removeLabel: string; onRemove?(): void }>;

/** Labelled fields side by side, and the button that removes them from their list. */
export function FieldRow({ removeLabel, onRemove, children }: FieldRowProps) {
  return (
    <TopAlignedRow $gap="small">
      {children}
      {onRemove && (
        <Column $gap="tiny">
          {/* A blank label keeps the button level with the inputs at any text size. */}
          <Text aria-hidden variant="captionStrong">
            {'\u00A0'}
          </Text>
          <IconButton icon="x" label={removeLabel} color="muted" onPress={onRemove} />
        </Column>
      )}
    </TopAlignedRow>
  );
}

const TopAlignedRow = styled(Row)`
  align-items: flex-start;
`;
