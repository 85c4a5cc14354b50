import { styled } from 'styled-components/native';

import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { TONES, type Tone } from './tone';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const color = TONES[tone].foreground;
  return (
    <Pill $gap="tiny" $tone={tone}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Pill>
  );
}

const Pill = styled(Row)<{ $tone: Tone }>`
  flex-shrink: 1;
  padding: 2px 10px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;
