import { memo } from 'react';

import { getActionDefinition } from '../../services/actions/registry';
import type { NameLookup } from '../../services/actions/types';
import type { KeyMapEntry } from '../../services/backup/backupEntries';
import { getSensitiveEffect } from '../../services/backup/sensitiveActions';
import type { Action } from '../../services/model/action';
import { getKeyMapTitle } from '../../services/model/keyMap';
import type { ButtonIndex } from '../../services/model/missingButtons';
import { KeyMapSentence } from '../home/KeyMapSentence';
import { getProblemTone } from '../home/problemTone';
import { Badge, Card, Row, Text } from '../ui';
import { Remark } from './Remark';
import { EFFECT_LABELS, NOTE_BADGES } from './restoreTexts';

type KeyMapEntryCardProps = { entry: KeyMapEntry; buttons: ButtonIndex; names: NameLookup };

function formatLabelAndSummary({ type, params }: Action, names: NameLookup): string {
  const definition = getActionDefinition(type);
  const summary = definition.summarize(params, names);
  return summary ? `${definition.label}: ${summary}` : definition.label;
}

export const KeyMapEntryCard = memo(function KeyMapEntryCard({
  entry: { keyMap, notes, sensitiveActions, problems },
  buttons,
  names,
}: KeyMapEntryCardProps) {
  const hasSwitchedOffNote = notes.some(({ kind }) => kind === 'SWITCHED_OFF');
  return (
    <Card>
      <Row $justify="space-between">
        <Text variant="label" numberOfLines={2}>
          {getKeyMapTitle(keyMap)}
        </Text>
        {!keyMap.enabled && !hasSwitchedOffNote && <Badge label="Off" />}
      </Row>
      <KeyMapSentence
        trigger={keyMap.trigger}
        actions={keyMap.actions}
        loop={keyMap.loop}
        buttons={buttons}
      />
      {problems.map((problem) => (
        <Remark
          key={problem.message}
          label={problem.label}
          tone={getProblemTone(problem)}
          messages={[problem.message]}
        />
      ))}
      {Object.entries(NOTE_BADGES).map(([kind, badge]) => (
        <Remark
          key={kind}
          {...badge}
          messages={notes.filter((note) => note.kind === kind).map((note) => note.message)}
        />
      ))}
      {Object.entries(EFFECT_LABELS).map(([effect, label]) => (
        <Remark
          key={effect}
          label={label}
          tone="warning"
          messages={sensitiveActions
            .filter((action) => getSensitiveEffect(action) === effect)
            .map((action) => formatLabelAndSummary(action, names))}
        />
      ))}
    </Card>
  );
});
