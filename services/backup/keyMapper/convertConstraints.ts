import { constraintSchema, type Constraint } from '../../constraints/schema';
import type { KeyMap } from '../../model/keyMap';
import { describeValue } from '../describeIssue';
import { CONSTRAINT_CONVERTERS } from './constraintTable';
import type { KeyMapScope } from './conversion';
import type { Findings } from './Findings';
import type { SourceConstraint, SourceGroup, SourceKeyMap } from './sourceFormat';
import { findEntry } from './sourceValues';

// Every key map copies its groups' constraints. These bounds keep the work linear in the file size.
const MAX_GROUP_DEPTH = 100;
const MAX_CONSTRAINT_COUNT = 100;

type ConstraintSet = Pick<SourceGroup, 'constraints' | 'constraint_mode'>;

function listAncestorGroups(
  keyMap: SourceKeyMap,
  { groups, findings }: KeyMapScope,
): SourceGroup[] {
  const ancestors = new Set<SourceGroup>();
  let groupUid = keyMap.group_uid;
  while (groupUid) {
    const group = groups.get(groupUid);
    if (!group) {
      findings.addDifference(
        'It was in a group that is missing from the file, so it lacks any constraints of that group.',
      );
      break;
    }
    if (ancestors.has(group) || ancestors.size === MAX_GROUP_DEPTH) {
      findings.addDifference(
        'Its groups contain each other or are nested too deeply. Check its constraints.',
      );
      break;
    }
    ancestors.add(group);
    groupUid = group.parent_uid;
  }
  return [...ancestors];
}

/** Every set must pass, each under its own mode. A set of one constraint fits either mode. */
function getFlattenedMode(sets: ConstraintSet[], findings: Findings): KeyMap['constraintMode'] {
  const [firstSet, ...otherSets] = sets;
  if (firstSet && otherSets.length === 0) return firstSet.constraint_mode;
  if (sets.some((set) => set.constraint_mode === 'OR' && set.constraints.length > 1)) {
    findings.addDifference(
      "It and its groups mix “any” and “all” constraints, which one list can't hold. Now all must hold.",
    );
  }
  return 'AND';
}

function mergeSets(sets: ConstraintSet[], findings: Findings): SourceConstraint[] {
  const merged: SourceConstraint[] = [];
  for (const { constraints } of sets) {
    const remainingCount = MAX_CONSTRAINT_COUNT - merged.length;
    if (constraints.length > remainingCount) {
      findings.addDifference(`Only its first ${MAX_CONSTRAINT_COUNT} constraints came over.`);
    }
    merged.push(...constraints.slice(0, remainingCount));
  }
  return merged;
}

function convertConstraint(
  { uid, type, extras }: SourceConstraint,
  findings: Findings,
): Constraint | undefined {
  const conversion = findEntry(CONSTRAINT_CONVERTERS, type)?.(extras) ?? {
    missingFeature: describeValue(type),
  };
  if ('missingFeature' in conversion) {
    findings.addDifference(
      `Knurl can't check ${conversion.missingFeature}, so that constraint was left out.`,
    );
    return undefined;
  }
  const result = constraintSchema.safeParse({ id: uid, ...conversion.rule });
  if (!result.success) {
    findings.addDifference(
      `The constraint ${describeValue(type)} couldn't be read and was left out.`,
    );
  } else if (conversion.difference) {
    findings.addDifference(conversion.difference);
  }
  return result.data;
}

/** Flattens a key map's own constraints and those of all its ancestor groups into one list. */
export function convertConstraints(
  keyMap: SourceKeyMap,
  scope: KeyMapScope,
): Pick<KeyMap, 'constraints' | 'constraintMode'> {
  const { findings } = scope;
  const ownSet = { constraints: keyMap.constraintList, constraint_mode: keyMap.constraintMode };
  const sets = [ownSet, ...listAncestorGroups(keyMap, scope)].filter(
    ({ constraints }) => constraints.length > 0,
  );
  return {
    constraintMode: getFlattenedMode(sets, findings),
    constraints: mergeSets(sets, findings).flatMap(
      (source) => convertConstraint(source, findings) ?? [],
    ),
  };
}
