import type { ImportNote } from '../../services/backup/importNote';
import { formatNumber } from '../../services/common/format';
import { Badge, Row } from '../ui';
import { NOTE_BADGES } from './restoreTexts';

/** Counts records, not notes: a key map with two changes is one changed record. */
function countRecords(notes: readonly ImportNote[], kind: string): number {
  const notesOfKind = notes.filter((note) => note.kind === kind);
  return new Set(notesOfKind.map(({ keyMapId, subject }) => keyMapId ?? subject)).size;
}

export function NoteCounts({ notes }: { notes: readonly ImportNote[] }) {
  if (notes.length === 0) return null;
  return (
    <Row $wrap $gap="small" $justify="center">
      {Object.entries(NOTE_BADGES).map(([kind, { label, tone }]) => {
        const count = countRecords(notes, kind);
        if (count === 0) return null;
        return (
          <Badge key={kind} tone={tone} label={`${formatNumber(count)} ${label.toLowerCase()}`} />
        );
      })}
    </Row>
  );
}
