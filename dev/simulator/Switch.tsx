import styles from './Switch.module.css';

type SwitchProps = {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  /** Draws only a small track, with `label` as its tooltip. */
  isCompact?: boolean;
  onChange(isOn: boolean): void;
};

export function Switch({ label, isOn, isDisabled, isCompact, onChange }: SwitchProps) {
  return (
    <button
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      title={isCompact ? label : undefined}
      disabled={isDisabled}
      className={isCompact ? styles.compact : styles.row}
      onClick={() => onChange(!isOn)}
    >
      {!isCompact && label}
      <span className={styles.track} />
    </button>
  );
}
