import { styled } from 'styled-components/native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tone';

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'accent', size = 36 }: IconTileProps) {
  return (
    <Tile
      icon={icon}
      color={TONES[tone].foreground}
      size={Math.round(size * 0.53)}
      $tone={tone}
      $tileSize={size}
    />
  );
}

const Tile = styled(Icon)<{ $tone: Tone; $tileSize: number }>`
  width: ${({ $tileSize }) => $tileSize}px;
  height: ${({ $tileSize }) => $tileSize}px;
  line-height: ${({ $tileSize }) => $tileSize}px;
  border-radius: ${({ $tileSize }) => Math.round($tileSize * 0.3)}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;
