import { useState } from 'react';

import type { RestoreFlow } from '../../hooks/useRestoreFlow';
import { useRestorePoints } from '../../hooks/useRestorePoints';
import type { RestorePoint } from '../../services/storage/restorePoints';
import { Dialog, ListCard, ListRow, SectionTitle } from '../ui';
import { describeCounts, formatTimestamp } from './restoreTexts';

function describePoint({ keyMapCount, layoutCount, createdAt }: RestorePoint): string {
  return `${describeCounts(keyMapCount, layoutCount)} from ${formatTimestamp(createdAt)}`;
}

export function RestorePointList({ flow }: { flow: RestoreFlow }) {
  const points = useRestorePoints(flow.isBusy);
  const [selectedPoint, setSelectedPoint] = useState<RestorePoint>();
  if (points.length === 0) return null;

  function revertToPoint(point: RestorePoint) {
    setSelectedPoint(undefined);
    flow.revertData(point);
  }

  return (
    <>
      <SectionTitle>Undo a restore</SectionTitle>
      <ListCard>
        {points.map((point) => (
          <ListRow
            key={point.id}
            icon="undo-2"
            title={`Before ${point.backupFileName ?? 'an undo'}`}
            subtitle={describePoint(point)}
            isDisabled={flow.isBusy}
            onPress={() => setSelectedPoint(point)}
          />
        ))}
      </ListCard>
      {selectedPoint && (
        <Dialog
          title="Go back to this data?"
          message={`Knurl brings back your settings and ${describePoint(selectedPoint)}. What you have now is kept in this list.`}
          actions={[{ label: 'Undo', onPress: () => revertToPoint(selectedPoint) }]}
          onClose={() => setSelectedPoint(undefined)}
        />
      )}
    </>
  );
}
