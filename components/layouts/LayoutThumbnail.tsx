import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { useServiceState } from '../../hooks/useServiceState';
import { getButtonCenter, getScreenSizeDp } from '../../services/layouts/placement';
import type { FloatingButton } from '../../services/model/layout';
import { getCornerRadius } from './FloatingButtonFace';

const THUMBNAIL_WIDTH_DP = 40;

export function LayoutThumbnail({ buttons }: { buttons: readonly FloatingButton[] }) {
  const screen = useServiceState((state) => getScreenSizeDp(state.screen, false));
  const scale = THUMBNAIL_WIDTH_DP / screen.width;
  return (
    <Frame>
      <View style={{ width: THUMBNAIL_WIDTH_DP, height: screen.height * scale }}>
        {buttons.map((button) => {
          const { x, y } = getButtonCenter(button, screen);
          const size = button.sizeDp * scale;
          return (
            <View
              key={button.id}
              style={{
                position: 'absolute',
                left: x * scale - size / 2,
                top: y * scale - size / 2,
                width: size,
                height: size,
                borderRadius: getCornerRadius(button.shape, size),
                backgroundColor: button.color,
              }}
            />
          );
        })}
      </View>
    </Frame>
  );
}

const Frame = styled(View)`
  padding: 2px;
  border: 1px solid ${({ theme }) => theme.colors.line};
  border-radius: ${({ theme }) => theme.radius.small}px;
  background-color: ${({ theme }) => theme.colors.background};
`;
