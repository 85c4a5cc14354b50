import styles from './Switch.module.css';

type SwitchProps = {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
};

export function Switch({ label, isOn, isDisabled, onChange }: SwitchProps) {
  return (
    <button
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      className={styles.row}
      onClick={() => onChange(!isOn)}
    >
      {label}
      <span className={styles.track} />
    </button>
  );
}
