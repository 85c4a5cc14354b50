import { Fragment } from 'react';
import { styled } from 'styled-components/native';

import { useDraft } from '../../hooks/useDraft';
import { useProblemContext } from '../../hooks/useProblemContext';
import { useScopedToast } from '../../hooks/useScopedToast';
import { useUpdateTrigger } from '../../hooks/useUpdateTrigger';
import { getKeyIdentity, type Trigger, type TriggerKey } from '../../services/model/trigger';
import { getTriggerKeyName } from '../../services/triggers/describeTrigger';
import {
  canUseParallelMode,
  moveKey,
  removeKey,
  restoreKeys,
  setMode,
} from '../../services/triggers/editTrigger';
import type { RecordedPress } from '../../services/triggers/recording';
import { Field, IconButton, Row, SegmentedControl, Text } from '../ui';
import { EmptyTrigger } from './EmptyTrigger';
import { TriggerKeyCard } from './TriggerKeyCard';

function getModeHint(trigger: Trigger): string {
  if (trigger.mode === 'PARALLEL') return 'Hold the keys together. They share one click type.';
  if (canUseParallelMode(trigger)) return 'Press the keys one after another.';
  return "Press the keys one after another. These can't be held together.";
}

export function TriggerKeyList({ pressHistory }: { pressHistory: readonly RecordedPress[] }) {
  const trigger = useDraft((draft) => draft.trigger);
  const problemContext = useProblemContext();
  const updateTrigger = useUpdateTrigger();
  const showToast = useScopedToast();

  function getRecordedDevices(key: TriggerKey) {
    return pressHistory
      .filter((press) => getKeyIdentity(press.key) === getKeyIdentity(key))
      .map((press) => press.device);
  }

  function handleRemove(key: TriggerKey) {
    const undoRemoval = () => updateTrigger((current) => restoreKeys(current, trigger), trigger);
    updateTrigger((current) => removeKey(current, key.id));
    showToast({
      title: `Removed “${getTriggerKeyName(key, problemContext.buttons)}”`,
      action: { label: 'Undo', onPress: undoRemoval },
    });
  }

  if (trigger.keys.length === 0) return <EmptyTrigger />;
  return (
    <>
      {trigger.keys.length > 1 && (
        <Field label="Trigger mode" hint={getModeHint(trigger)}>
          <SegmentedControl
            label="Trigger mode"
            options={[
              { value: 'PARALLEL', label: 'Parallel', isDisabled: !canUseParallelMode(trigger) },
              { value: 'SEQUENCE', label: 'Sequence' },
            ]}
            value={trigger.mode}
            onChange={(mode) => updateTrigger((current) => setMode(current, mode))}
          />
        </Field>
      )}
      {trigger.keys.map((key, index) => (
        <Fragment key={key.id}>
          {index > 0 && (
            <Connector $justify="space-between">
              <Text variant="captionStrong" color="muted">
                {trigger.mode === 'PARALLEL' ? 'together with' : 'then'}
              </Text>
              <IconButton
                icon="arrow-up-down"
                iconSize={18}
                color="muted"
                label={`Swap keys ${index} and ${index + 1}`}
                onPress={() => updateTrigger((current) => moveKey(current, key.id, -1))}
              />
            </Connector>
          )}
          <TriggerKeyCard
            trigger={trigger}
            triggerKey={key}
            recordedDevices={getRecordedDevices(key)}
            problemContext={problemContext}
            onRemove={() => handleRemove(key)}
          />
        </Fragment>
      ))}
    </>
  );
}

// The negative margins let the 48 dp swap button fill the gap between two cards.
const Connector = styled(Row)`
  margin: -12px 4px -12px 16px;
`;
