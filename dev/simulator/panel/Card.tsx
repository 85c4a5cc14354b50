import type { PropsWithChildren, ReactNode } from 'react';

import styles from './Panel.module.css';

type CardProps = PropsWithChildren<{ title: string; accessory?: ReactNode }>;

export function Card({ title, accessory, children }: CardProps) {
  return (
    <section aria-label={title} className={styles.card}>
      <div className={styles.cardHeader}>
        <h2>{title}</h2>
        {accessory}
      </div>
      {children}
    </section>
  );
}
