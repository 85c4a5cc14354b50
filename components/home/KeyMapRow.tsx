import { styled } from 'styled-components/native';

import type { KeyMapCommands } from '../../hooks/useKeyMapCommands';
import type { NameLookup } from '../../services/actions/types';
import { summarizeConstraints } from '../../services/constraints/describeConstraint';
import { describeActions, getTitleDetail } from '../../services/keyMaps/describeKeyMaps';
import { getKeyMapTitle, type KeyMap } from '../../services/model/keyMap';
import { findKeyMapProblems } from '../../services/problems/keyMapProblems';
import type { ProblemContext } from '../../services/problems/problem';
import { describeTrigger } from '../../services/triggers/describeTrigger';
import { Card, ChoiceMark, getCustomActionProps, Switch, Text, Touchable } from '../ui';
import { KeyMapProblemRow } from './KeyMapProblemRow';
import { KeyMapSentence } from './KeyMapSentence';

export type KeyMapRowProps = {
  keyMap: KeyMap;
  /** Undefined outside multi-select mode. */
  isSelected: boolean | undefined;
  problemContext: ProblemContext;
  commands: KeyMapCommands;
  names: NameLookup;
  onToggleSelected(id: string): void;
};

export function KeyMapRow({
  keyMap,
  isSelected,
  problemContext,
  commands,
  names,
  onToggleSelected,
}: KeyMapRowProps) {
  const { id, trigger, actions, loop } = keyMap;
  const isSelecting = isSelected !== undefined;
  const title = getKeyMapTitle(keyMap);
  const constraintSummary = summarizeConstraints(
    keyMap.constraints,
    keyMap.constraintMode,
    names.getAppName,
  );
  const titleDetail = getTitleDetail(keyMap, names);
  const actionSummary = describeActions(keyMap);
  const spokenParts = [
    title,
    titleDetail,
    describeTrigger(trigger, problemContext.buttons),
    actionSummary !== title && actionSummary,
    constraintSummary,
  ].filter(Boolean);
  const ids = new Set([id]);

  return (
    <Container $gap="none">
      <Summary
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={spokenParts.join('. ')}
        aria-checked={isSelected}
        onPress={() => (isSelecting ? onToggleSelected(id) : commands.openKeyMapEditor({ id }))}
        onLongPress={() => onToggleSelected(id)}
        {...getCustomActionProps([
          { label: 'Duplicate', onPress: () => commands.duplicateKeyMaps(ids) },
          { label: 'Delete', onPress: () => commands.deleteKeyMaps(ids) },
        ])}
      >
        <Title variant="label" color={keyMap.enabled ? 'ink' : 'muted'} numberOfLines={2}>
          {title}
        </Title>
        {isSelecting && <CornerMark role="checkbox" isChecked={isSelected} />}
        <KeyMapSentence
          trigger={trigger}
          actions={actions}
          loop={loop}
          detail={titleDetail}
          isFocusable={false}
        />
        <Text variant="caption" color="muted" numberOfLines={3}>
          {constraintSummary}
        </Text>
      </Summary>
      {!isSelecting && (
        <CornerSwitch
          label={title}
          value={keyMap.enabled}
          onChange={(isOn) => (isOn ? commands.enableKeyMaps(ids) : commands.disableKeyMaps(ids))}
        />
      )}
      <KeyMapProblemRow
        problems={findKeyMapProblems(keyMap, problemContext)}
        keyMapTitle={title}
        isDisabled={isSelecting}
        onFix={(fix) => commands.openFix(id, fix)}
      />
    </Container>
  );
}

const Container = styled(Card)`
  padding: 0px;
`;

const Summary = styled(Touchable)`
  gap: 10px;
  margin-right: 1px;
  padding: 14px ${({ theme }) => theme.space.large}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;

const Title = styled(Text)`
  margin: 1px ${({ theme }) => theme.size.touchTarget + theme.space.medium}px 2px 0px;
`;

const CornerMark = styled(ChoiceMark)`
  position: absolute;
  top: 14px;
  right: ${({ theme }) => theme.space.large}px;
`;

// A sibling of the summary, because a screen reader can't reach a control inside another.
// It ends beyond the summary's right margin: a D-pad skips a view within the focused one's bounds.
const CornerSwitch = styled(Switch)`
  position: absolute;
  top: ${({ theme }) => theme.space.tiny}px;
  right: 0px;
  padding-right: ${({ theme }) => theme.space.large}px;
`;
