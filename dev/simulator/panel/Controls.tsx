import type { LucideIcon } from 'lucide-react-native';

import styles from './Controls.module.css';

type ChoiceProps<Value> = {
  label: string;
  options: readonly (readonly [value: Value, label: string])[];
  value: Value;
  onChange(value: Value): void;
};

export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <div role="group" aria-label={label} className={styles.segments}>
      {options.map(([optionValue, optionLabel]) => (
        <button
          key={optionLabel}
          aria-pressed={optionValue === value}
          onClick={() => onChange(optionValue)}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  );
}

export function Select<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  function selectOption(index: number) {
    const option = options[index];
    if (option) onChange(option[0]);
  }
  return (
    <select
      aria-label={label}
      title={label}
      className={styles.field}
      value={value}
      onChange={(event) => selectOption(event.target.selectedIndex)}
    >
      {options.map(([optionValue, optionLabel]) => (
        <option key={optionValue} value={optionValue}>
          {optionLabel}
        </option>
      ))}
    </select>
  );
}

type ChipSwitchProps = {
  label: string;
  icon: LucideIcon;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export function ChipSwitch({ label, icon: Icon, isOn, onChange }: ChipSwitchProps) {
  return (
    <button
      role="switch"
      aria-checked={isOn}

      className={styles.chip}
      onClick={() => onChange(!isOn)}
    >
      <Icon size={14} />
      {label}
    </button>
  );
}
