import { getKeyDefinition } from '../../services/keys/catalogue';
import type { FloatingButton } from '../../services/model/layout';
import type { FingerprintGesture, KeyIdentity } from '../../services/model/trigger';
import { KeyCap } from '../ui';
import { FloatingButtonCap } from './FloatingButtonCap';

const SWIPE_ARROWS: Record<FingerprintGesture, string> = {
  UP: '↑',
  DOWN: '↓',
  LEFT: '←',
  RIGHT: '→',
};
const FACE_BUTTON_PATTERN = /^BUTTON_[A-Z]$/;

type KeyCodeCapProps = { keyCode?: number; scanCode?: number; detail?: string };

export function KeyCodeCap({ keyCode, scanCode, detail }: KeyCodeCapProps) {
  const { capText, androidName = '' } = getKeyDefinition(keyCode, scanCode);
  return <KeyCap label={capText} detail={detail} isRound={FACE_BUTTON_PATTERN.test(androidName)} />;
}

type TriggerKeyCapProps = {
  identity: KeyIdentity;
  /** The floating button that `identity` refers to, if it exists. */
  button?: FloatingButton;
  detail?: string;
};

export function TriggerKeyCap({ identity, button, detail }: TriggerKeyCapProps) {
  const { source, keyCode, scanCode, fingerprintGesture } = identity;
  switch (source) {
    case 'KEY':
      return <KeyCodeCap keyCode={keyCode} scanCode={scanCode} detail={detail} />;
    case 'FLOATING_BUTTON':
      if (!button) return <KeyCap label="?" detail={detail} isRound />;
      return <FloatingButtonCap button={button} detail={detail} />;
    case 'FINGERPRINT': {
      const label = fingerprintGesture ? SWIPE_ARROWS[fingerprintGesture] : '?';
      return <KeyCap icon="fingerprint-pattern" label={label} detail={detail} />;
    }
  }
}
