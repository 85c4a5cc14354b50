import { View, type ViewProps } from 'react-native';
import { styled } from 'styled-components/native';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type ChoiceMarkProps = { role: 'checkbox' | 'radio'; isChecked: boolean };

/** The indicator alone, for use inside a control that has the role and state. */
export function ChoiceMark({ role, isChecked, style }: ChoiceMarkProps & Pick<ViewProps, 'style'>) {
  return (
    <Mark style={style} $isRound={role === 'radio'} $isChecked={isChecked}>
      {isChecked && <Icon icon="check" color="onAccent" size={16} />}
    </Mark>
  );
}

type ChoiceRowProps = Omit<ListRowProps, 'trailing' | 'hasChevron'> &
  ChoiceMarkProps & { onPress(): void };

export function ChoiceRow(props: ChoiceRowProps) {
  return (
    <ListRow {...props} trailing={<ChoiceMark role={props.role} isChecked={props.isChecked} />} />
  );
}

const Mark = styled(View)<{ $isRound: boolean; $isChecked: boolean }>`
  align-items: center;
  justify-content: center;
  width: 24px;
  height: 24px;
  border: 2px solid ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'accent' : 'muted']};
  border-radius: ${({ $isRound }) => ($isRound ? 12 : 7)}px;
  background-color: ${({ theme, $isChecked }) => ($isChecked ? theme.colors.accent : 'transparent')};
`;
