import type { KeyMap } from '../../services/model/keyMap';
import type { ButtonIndex } from '../../services/model/missingButtons';
import { ActionIcon } from '../actions/ActionIcon';
import { TriggerCaps } from '../keys/TriggerCaps';
import { Icon, Row, Text } from '../ui';

const MAX_ICON_COUNT = 4;

type KeyMapSentenceProps = Pick<KeyMap, 'trigger' | 'actions' | 'loop'> & {
  /** Defaults to the stored buttons. */
  buttons?: ButtonIndex;
  /** Follows the action icons. */
  detail?: string;
  isFocusable?: boolean;
};

/** Draws a key map as caps, an arrow and action icons. */
export function KeyMapSentence({
  trigger,
  actions,
  loop,
  buttons,
  detail,
  isFocusable,
}: KeyMapSentenceProps) {
  const omittedCount = actions.length - MAX_ICON_COUNT;
  return (
    <Row $wrap $gap="small">
      <TriggerCaps trigger={trigger} buttons={buttons} isFocusable={isFocusable} />
      <Row $gap="small" style={{ maxWidth: '100%' }}>
        <Icon icon="arrow-right" color="muted" size={16} />
        {actions.slice(0, MAX_ICON_COUNT).map(({ type }, index) => (
          <ActionIcon key={index} type={type} />
        ))}
        {omittedCount > 0 && (
          <Text variant="mono" color="muted">
            +{omittedCount}
          </Text>
        )}
        {detail ? (
          <Text variant="control" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
        {loop && <Icon icon="repeat" color="muted" size={16} />}
      </Row>
    </Row>
  );
}
