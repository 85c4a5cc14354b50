import { useEffect, useRef, useState } from 'react';

import { getBrightnessPercent } from '../../../test/stand-in/engine/phoneLogic';
import { PACKAGES } from '../../../test/stand-in/phone/apps';
import { FRESH_INSTALL_STATE } from '../../../test/stand-in/phone/phoneState';
import { isAppInteractive } from '../../../test/stand-in/phone/selectors';
import type { ScreenSize } from '../../../services/common/screen';
import { ForegroundApp } from '../apps/ForegroundApp';
import { KnurlApp } from '../apps/KnurlApp';
import { LockScreen } from '../apps/HomeScreen';
import { phone, useWholePhoneState } from '../standIn';
import { SCREEN_ELEMENT_ID } from './drawScreenshot';
import { FloatingButtons } from './FloatingButtons';
import styles from './PhoneScreen.module.css';
import { CallBanner, Toast, VolumePanel } from './Popups';
import { ShareSheet } from './ShareSheet';
import { NavigationBar, StatusBar } from './SystemBars';
import { SystemPanel } from './SystemPanel';
import { TouchMarks } from './TouchMarks';

const DARK_APPS: string[] = [PACKAGES.home, PACKAGES.music, PACKAGES.game];
const MAX_DIM_OPACITY = 0.7;

/** A page cannot get brighter than itself, so the initial brightness is drawn undimmed. */
function getDimOpacity(brightnessLevel: number): number {
  const initialPercent = getBrightnessPercent(FRESH_INSTALL_STATE.brightnessLevel);
  return MAX_DIM_OPACITY * (1 - getBrightnessPercent(brightnessLevel) / initialPercent);
}

/** The screen shrinks to fit a small window, so its size is measured. */
function useElementSize() {
  const elementRef = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState<ScreenSize>();
  useEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const observer = new ResizeObserver(() =>
      setSize({ width: element.clientWidth, height: element.clientHeight }),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  return [elementRef, size] as const;
}

export function PhoneScreen() {
  const state = useWholePhoneState();
  const [screenRef, size] = useElementSize();
  const { foregroundApp, isScreenOn, isLocked, systemPanel, screenFilter } = state;
  const isInteractive = isAppInteractive(state);
  const dimOpacity = getDimOpacity(state.brightnessLevel);

  return (
    <div
      ref={screenRef}
      id={SCREEN_ELEMENT_ID}
      data-testid="phone-screen"
      data-dark={!isInteractive || DARK_APPS.includes(foregroundApp)}
      className={styles.screen}
      onPointerDownCapture={() => phone.cancelGesture()}
    >
      <div className={styles.apps} style={{ scale: String(state.magnificationScale) }}>
        {size && (
          <KnurlApp size={size} isVisible={isInteractive && foregroundApp === PACKAGES.knurl} />
        )}
        {isInteractive && <ForegroundApp packageName={foregroundApp} />}
        {isScreenOn && isLocked && !systemPanel && <LockScreen />}
        {isScreenOn && systemPanel && <SystemPanel />}
      </div>
      {isScreenOn ? (
        <section aria-label="Android" className={styles.systemLayers}>
          <StatusBar />
          <ShareSheet />
          <NavigationBar />
          <CallBanner />
          {size && <FloatingButtons screenSize={size} />}
          <VolumePanel />
          <Toast />
          <TouchMarks />
          {screenFilter && (
            <div
              className={styles.tint}
              style={{
                background: screenFilter.color,
                opacity: screenFilter.strengthPercent / 100,
              }}
            />
          )}
          {dimOpacity > 0 && <div className={styles.tint} style={{ opacity: dimOpacity }} />}
        </section>
      ) : (
        <main aria-label="Screen off">
          <button className={styles.screenOff} onClick={() => phone.setState({ isScreenOn: true })}>
            Tap to wake
          </button>
        </main>
      )}
    </div>
  );
}
