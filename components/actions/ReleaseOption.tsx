import { FLOATING_TOUCH_EXPLANATION } from '../../services/macros/floatingTouch';
import { Banner, SwitchRow } from '../ui';

type ReleaseOptionProps = {
  label: string;
  /** False for touch actions on a floating button. */
  canDetectRelease: boolean;
  value: boolean;
  onChange(stopsOnRelease: boolean): void;
};

/** The "until released" switch of a repeat or a loop, or the reason why it is not offered. */
export function ReleaseOption({ canDetectRelease, ...switchProps }: ReleaseOptionProps) {
  if (!canDetectRelease) {
    return (
      <Banner
        tone="neutral"
        title="Tap the button again to stop"
        message={FLOATING_TOUCH_EXPLANATION}
      />
    );
  }
  return <SwitchRow {...switchProps} subtitle="When off, press the trigger again to stop." />;
}
