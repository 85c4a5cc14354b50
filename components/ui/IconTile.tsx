import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { Icon } from './Icon';
import { TONES, type Tone } from './tone';

type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'accent', size = 36 }: IconTileProps) {
  return (
    <Tile $tone={tone} $size={size}>
      <Icon icon={icon} color={TONES[tone].foreground} size={Math.round(size * 0.53)} />
    </Tile>
  );
}

const Tile = styled(View)<{ $tone: Tone; $size: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => Math.round($size * 0.3)}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;
