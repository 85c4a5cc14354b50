import type { z } from 'zod';

import type { ImportNote } from '../importNote';

/** `subject` names a record by its position, since a source key map has no name. */
type ParsedRecord<Value> = { record: Value; subject: string };

/** Names the first invalid field. It never quotes the value, which may be a secret. */
export function describeDamage({ issues: [issue] }: z.ZodError): string {
  const fieldPath = issue?.path.filter((key) => typeof key === 'string').join('.');
  return fieldPath ? `The field “${fieldPath}” is missing or damaged.` : 'It is damaged.';
}

/** Returns the valid records, and appends a note to `notes` for each of the others. */
export function parseRecords<Value>(
  inputs: unknown[],
  schema: z.ZodType<Value>,
  recordName: string,
  notes: ImportNote[],
): ParsedRecord<Value>[] {
  return inputs.flatMap((input, index) => {
    const subject = `${recordName} ${index + 1} in the file`;
    const result = schema.safeParse(input);
    if (result.success) return [{ record: result.data, subject }];
    notes.push({ kind: 'LEFT_OUT', subject, message: describeDamage(result.error) });
    return [];
  });
}
