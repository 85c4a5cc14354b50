import { useState } from 'react';

import { useServiceState } from '../../hooks/useServiceState';
import type { KeyIdentity } from '../../services/model/trigger';
import { Button, Row } from '../ui';
import { type KeySource, TriggerKeyPicker } from './TriggerKeyPicker';

/** The ways to add a key without recording it. */
export function AddKeyButtons({ onAdd }: { onAdd(identity: KeyIdentity): void }) {
  const supportsSwipes = useServiceState((state) => state.supportsFingerprintGestures);
  const [pickerSource, setPickerSource] = useState<KeySource>();

  return (
    <>
      <Button
        variant="soft"
        icon="plus"
        label="Add floating button"
        onPress={() => setPickerSource('FLOATING_BUTTON')}
      />
      <Row $wrap $gap="none" $justify="center">
        <Button
          variant="text"
          icon="list"
          label="Choose a key"
          onPress={() => setPickerSource('KEY')}
        />
        {supportsSwipes && (
          <Button
            variant="text"
            icon="fingerprint-pattern"
            label="Fingerprint"
            accessibilityLabel="Add fingerprint swipe"
            onPress={() => setPickerSource('FINGERPRINT')}
          />
        )}
      </Row>
      {pickerSource && (
        <TriggerKeyPicker
          source={pickerSource}
          onSelect={onAdd}
          onClose={() => setPickerSource(undefined)}
        />
      )}
    </>
  );
}
