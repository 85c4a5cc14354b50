import { create } from 'zustand';

import styles from './Popups.module.css';

const useSharedText = create<{ text?: string }>(() => ({}));

export function showSharedText(text: string | undefined): void {
  useSharedText.setState({ text });
}

export function ShareSheet() {
  const { text } = useSharedText();
  if (text === undefined) return null;
  return (
    <div className={styles.scrim}>
      <div role="dialog" aria-label="Share" className={styles.shareSheet}>
        <h2>Share</h2>
        <p tabIndex={0}>{text}</p>
        <button autoFocus onClick={() => showSharedText(undefined)}>
          Close
        </button>
      </div>
    </div>
  );
}
