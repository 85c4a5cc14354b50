import { useId, useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { useDpadCapture } from '../../hooks/useDpadCapture';
import { useParsedText, type ParsedValueProps } from '../../hooks/useParsedText';
import { parseNumber } from '../../services/common/parseInput';
import { clampToRange, type Range } from '../../services/common/schema';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { getNumberKeyboardType } from './NumberField';
import { SliderTrack } from './SliderTrack';
import { Text } from './Text';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Up and down move the focus, as on Android's own slider. */
const STEP_KEYS = ['LEFT', 'RIGHT'] as const;
const INPUT_WIDTH_DP = 56;

type SliderProps = Pick<ParsedValueProps<number>, 'recordId'> & {
  label: string;
  value: number;
  range: Range;
  /** The granularity of dragging and stepping. A typed value may lie between steps. */
  step?: number;
  unit?: string;
  /** Calls `onChange` during a drag, and not only at its end. */
  isLive?: boolean;
  onChange(value: number): void;
};

/** A value that can be dragged, stepped with buttons, arrow keys or a screen reader, or typed. */
export function Slider({
  label,
  value,
  range,
  step = 1,
  unit,
  isLive,
  recordId,
  onChange,
}: SliderProps) {
  const labelId = useId();
  const { fontScale } = useWindowDimensions();
  const [draggedValue, setDraggedValue] = useState<number>();
  const shownValue = draggedValue ?? value;
  const format = { range, unit, allowsDecimals: !Number.isInteger(step) };
  const input = useParsedText({ value: shownValue, recordId, onChange }, (text) =>
    parseNumber(text, format),
  );

  // toFixed removes the floating-point error of a fractional step.
  const roundToStep = (rawValue: number) =>
    clampToRange(Number((Math.round(rawValue / step) * step).toFixed(6)), range);
  const getValueAt = (fraction: number) =>
    roundToStep(range.min + fraction * (range.max - range.min));
  const stepValue = (stepCount: number) => onChange(roundToStep(value + stepCount * step));
  const dpadCapture = useDpadCapture(STEP_KEYS, (key) => stepValue(key === 'RIGHT' ? 1 : -1));

  function handleSlide(fraction: number) {
    if (isLive) onChange(getValueAt(fraction));
    else setDraggedValue(getValueAt(fraction));
  }

  function handleSlideEnd(fraction: number) {
    setDraggedValue(undefined);
    onChange(getValueAt(fraction));
  }

  return (
    <Field label={label} isLabelHidden error={input.error}>
      <LabelRow $gap="none">
        <LabelSlot $fill>
          <Text id={labelId}>{label}</Text>
        </LabelSlot>
        <ValueInput
          aria-label={label}
          aria-labelledby={labelId}
          value={input.text}
          onChangeText={input.handleChangeText}
          onBlur={input.handleBlur}
          keyboardType={getNumberKeyboardType(format)}
          disableFullscreenUI
          style={{ width: INPUT_WIDTH_DP * fontScale }}
        />
        {unit ? (
          <Text variant="mono" color="muted">
            {unit}
          </Text>
        ) : null}
      </LabelRow>
      <TrackRow $gap="none">
        <IconButton
          icon="minus"
          iconSize={18}
          color="muted"
          label={`Decrease ${label}`}
          onPress={() => stepValue(-1)}
        />
        <SliderTrack
          accessible
          role="slider"
          aria-label={label}
          // Android's accessibility range holds integers; the text carries the exact value.
          aria-valuemin={Math.floor(range.min)}
          aria-valuemax={Math.ceil(range.max)}
          aria-valuenow={Math.round(shownValue)}
          aria-valuetext={unit ? `${shownValue} ${unit}` : String(shownValue)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          tabIndex={0}
          onFocus={dpadCapture.handleFocus}
          onBlur={dpadCapture.handleBlur}
          fraction={(clampToRange(shownValue, range) - range.min) / (range.max - range.min)}
          onSlide={handleSlide}
          onSlideEnd={handleSlideEnd}
        />
        <IconButton
          icon="plus"
          iconSize={18}
          color="muted"
          label={`Increase ${label}`}
          onPress={() => stepValue(1)}
        />
      </TrackRow>
    </Field>
  );
}

// The negative margins absorb the empty part of the 48 dp touch targets.
const LabelRow = styled(Row)`
  margin: -10px 0px -14px;
`;

// The padding cancels those margins for a label that is taller than a touch target.
const LabelSlot = styled(Column)`
  padding: 12px 0px;
`;

const TrackRow = styled(Row)`
  margin: 0px -14px -6px;
`;

const ValueInput = styled(TextInput)`
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  padding: 0px ${({ theme }) => theme.space.tiny}px;
  color: ${({ theme }) => theme.colors.ink};
  font-family: ${({ theme }) => theme.fonts.mono};
  font-size: 14px;
  text-align: right;
  text-decoration-line: underline;
`;
