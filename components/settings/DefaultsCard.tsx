import { useSettings } from '../../hooks/useSettings';
import { RANGES } from '../../services/model/limits';
import { Card, Slider } from '../ui';

const STEP_MS = 50;

export function DefaultsCard() {
  const { settings, updateSettings } = useSettings();
  return (
    <Card>
      <Slider
        label="Long-press delay"
        unit="ms"
        range={RANGES.longPressMs}
        step={STEP_MS}
        value={settings.defaultLongPressMs}
        onChange={(defaultLongPressMs) => updateSettings({ defaultLongPressMs })}
      />
      <Slider
        label="Double-press window"
        unit="ms"
        range={RANGES.doublePressMs}
        step={STEP_MS}
        value={settings.defaultDoublePressMs}
        onChange={(defaultDoublePressMs) => updateSettings({ defaultDoublePressMs })}
      />
      <Slider
        label="Delay after an action"
        unit="ms"
        range={RANGES.delayAfterMs}
        step={STEP_MS}
        value={settings.defaultDelayMs}
        onChange={(defaultDelayMs) => updateSettings({ defaultDelayMs })}
      />
    </Card>
  );
}
