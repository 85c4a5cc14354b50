import { toggleValue } from '../../services/common/list';
import { WEEKDAYS, type Weekday } from '../../services/common/schema';
import type { ConstraintFields } from '../../services/constraints/types';
import type { ConstraintErrors } from '../../services/editor/constraintForm';
import { Chip, Field, Row, TimeField } from '../ui';

const WEEKDAY_NAMES: Record<Weekday, string> = {
  MON: 'Monday',
  TUE: 'Tuesday',
  WED: 'Wednesday',
  THU: 'Thursday',
  FRI: 'Friday',
  SAT: 'Saturday',
  SUN: 'Sunday',
};

type TimeRangeFieldsProps = {
  value: ConstraintFields;
  errors: ConstraintErrors;
  onChange(changes: ConstraintFields): void;
};

export function TimeRangeFields({ value, errors, onChange }: TimeRangeFieldsProps) {
  const { startTime, endTime, weekdays = [...WEEKDAYS] } = value;
  const endsNextDay = Boolean(startTime && endTime && endTime <= startTime);

  function toggleWeekday(toggledDay: Weekday) {
    const selectedDays = toggleValue(weekdays, toggledDay);
    onChange({ weekdays: WEEKDAYS.filter((day) => selectedDays.includes(day)) });
  }

  return (
    <>
      <TimeField
        label="From"
        value={startTime}
        error={errors.startTime}
        onChange={(time) => onChange({ startTime: time })}
        onInvalid={() => onChange({ startTime: undefined })}
      />
      <TimeField
        label="Until"
        value={endTime}
        hint={endsNextDay ? 'Ends the next day.' : undefined}
        error={errors.endTime}
        onChange={(time) => onChange({ endTime: time })}
        onInvalid={() => onChange({ endTime: undefined })}
      />
      <Field label={endsNextDay ? 'Starts on' : 'Days'} error={errors.weekdays}>
        <Row $wrap $gap="tiny">
          {WEEKDAYS.map((day) => (
            <Chip
              key={day}
              role="checkbox"
              label={WEEKDAY_NAMES[day].slice(0, 3)}
              accessibilityLabel={WEEKDAY_NAMES[day]}
              isSelected={weekdays.includes(day)}
              onPress={() => toggleWeekday(day)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
