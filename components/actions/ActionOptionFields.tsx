import type { ActionOptions } from '../../services/macros/actionOptions';
import { RANGES } from '../../services/model/limits';
import { SwitchRow } from '../ui';
import { FormNumberField } from './fields/FormNumberField';
import { HoldSwitchRow } from './HoldSwitchRow';
import { ReleaseOption } from './ReleaseOption';

type ActionOptionFieldsProps = {
  options: ActionOptions;
  canHoldDown: boolean;
  undetectableReleaseCause: string | undefined;
  /** Whether an empty field counts as an error yet. */
  wasSubmitted: boolean;
  onChange(changes: Partial<ActionOptions>): void;
};

export function ActionOptionFields({
  options,
  canHoldDown,
  undetectableReleaseCause,
  wasSubmitted,
  onChange,
}: ActionOptionFieldsProps) {
  const getEmptyError = (value: number) =>
    wasSubmitted && Number.isNaN(value) ? 'Enter a number' : undefined;
  return (
    <>
      <FormNumberField
        label="Delay after the action"
        unit="ms"
        range={RANGES.delayAfterMs}
        value={options.delayAfterMs}
        error={getEmptyError(options.delayAfterMs)}
        onChange={(delayAfterMs) => onChange({ delayAfterMs })}
      />
      {canHoldDown && (
        <HoldSwitchRow
          label="Hold down"
          subtitle="Keeps the key down until the trigger is released."
          value={options.holdDown}
          onChange={(holdDown) => onChange({ holdDown })}
        />
      )}
      <SwitchRow
        label="Repeat"
        value={options.repeat}
        onChange={(repeat) => onChange({ repeat })}
      />
      {options.repeat && (
        <>
          <FormNumberField
            label="Repeat interval"
            unit="ms"
            range={RANGES.repeatIntervalMs}
            value={options.repeatIntervalMs}
            error={getEmptyError(options.repeatIntervalMs)}
            onChange={(repeatIntervalMs) => onChange({ repeatIntervalMs })}
          />
          <FormNumberField
            label="Repeat limit"
            unit="times"
            emptyLabel="No limit"
            range={RANGES.repeatLimit}
            value={options.repeatLimit}
            onChange={(repeatLimit) => onChange({ repeatLimit })}
          />
          <ReleaseOption
            label="Stop repeating when trigger released"
            unavailableCause={undetectableReleaseCause}
            value={options.stopRepeatOnRelease}
            onChange={(stopRepeatOnRelease) => onChange({ stopRepeatOnRelease })}
          />
        </>
      )}
    </>
  );
}
