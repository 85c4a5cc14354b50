import { ScreenshotContext } from '../contexts/ScreenshotContext';
import { useRequiredContext } from '../contexts/useRequiredContext';
import type { ActionParams, PointHandle } from '../services/actions/fieldTypes';
import type { Point } from '../services/actions/nativeGesture';
import { getValueAtPath } from '../services/common/getValueAtPath';
import { isLandscape, type ScreenSize } from '../services/common/screen';
import type { Screenshot } from '../services/input/InputService';
import { getFingerPaths } from '../services/macros/gesturePreview';
import { rotateScreen } from '../services/macros/pointPlacement';
import { useActionContext } from './useActionContext';
import type { ActionForm } from './useActionForm';

function getPosition(params: ActionParams, { xPath, yPath }: PointHandle): Point | undefined {
  const position = {
    x: Number(getValueAtPath(params, xPath)),
    y: Number(getValueAtPath(params, yPath)),
  };
  return Number.isFinite(position.x) && Number.isFinite(position.y) ? position : undefined;
}

/** Returns the screen that the form's points refer to. New points follow the screenshot. */
export function useReferenceScreen(
  { params }: ActionForm,
  handles: readonly PointHandle[],
): ScreenSize {
  const { screen: phoneScreen } = useActionContext();
  const { screenshot } = useRequiredContext(ScreenshotContext);
  if (params.screen) return params.screen as ScreenSize;
  const hasPoints = handles.some((handle) => getPosition(params, handle));
  return rotateScreen(
    phoneScreen,
    isLandscape(screenshot && !hasPoints ? screenshot : phoneScreen),
  );
}

export function usePointPlacement(form: ActionForm, handles: readonly PointHandle[]) {
  const context = useActionContext();
  const { screenshot, setScreenshot } = useRequiredContext(ScreenshotContext);
  const screen = useReferenceScreen(form, handles);
  const setLandscape = (toLandscape: boolean) =>
    form.setValue(['screen'], rotateScreen(screen, toLandscape));

  return {
    screen,
    screenshot:
      screenshot && isLandscape(screenshot) === isLandscape(screen) ? screenshot : undefined,
    positions: handles.map((handle) => getPosition(form.params, handle)),
    fingerPaths: getFingerPaths(form.definition, form.params, context),

    movePoint(index: number, { x, y }: Point) {
      const handle = handles[index];
      if (!handle) return;
      form.setValue(handle.xPath, x);
      form.setValue(handle.yPath, y);
      form.setValue(['screen'], screen);
    },

    toggleOrientation: () => setLandscape(!isLandscape(screen)),

    changeScreenshot(newScreenshot: Screenshot | undefined) {
      setScreenshot(newScreenshot);
      if (newScreenshot) setLandscape(isLandscape(newScreenshot));
    },
  };
}
