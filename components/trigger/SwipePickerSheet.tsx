import { FINGERPRINT_GESTURES, type KeyIdentity } from '../../services/model/trigger';
import { TriggerKeyCap } from '../keys/TriggerKeyCap';
import { Column, ListRow, Sheet } from '../ui';

type SwipePickerSheetProps = { onSelect(identity: KeyIdentity): void; onClose(): void };

export function SwipePickerSheet({ onSelect, onClose }: SwipePickerSheetProps) {
  return (
    <Sheet title="Choose a fingerprint swipe" onClose={onClose}>
      <Column $gap="none">
        {FINGERPRINT_GESTURES.map((fingerprintGesture) => {
          const identity: KeyIdentity = { source: 'FINGERPRINT', fingerprintGesture };
          const title = `Swipe ${fingerprintGesture.toLowerCase()}`;
          return (
            <ListRow
              key={fingerprintGesture}
              leading={<TriggerKeyCap identity={identity} />}
              title={title}
              accessibilityLabel={title}
              onPress={() => {
                onSelect(identity);
                onClose();
              }}
            />
          );
        })}
      </Column>
    </Sheet>
  );
}
