import { View, type ViewProps } from 'react-native';
import { styled } from 'styled-components/native';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

type SwitchProps = {
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
};

function SwitchTrack({ isOn }: { isOn: boolean }) {
  return (
    <Track $isOn={isOn}>
      <Thumb $isOn={isOn} />
    </Track>
  );
}

/** A switch on its own. `label` is for screen readers only. */
export function Switch({
  label,
  value,
  isDisabled,
  style,
  onChange,
}: SwitchProps & Pick<ViewProps, 'style'>) {
  return (
    <Target
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      style={style}
      onPress={() => onChange(!value)}
    >
      <SwitchTrack isOn={value} />
    </Target>
  );
}

type SwitchRowProps = SwitchProps & Pick<ListRowProps, 'subtitle' | 'icon'>;

export function SwitchRow({ label, value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      title={label}
      isChecked={value}
      trailing={<SwitchTrack isOn={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const Target = styled(Touchable)`
  justify-content: center;
  height: ${({ theme }) => theme.size.touchTarget}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;

const Track = styled(View)<{ $isOn: boolean }>`
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  width: 48px;
  padding: 3px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'accent' : 'line']};
`;

const Thumb = styled(View)<{ $isOn: boolean }>`
  width: 22px;
  height: 22px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'onAccent' : 'muted']};
`;
