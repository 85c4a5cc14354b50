import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { styled } from 'styled-components/native';

import { useButtonDrag, type ButtonDragOptions } from '../../hooks/useButtonDrag';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { getButtonCenter, type Direction } from '../../services/layouts/placement';
import type { FloatingButton } from '../../services/model/layout';
import { CanvasBackground } from '../screenshots/CanvasBackground';
import { CanvasButton } from './CanvasButton';

type LayoutCanvasProps = Omit<ButtonDragOptions, 'scale'> & {
  selectedId: string | undefined;
  screenshotUri: string | undefined;
  onNudge(button: FloatingButton, direction: Direction): void;
};

/** Draws the phone's screen to scale, as large as its parent allows. */
export function LayoutCanvas({
  selectedId,
  screenshotUri,
  onNudge,
  ...dragOptions
}: LayoutCanvasProps) {
  const { buttons, screen, onSelect } = dragOptions;
  const [area, handleLayout] = useLayoutSize();
  const scale = Math.min(area.width / screen.width, area.height / screen.height);
  const { gesture, drag } = useButtonDrag({ ...dragOptions, scale });

  return (
    <Area onLayout={handleLayout}>
      {scale > 0 && (
        <GestureDetector gesture={gesture}>
          <Canvas
            role="radiogroup"
            aria-label="Buttons on the screen"
            collapsable={false}
            style={{ width: screen.width * scale, height: screen.height * scale }}
          >
            <Backdrop style={StyleSheet.absoluteFill}>
              <CanvasBackground screenshotUri={screenshotUri} />
            </Backdrop>
            {drag?.guideX !== undefined && (
              <Guide style={{ left: drag.guideX * scale, width: 1, height: '100%' }} />
            )}
            {drag?.guideY !== undefined && (
              <Guide style={{ top: drag.guideY * scale, width: '100%', height: 1 }} />
            )}
            {buttons.map((button) => (
              <CanvasButton
                key={button.id}
                button={button}
                {...(button.id === drag?.buttonId ? drag.center : getButtonCenter(button, screen))}
                scale={scale}
                isSelected={button.id === selectedId}
                onSelect={onSelect}
                onNudge={onNudge}
              />
            ))}
          </Canvas>
        </GestureDetector>
      )}
    </Area>
  );
}

const Area = styled(View)`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

// Out of the flow, so that its size can't feed back into the measured area.
const Canvas = styled(View)`
  position: absolute;
`;

const Backdrop = styled(View)`
  border: 2px solid ${({ theme }) => theme.colors.line};
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
  overflow: hidden;
`;

const Guide = styled(View)`
  position: absolute;
  background-color: ${({ theme }) => theme.colors.accent};
`;
