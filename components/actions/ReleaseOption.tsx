import { Banner, SwitchRow } from '../ui';

type ReleaseOptionProps = {
  label: string;
  /** Says why the trigger's release can't stop the repeat or loop. */
  unavailableCause: string | undefined;
  value: boolean;
  onChange(stopsOnRelease: boolean): void;
};

/** The "until released" switch of a repeat or a loop, or the reason why it is not offered. */
export function ReleaseOption({ unavailableCause, ...switchProps }: ReleaseOptionProps) {
  if (unavailableCause) {
    return (
      <Banner tone="neutral" title="Use the trigger again to stop" message={unavailableCause} />
    );
  }
  return <SwitchRow {...switchProps} subtitle="When off, press the trigger again to stop." />;
}
