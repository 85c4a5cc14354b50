import { useStore } from 'zustand';

import { FloatingButtonFace } from '../../../components/layouts/FloatingButtonFace';
import type { ScreenSize } from '../../../services/common/screen';
import type { CompiledButton } from '../../../services/input/engineConfig';
import { kotlinFacade } from '../../../test/stand-in/engine/kotlinFacade';
import { getOverlayContent } from '../../../test/stand-in/service/getOverlayContent';
import { useHoldHandlers } from '../inputs/useHoldHandlers';
import { service, useWholePhoneState } from '../standIn';
import styles from './Overlay.module.css';

type OverlayButtonProps = { button: CompiledButton; isPreview: boolean; screenSize: ScreenSize };

function OverlayButton({ button, isPreview, screenSize }: OverlayButtonProps) {
  const { id: buttonId, xPct, yPct, sizeDp } = button;
  const { left, top, size } = kotlinFacade.placeButton(
    xPct,
    yPct,
    sizeDp,
    screenSize.width,
    screenSize.height,
    1,
  );
  const holdHandlers = useHoldHandlers(() => {
    if (isPreview) return undefined;
    service.sendCommand({ command: 'button', edge: 'down', buttonId });
    return () => service.sendCommand({ command: 'button', edge: 'up', buttonId });
  });
  return (
    <button
      {...holdHandlers}
      aria-label={button.label.trim() || 'Floating button'}
      className={styles.floatingButton}
      style={{ left, top }}
    >
      <FloatingButtonFace button={button} size={size} opacity={button.opacity} />
    </button>
  );
}

/** `screenSize` is in dp. */
export function FloatingButtons({ screenSize }: { screenSize: ScreenSize }) {
  const state = useWholePhoneState();
  const runtime = useStore(service.runtime);
  const config = useStore(service.files, (files) => files.config);
  const { buttons, isPreview } = getOverlayContent(state, runtime, config);
  return (
    <div data-testid="overlay" className={styles.layer}>
      {buttons.map((button) => (
        <OverlayButton
          key={button.id}
          button={button}
          isPreview={isPreview}
          screenSize={screenSize}
        />
      ))}
    </div>
  );
}
