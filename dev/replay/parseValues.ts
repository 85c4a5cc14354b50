import { formatList } from '../../services/common/format';
import { ReplayError } from './ReplayError';

/** Matches `text` against `choices` in any letter case. */
export function parseChoice<Choice extends string>(
  subject: string,
  text: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate.toLowerCase() === text.toLowerCase());
  if (choice !== undefined) return choice;
  const problem = text ? `unknown ${subject} "${text}"` : `missing ${subject}`;
  throw new ReplayError(`${problem}: expected ${formatList(choices, 'or')}`);
}

export function parseBoolean(subject: string, text: string): boolean {
  return ['true', 'on'].includes(parseChoice(subject, text, ['true', 'false', 'on', 'off']));
}

export function parseInteger(subject: string, text: string, max: number): number {
  if (/^\d+$/.test(text) && Number(text) <= max) return Number(text);
  throw new ReplayError(`${subject} must be a whole number from 0 to ${max}, not "${text}"`);
}

/** Parses tokens of the form NAME=VALUE, where NAME is one of `names`. */
export function parseAssignments<Name extends string>(
  subject: string,
  tokens: string[],
  names: readonly Name[],
): Map<Name, string> {
  const values = new Map<Name, string>();
  for (const token of tokens) {
    const [, nameText, value] = /^([^=]+)=(.+)$/.exec(token) ?? [];
    if (!nameText || !value) throw new ReplayError(`expected NAME=VALUE, not "${token}"`);
    const name = parseChoice(subject, nameText, names);
    if (values.has(name)) throw new ReplayError(`${subject} "${name}" is given twice`);
    values.set(name, value);
  }
  return values;
}
