import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppData } from '../../hooks/useAppData';
import { useUpdateTrigger } from '../../hooks/useUpdateTrigger';
import { getDeviceLabel, type NamedDevice } from '../../services/editor/deviceChoices';
import { isMissingButton } from '../../services/model/missingButtons';
import type { KeyIdentity, Trigger, TriggerKey } from '../../services/model/trigger';
import type { ProblemContext } from '../../services/problems/problem';
import { findKeyProblems } from '../../services/problems/triggerProblems';
import { getTriggerKeyName } from '../../services/triggers/describeTrigger';
import { moveKey, replaceKey, updateKey } from '../../services/triggers/editTrigger';
import { ProblemBanners } from '../editor/ProblemBanners';
import { RemovableItemHeader } from '../editor/RemovableItemHeader';
import { TriggerKeyCap } from '../keys/TriggerKeyCap';
import { Banner, Card } from '../ui';
import { DevicePickerSheet } from './DevicePickerSheet';
import { FixKeySheet } from './FixKeySheet';
import { KeyBehavior } from './KeyBehavior';
import { TriggerKeyPicker } from './TriggerKeyPicker';

const MOVES = [
  { label: 'Move up', offset: -1 },
  { label: 'Move down', offset: 1 },
] as const;

type TriggerKeyCardProps = {
  trigger: Trigger;
  triggerKey: TriggerKey;
  recordedDevices: readonly NamedDevice[];
  problemContext: ProblemContext;
  onRemove(): void;
};

export function TriggerKeyCard(props: TriggerKeyCardProps) {
  const { trigger, triggerKey: key, recordedDevices, problemContext, onRemove } = props;
  const { buttons } = problemContext;
  const button = buttons.get(key.floatingButtonId ?? '');
  const layoutName = useAppData(
    ({ layouts }) => layouts.find(({ id }) => id === button?.layoutId)?.name,
  );
  const updateTrigger = useUpdateTrigger();
  const [openSheet, setOpenSheet] = useState<'DEVICE' | 'REPLACE' | 'FIX'>();

  const keyName = getTriggerKeyName(key, buttons);
  const index = trigger.keys.indexOf(key);
  const moveActions = MOVES.filter(({ offset }) => trigger.keys[index + offset]).map(
    ({ label, offset }) => ({ label, onPress: () => handleMove(offset) }),
  );
  const closeSheet = () => setOpenSheet(undefined);

  function handleMove(offset: -1 | 1) {
    updateTrigger((current) => moveKey(current, key.id, offset));
    AccessibilityInfo.announceForAccessibility(
      `Moved ${keyName} to position ${index + offset + 1} of ${trigger.keys.length}`,
    );
  }

  function handleReplace(identity: KeyIdentity) {
    updateTrigger((current) => replaceKey(current, key.id, identity));
  }

  return (
    <Card>
      <RemovableItemHeader
        leading={<TriggerKeyCap identity={key} button={button} />}
        title={keyName}
        subtitle={key.source === 'KEY' ? getDeviceLabel(key) : layoutName}
        customActions={moveActions}
        onPress={() => setOpenSheet(key.source === 'KEY' ? 'DEVICE' : 'REPLACE')}
        onRemove={onRemove}
      />
      {isMissingButton(key, buttons) ? (
        <Banner
          tone="danger"
          message="This button was deleted. The key map stays off until you fix it."
          action={{ label: 'Fix', onPress: () => setOpenSheet('FIX') }}
        />
      ) : (
        <>
          <KeyBehavior triggerKey={key} keyName={keyName} />
          <ProblemBanners
            problems={findKeyProblems(key, problemContext)}
            onEdit={({ kind }) => setOpenSheet(kind === 'DEVICE_NOT_CONNECTED' ? 'DEVICE' : 'FIX')}
          />
        </>
      )}
      {openSheet === 'DEVICE' && (
        <DevicePickerSheet
          value={key}
          recordedDevices={recordedDevices}
          onSelect={(device) => updateTrigger((current) => updateKey(current, key.id, device))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'REPLACE' && (
        <TriggerKeyPicker source={key.source} onSelect={handleReplace} onClose={closeSheet} />
      )}
      {openSheet === 'FIX' && (
        <FixKeySheet onReplace={handleReplace} onRemove={onRemove} onClose={closeSheet} />
      )}
    </Card>
  );
}
