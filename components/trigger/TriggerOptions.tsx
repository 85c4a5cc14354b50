import { styled } from 'styled-components/native';

import { useDraft } from '../../hooks/useDraft';
import { useUpdateTrigger } from '../../hooks/useUpdateTrigger';
import { RANGES } from '../../services/model/limits';
import { DEFAULT_PARALLEL_WINDOW_MS, type Trigger } from '../../services/model/trigger';
import { isParallelTrigger } from '../../services/triggers/triggerShape';
import { Card, SectionTitle, Slider, SwitchRow } from '../ui';

type DurationField = Extract<keyof Trigger, `${string}Ms`>;

type DurationSliderProps = { label: string; field: DurationField; step: number };

function DurationSlider({ label, field, step }: DurationSliderProps) {
  // The parallel window is the only optional duration.
  const value = useDraft(({ trigger }) => trigger[field] ?? DEFAULT_PARALLEL_WINDOW_MS);
  const updateTrigger = useUpdateTrigger();
  return (
    <Slider
      label={label}
      value={value}
      range={RANGES[field]}
      step={step}
      unit="ms"
      onChange={(durationMs) => updateTrigger((trigger) => ({ ...trigger, [field]: durationMs }))}
    />
  );
}

export function TriggerOptions() {
  const isParallel = useDraft(({ trigger }) => isParallelTrigger(trigger));
  const vibrates = useDraft(({ trigger }) => trigger.vibrate);
  const updateTrigger = useUpdateTrigger();
  return (
    <>
      <SectionTitle>Options</SectionTitle>
      <OptionsCard>
        <DurationSlider label="Long-press delay" field="longPressMs" step={50} />
        <DurationSlider label="Double-press window" field="doublePressMs" step={25} />
        <DurationSlider label="Sequence timeout" field="sequenceTimeoutMs" step={100} />
        {isParallel && (
          <DurationSlider label="Parallel window" field="parallelWindowMs" step={50} />
        )}
        <SwitchRow
          label="Vibrate on trigger"
          value={vibrates}
          onChange={(vibrate) => updateTrigger((trigger) => ({ ...trigger, vibrate }))}
        />
      </OptionsCard>
    </>
  );
}

// The last row brings its own vertical padding.
const OptionsCard = styled(Card)`
  padding-bottom: ${({ theme }) => theme.space.tiny}px;
`;
