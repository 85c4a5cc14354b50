import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { ActionForm } from '../../../hooks/useActionForm';
import { usePointPlacement } from '../../../hooks/usePointPlacement';
import type { PointHandle } from '../../../services/actions/fieldTypes';
import { isLandscape } from '../../../services/common/screen';
import { hasSameShape } from '../../../services/macros/pointPlacement';
import { ScreenshotSourceSheet } from '../../screenshots/ScreenshotSourceSheet';
import { Banner, Button, Column, Row, Text, ToolButton } from '../../ui';
import { FullScreenModal } from '../FullScreenModal';
import { PointCanvas } from './PointCanvas';

/** Leaves the first coordinate fields in view. */
const CANVAS_HEIGHT_FRACTION = 0.36;

type PointPlacerProps = {
  form: ActionForm;
  handles: readonly PointHandle[];
  /** Returns the one or two characters on a handle's marker. */
  getSymbol(handle: PointHandle, index: number): string;
};

/** A canvas on which touches set the points of `handles`, with its tools. */
export function PointPlacer({ form, handles, getSymbol }: PointPlacerProps) {
  const placement = usePointPlacement(form, handles);
  const { screen, screenshot } = placement;
  const frame = useSafeAreaFrame();
  const [openModal, setOpenModal] = useState<'SCREENSHOT' | 'ENLARGED'>();
  const closeModal = () => setOpenModal(undefined);

  const canvas = (
    <PointCanvas
      screen={screen}
      screenshotUri={screenshot?.uri}
      markers={handles.map((handle, index) => ({
        symbol: getSymbol(handle, index),
        position: placement.positions[index],
      }))}
      fingerPaths={placement.fingerPaths}
      onMoveMarker={placement.movePoint}
    />
  );

  return (
    <Column $gap="small">
      <Row $gap="small">
        <View style={{ flex: 1, height: frame.height * CANVAS_HEIGHT_FRACTION }}>{canvas}</View>
        <Column $gap="tiny" style={isLandscape(frame) && { flexDirection: 'row' }}>
          <ToolButton icon="image" label="Screenshot" onPress={() => setOpenModal('SCREENSHOT')} />
          <ToolButton
            icon="rectangle-horizontal"
            label="Landscape"
            isChecked={isLandscape(screen)}
            onPress={placement.toggleOrientation}
          />
          <ToolButton icon="maximize-2" label="Enlarge" onPress={() => setOpenModal('ENLARGED')} />
        </Column>
      </Row>
      <Text variant="caption" color="muted">
        Touch the picture, or type pixels ({screen.width} × {screen.height}).
      </Text>
      {screenshot && !hasSameShape(screenshot, screen) && (
        <Banner
          tone="warning"
          message="This picture is not the shape of the screen, so touches may land elsewhere. Use an uncropped screenshot."
        />
      )}
      {openModal === 'SCREENSHOT' && (
        <ScreenshotSourceSheet
          hasScreenshot={screenshot !== undefined}
          onChange={placement.changeScreenshot}
          onClose={closeModal}
        />
      )}
      {openModal === 'ENLARGED' && (
        <FullScreenModal
          title="Place on the screen"
          button={<Button label="Done" onPress={closeModal} />}
          onClose={closeModal}
        >
          {canvas}
        </FullScreenModal>
      )}
    </Column>
  );
}
