import { capitalizeFirstLetter, formatNumber } from '../../common/format';
import { clampToRange, type Range } from '../../common/schema';
import type { ImportNote } from '../importNote';

/** Collects the distinct notes about one key map or layout. */
export class Findings {
  private readonly differences = new Set<string>();
  private readonly changes = new Set<string>();

  get hasDifferences(): boolean {
    return this.differences.size > 0;
  }

  /** Records a difference in behaviour, which disables the key map. */
  addDifference(message: string): void {
    this.differences.add(message);
  }

  /** Records a change of timing or appearance, which leaves the key map enabled. */
  addChange(message: string): void {
    this.changes.add(message);
  }

  /** Clamps `value` to `range` and records a change if that alters it. */
  clampValue(name: string, value: number, range: Range, unitSuffix = ''): number {
    const clampedValue = clampToRange(value, range);
    if (clampedValue !== value) {
      const [before, after] = [value, clampedValue].map((each) => formatNumber(each) + unitSuffix);
      this.addChange(
        `${capitalizeFirstLetter(name)} was ${before} and is now ${after}, the nearest that Knurl allows.`,
      );
    }
    return clampedValue;
  }

  createNotes(target: Pick<ImportNote, 'subject' | 'keyMapId'>): ImportNote[] {
    const createNote = (kind: ImportNote['kind'], message: string) => ({
      kind,
      ...target,
      message,
    });
    return [
      ...Array.from(this.differences, (message) => createNote('SWITCHED_OFF', message)),
      ...Array.from(this.changes, (message) => createNote('CHANGED', message)),
    ];
  }
}
