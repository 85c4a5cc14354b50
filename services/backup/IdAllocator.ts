import { createId } from '../common/createId';

export type IdentifiedRecord = { id: string };

/** Keeps the ids of one kind of record unique. */
export class IdAllocator {
  /** Old id to new id, for each record that clashed. */
  readonly replacements = new Map<string, string>();
  private readonly usedIds: Set<string>;

  constructor(existingRecords: readonly IdentifiedRecord[] = []) {
    this.usedIds = new Set(existingRecords.map(({ id }) => id));
  }

  /** Gives a new id to each record whose id is in use. Returns `records` itself if none is. */
  assignUniqueIds<Item extends IdentifiedRecord>(records: Item[]): Item[] {
    const uniqueRecords = records.map((record) => {
      if (!this.usedIds.has(record.id)) {
        this.usedIds.add(record.id);
        return record;
      }
      const id = createId();
      this.replacements.set(record.id, id);
      return { ...record, id };
    });
    const isUnchanged = uniqueRecords.every((record, index) => record === records[index]);
    return isUnchanged ? records : uniqueRecords;
  }
}
