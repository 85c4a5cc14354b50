import { styled } from 'styled-components/native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMacroTest } from '../../hooks/useMacroTest';
import type { NameLookup } from '../../services/actions/types';
import type { KeyMap } from '../../services/model/keyMap';
import { ServiceOffBanner } from '../access/ServiceOffBanner';
import { RunSteps } from '../log/RunSteps';
import { Button, Column, Text } from '../ui';
import { TestScreen } from './TestScreen';

const SERVICE_OFF_MESSAGE = 'Turn on the service to test actions';

type TestPanelProps = { label: string; keyMap: KeyMap; names: NameLookup; isDisabled?: boolean };

function repeatsWhileHeld({ actions, loop }: KeyMap): boolean {
  return (
    loop?.stopOnRelease || actions.some((action) => action.repeat && action.stopRepeatOnRelease)
  );
}

/** Tests the macro of `keyMap`, and shows what ran. */
export function TestPanel({ label, keyMap, names, isDisabled }: TestPanelProps) {
  const test = useMacroTest(keyMap);
  useAnnouncement(test.needsService ? SERVICE_OFF_MESSAGE : undefined);

  return (
    <Column $gap="small">
      {test.isRunning ? (
        <Button label="Stop test" variant="danger" icon="square" onPress={test.stopTest} />
      ) : (
        <Button
          label={label}
          variant="text"
          icon="play"
          isDisabled={isDisabled}
          onPress={test.requestTest}
        />
      )}
      {test.needsService && <ServiceOffBanner title={SERVICE_OFF_MESSAGE} />}
      {test.resultCard && (
        <Result $gap="tiny" role="group" aria-label="Last test">
          <Text variant="captionStrong">Last test</Text>
          <RunSteps card={test.resultCard} names={names} />
          {repeatsWhileHeld(keyMap) && (
            <Text variant="caption" color="muted">
              A test is one short press, so what repeats while held runs once.
            </Text>
          )}
        </Result>
      )}
      {test.target && (
        <TestScreen
          target={test.target}
          isRunning={test.isRunning}
          onReady={test.runTest}
          onClose={test.closeTarget}
        />
      )}
    </Column>
  );
}

const Result = styled(Column)`
  padding: ${({ theme }) => theme.space.medium}px ${({ theme }) => theme.space.large}px;
  border: 1px solid ${({ theme }) => theme.colors.line};
  border-radius: ${({ theme }) => theme.radius.card}px;
`;
