import type { LucideIcon } from 'lucide-react-native';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Music from 'lucide-react-native/icons/music';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';

import { getBrightnessPercent } from '../../../test/stand-in/engine/phoneLogic';
import type { FeedItem, FeedKind } from '../../../test/stand-in/phone/PhoneEffects';
import { getStreamVolume } from '../../../test/stand-in/phone/selectors';
import { phone, usePhoneEffect, useWholePhoneState } from '../standIn';
import styles from './ActivityCard.module.css';
import { Card } from './Card';

const FEED_ICONS: Record<FeedKind, LucideIcon> = {
  ACTION: Zap,
  KEY: CornerDownRight,
  FAILURE: TriangleAlert,
};

function Readouts() {
  const state = useWholePhoneState();
  const { isFlashlightOn, playingApp } = state;
  const { index, maxIndex, isMuted } = getStreamVolume(state, 'MEDIA');
  const readouts = [
    {
      label: 'Torch',
      Icon: Flashlight,
      value: isFlashlightOn ? 'On' : 'Off',
      isActive: isFlashlightOn,
    },
    { label: 'Volume', Icon: Volume2, value: isMuted ? 'Muted' : `${index}/${maxIndex}` },
    { label: 'Display', Icon: Sun, value: `${getBrightnessPercent(state.brightnessLevel)}%` },
    {
      label: 'Media',
      Icon: Music,
      value: playingApp ? 'Playing' : 'Paused',
      isActive: Boolean(playingApp),
    },
  ];
  return (
    <dl className={styles.readouts}>
      {readouts.map(({ label, Icon, value, isActive }) => (
        <div key={label} data-active={isActive}>
          <dt>
            <Icon size={13} />
            {label}
          </dt>
          <dd data-testid={`readout-${label}`}>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

const FeedLine = memo(function FeedLine({ item }: { item: FeedItem }) {
  const Icon = FEED_ICONS[item.kind];
  return (
    <p data-kind={item.kind} className={styles.line}>
      <Icon size={14} />
      {item.text}
      {item.count > 1 && <span>×{item.count}</span>}
    </p>
  );
});

export function ActivityCard() {
  const feed = usePhoneEffect((effects) => effects.feed);
  const clearButton = (
    <button className={styles.clear} onClick={() => phone.effects.clearFeed()}>
      Clear feed
    </button>
  );
  return (
    <Card title="What the phone did" accessory={feed.length > 0 && clearButton}>
      <Readouts />
      <div role="log" aria-label="Feed" tabIndex={0} className={styles.feed}>
        {feed.map((item) => (
          <FeedLine key={item.id} item={item} />
        ))}
        {feed.length === 0 && (
          <p className={styles.empty}>
            Nothing yet. Click a volume key on the edge of the phone, or any button here. Hold the
            click for a long press.
          </p>
        )}
      </div>
    </Card>
  );
}
