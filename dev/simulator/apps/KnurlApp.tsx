import './backButton';
import './modalFocus';

import { ExpoRoot } from 'expo-router';
import { createContext, memo, useContext, useLayoutEffect, useMemo } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import * as rootLayoutModule from '../../../app/_layout';
import type { ScreenSize } from '../../../services/common/screen';
import { isLandscape } from '../../../test/stand-in/phone/selectors';
import { SYSTEM_BAR_HEIGHT } from '../phone/SystemBars';
import { usePhoneState } from '../standIn';
import styles from './App.module.css';

const PORTRAIT_INSETS = { top: SYSTEM_BAR_HEIGHT, bottom: SYSTEM_BAR_HEIGHT, left: 0, right: 0 };
const LANDSCAPE_INSETS = { ...PORTRAIT_INSETS, left: SYSTEM_BAR_HEIGHT };

const ScreenSizeContext = createContext<ScreenSize>({ width: 0, height: 0 });

/** ExpoRoot's own provider measures the browser window, so the phone's values go inside it. */
function LayoutWithSafeArea() {
  const size = useContext(ScreenSizeContext);
  const frame = useMemo(() => ({ x: 0, y: 0, ...size }), [size]);
  const insets = usePhoneState(isLandscape) ? LANDSCAPE_INSETS : PORTRAIT_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <rootLayoutModule.default />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const appRoutes = require.context('../../../app');
const layoutModule = { ...rootLayoutModule, default: LayoutWithSafeArea };
const routes = Object.assign(
  (id: string) => (id === './_layout.tsx' ? layoutModule : appRoutes(id)),
  appRoutes,
);
const appElement = <ExpoRoot context={routes} />;

type KnurlAppProps = { size: ScreenSize; isVisible: boolean };

/** Stays mounted in the background, as the app's activity does. */
export const KnurlApp = memo(function KnurlApp({ size, isVisible }: KnurlAppProps) {
  // Knurl's modals are children of the body.
  useLayoutEffect(() => {
    document.body.dataset.knurlVisible = String(isVisible);
  }, [isVisible]);

  return (
    <div data-testid="knurl-app" inert={!isVisible} className={styles.knurl}>
      <ScreenSizeContext value={size}>{appElement}</ScreenSizeContext>
    </div>
  );
});
