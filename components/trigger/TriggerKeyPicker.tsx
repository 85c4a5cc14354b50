import type { KeyIdentity } from '../../services/model/trigger';
import { KeyPickerSheet } from '../keys/KeyPickerSheet';
import { FloatingButtonPickerSheet } from './FloatingButtonPickerSheet';
import { SwipePickerSheet } from './SwipePickerSheet';

export type KeySource = KeyIdentity['source'];

type TriggerKeyPickerProps = {
  source: KeySource;
  /** Followed by `onClose`. */
  onSelect(identity: KeyIdentity): void;
  onClose(): void;
};

export function TriggerKeyPicker({ source, onSelect, onClose }: TriggerKeyPickerProps) {
  switch (source) {
    case 'KEY':
      return (
        <KeyPickerSheet
          includesMouseButtons
          onSelect={({ keyCode, scanCode }) => onSelect({ source, keyCode, scanCode })}
          onClose={onClose}
        />
      );
    case 'FLOATING_BUTTON':
      return <FloatingButtonPickerSheet onSelect={onSelect} onClose={onClose} />;
    case 'FINGERPRINT':
      return <SwipePickerSheet onSelect={onSelect} onClose={onClose} />;
  }
}
