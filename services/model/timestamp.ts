import { z } from 'zod';

/** Also accepts a space in place of the "T", and an offset such as +0530, and yields the ISO form. */
export const timestampSchema = z
  .string()
  .overwrite((text) =>
    text
      .trim()
      .replace(' ', 'T')
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(
    z.union(
      [z.iso.datetime({ offset: true, local: true }), z.iso.date()],
      'Use an ISO date such as 2027-01-31T09:30:00Z',
    ),
  );

export function createTimestamp(): string {
  return new Date().toISOString();
}
