import { styled } from 'styled-components/native';

import { getLabelColor } from '../../services/layouts/buttonLabel';
import type { FloatingButton } from '../../services/model/layout';
import { Row, Text } from '../ui';

type FloatingButtonCapProps = { button: FloatingButton; detail?: string };

/** A floating button in its own colour and shape, at the height of a key cap. */
export function FloatingButtonCap({ button, detail }: FloatingButtonCapProps) {
  const labelStyle = { color: getLabelColor(button.color) };
  return (
    <Face $gap="small" $justify="center" $color={button.color} $isRound={button.shape === 'CIRCLE'}>
      <Text variant="captionStrong" numberOfLines={1} style={labelStyle}>
        {button.label}
      </Text>
      {detail ? (
        <Text variant="caption" style={labelStyle}>
          {detail}
        </Text>
      ) : null}
    </Face>
  );
}

const Face = styled(Row)<{ $color: string; $isRound: boolean }>`
  min-width: 34px;
  max-width: 100%;
  min-height: 34px;
  padding: 2px ${({ theme }) => theme.space.small}px;
  border: 1px solid ${({ theme }) => theme.colors.line};
  border-radius: ${({ theme, $isRound }) => theme.radius[$isRound ? 'pill' : 'small']}px;
  background-color: ${({ $color }) => $color};
`;
