import { createStore } from 'zustand/vanilla';

import type { TouchStroke } from '../engine/protocol';
import type { VolumeStream } from './phoneState';

const MAX_FEED_LENGTH = 60;
const MAX_TOUCH_COUNT = 12;

export type FeedKind = 'ACTION' | 'KEY' | 'FAILURE';

/** `count` is the number of equal consecutive lines that the item stands for. */
export type FeedItem = { id: number; kind: FeedKind; text: string; count: number };

/** A new `id` means that the effect happened again. */
export type EffectsState = {
  /** Newest first. */
  feed: FeedItem[];
  touches: { id: number; strokes: TouchStroke[] }[];
  toast?: { id: number; text: string; isLong: boolean };
  volumePanel?: { id: number; stream: VolumeStream };
  vibration?: { id: number };
  /** Back reached Knurl, which navigates by itself. */
  appBack?: { id: number };
};

/** What the phone shows for a moment, and a feed that describes all that it did. Never persisted. */
export class PhoneEffects {
  readonly store = createStore<EffectsState>(() => ({ feed: [], touches: [] }));
  private nextId = 1;

  addFeedItem(kind: FeedKind, text: string): void {
    const { feed } = this.store.getState();
    const [newestItem, ...olderItems] = feed;
    this.store.setState({
      feed:
        newestItem?.text === text
          ? [{ ...newestItem, count: newestItem.count + 1 }, ...olderItems]
          : [{ id: this.nextId++, kind, text, count: 1 }, ...feed].slice(0, MAX_FEED_LENGTH),
    });
  }

  clearFeed(): void {
    this.store.setState({ feed: [] });
  }

  showTouches(strokes: TouchStroke[]): void {
    this.store.setState(({ touches }) => ({
      touches: [...touches, { id: this.nextId++, strokes }].slice(-MAX_TOUCH_COUNT),
    }));
  }

  showToast(text: string, isLong = false): void {
    this.store.setState({ toast: { id: this.nextId++, text, isLong } });
  }

  showVolumePanel(stream: VolumeStream): void {
    this.store.setState({ volumePanel: { id: this.nextId++, stream } });
  }

  showVibration(): void {
    this.store.setState({ vibration: { id: this.nextId++ } });
  }

  sendBackToApp(): void {
    this.store.setState({ appBack: { id: this.nextId++ } });
  }
}
