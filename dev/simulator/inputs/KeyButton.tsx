import type { CSSProperties, ReactNode } from 'react';
import { useStore } from 'zustand';

import { getKeyDefinition } from '../../../services/keys/catalogue';
import { getKeyId, type PhysicalKey } from '../../../test/stand-in/phone/keys';
import { hardware } from '../standIn';
import { startKeyClick, useClickMode } from './clickMode';
import { useHoldHandlers } from './useHoldHandlers';

type KeyButtonProps = {
  physicalKey: PhysicalKey;
  /** The default is the key's plain name. */
  label?: string;
  className?: string;
  style?: CSSProperties;
  /** The default is the text of the key's cap. */
  children?: ReactNode;
};

export function KeyButton({ physicalKey, label, children, ...props }: KeyButtonProps) {
  const keyId = getKeyId(physicalKey);
  const { name, capText } = getKeyDefinition(physicalKey.keyCode, physicalKey.scanCode);
  const isHeld = useStore(hardware.heldKeys, (heldKeys) => keyId in heldKeys);
  const isSelected = useClickMode(({ selectedKeys }) => selectedKeys.map(getKeyId).includes(keyId));
  const holdHandlers = useHoldHandlers(() => startKeyClick(physicalKey));
  return (
    <button
      {...props}
      {...holdHandlers}
      aria-label={label ?? name}
      title={label ?? name}
      aria-pressed={isHeld || isSelected}
      data-held={isHeld}
    >
      {children ?? capText}
    </button>
  );
}
