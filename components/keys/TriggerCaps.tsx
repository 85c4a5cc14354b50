import { type ComponentType, Fragment, type PropsWithChildren } from 'react';
import { styled } from 'styled-components/native';

import { useButtonIndex } from '../../hooks/useButtonIndex';
import type { ButtonIndex } from '../../services/model/missingButtons';
import type { Trigger, TriggerKey } from '../../services/model/trigger';
import { describeTrigger } from '../../services/triggers/describeTrigger';
import { Row, Text } from '../ui';
import { TriggerKeyCap } from './TriggerKeyCap';

type TriggerCapsProps = {
  trigger: Trigger;
  /** Replaces the stored floating buttons, for a key map that is not stored yet. */
  buttons?: ButtonIndex;
  /** Replaces the click type on the last cap, as in "held 320 ms". */
  note?: string;
  /** Pass false inside a control whose label describes the trigger. */
  isFocusable?: boolean;
  /** Wraps each cap, for example to animate its arrival. */
  CapWrapper?: ComponentType<PropsWithChildren>;
};

function getClickDetail({ clickType }: TriggerKey, pressCount: number): string | undefined {
  if (clickType === 'LONG') return 'hold';
  if (clickType === 'DOUBLE') return '×2';
  return pressCount > 1 ? `×${pressCount}` : undefined;
}

export function TriggerCaps(props: TriggerCapsProps) {
  const storedButtons = useButtonIndex();
  const {
    trigger,
    buttons = storedButtons,
    note,
    isFocusable = true,
    CapWrapper = Fragment,
  } = props;
  const { keys, mode, pressCount } = trigger;
  return (
    <Caps
      $wrap
      $gap="small"
      accessible={isFocusable}
      role="img"
      aria-label={describeTrigger(trigger, buttons)}
    >
      {keys.map((key, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="captionStrong" color="muted">
              {mode === 'PARALLEL' ? '+' : 'then'}
            </Text>
          )}
          <CapWrapper>
            <TriggerKeyCap
              identity={key}
              button={buttons.get(key.floatingButtonId ?? '')}
              detail={note && index === keys.length - 1 ? note : getClickDetail(key, pressCount)}
            />
          </CapWrapper>
        </Fragment>
      ))}
    </Caps>
  );
}

const Caps = styled(Row)`
  flex-shrink: 1;
  max-width: 100%;
`;
