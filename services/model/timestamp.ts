import { z } from 'zod';

export const timestampSchema = z.union(
  [z.iso.datetime({ offset: true, local: true }), z.iso.date()],
  'Use an ISO date such as 2027-01-31T09:30:00Z',
);

export function createTimestamp(): string {
  return new Date().toISOString();
}
