import { styled } from 'styled-components/native';

import { useDraft } from '../../hooks/useDraft';
import { useUpdateTrigger } from '../../hooks/useUpdateTrigger';
import { RANGES } from '../../services/model/limits';
import { getTimingMs, TIMING_LABELS, type TimingField } from '../../services/triggers/timings';
import { isParallelTrigger } from '../../services/triggers/triggerShape';
import { Card, SectionTitle, Slider, SwitchRow } from '../ui';

function DurationSlider({ field, step }: { field: TimingField; step: number }) {
  const value = useDraft(({ trigger }) => getTimingMs(trigger, field));
  const updateTrigger = useUpdateTrigger();
  return (
    <Slider
      label={TIMING_LABELS[field]}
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
        <DurationSlider field="longPressMs" step={50} />
        <DurationSlider field="doublePressMs" step={25} />
        <DurationSlider field="sequenceTimeoutMs" step={100} />
        {isParallel && <DurationSlider field="parallelWindowMs" step={50} />}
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
