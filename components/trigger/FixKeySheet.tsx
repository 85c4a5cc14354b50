import { useState } from 'react';

import type { KeyIdentity } from '../../services/model/trigger';
import { Column, ListRow, Sheet } from '../ui';
import { type KeySource, TriggerKeyPicker } from './TriggerKeyPicker';

type FixKeySheetProps = {
  onReplace(identity: KeyIdentity): void;
  onRemove(): void;
  onClose(): void;
};

/** Replaces or removes a key that cannot work, such as a deleted floating button. */
export function FixKeySheet({ onReplace, onRemove, onClose }: FixKeySheetProps) {
  const [pickerSource, setPickerSource] = useState<KeySource>();
  return (
    <Sheet title="Fix this key" onClose={onClose}>
      <Column $gap="none">
        <ListRow
          icon="circle-dot"
          title="Replace with a floating button"
          hasChevron
          onPress={() => setPickerSource('FLOATING_BUTTON')}
        />
        <ListRow
          icon="keyboard"
          title="Replace with a key"
          hasChevron
          onPress={() => setPickerSource('KEY')}
        />
        <ListRow
          icon="trash"
          iconTone="danger"
          title="Remove from the trigger"
          onPress={onRemove}
        />
      </Column>
      {pickerSource && (
        <TriggerKeyPicker
          source={pickerSource}
          onSelect={onReplace}
          onClose={() => setPickerSource(undefined)}
        />
      )}
    </Sheet>
  );
}
