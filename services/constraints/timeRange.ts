import { capitalizeFirstLetter } from '../common/format';
import { WEEKDAYS, type Weekday } from '../common/schema';
import type { Condition, ConstraintFields } from './types';

/** Converts HH:MM to minutes since midnight. */
function parseMinuteOfDay(time: string): number {
  const [hour, minute] = time.split(':');
  return Number(hour) * 60 + Number(minute);
}

/** Returns "every day", "weekdays", "weekends" or a list such as "Mon, Wed". */
export function describeWeekdays(weekdays: readonly Weekday[] = WEEKDAYS): string {
  const sortedDays = WEEKDAYS.filter((day) => weekdays.includes(day));
  if (sortedDays.length === WEEKDAYS.length) return 'every day';
  if (sortedDays.join() === 'MON,TUE,WED,THU,FRI') return 'weekdays';
  if (sortedDays.join() === 'SAT,SUN') return 'weekends';
  return sortedDays.map((day) => capitalizeFirstLetter(day.toLowerCase())).join(', ');
}

export function describeTimeRange({ startTime, endTime, weekdays }: ConstraintFields): string {
  return `${startTime}–${endTime} ${describeWeekdays(weekdays)}`;
}

export function compileTimeRange(fields: ConstraintFields): Condition['timeRange'] {
  const { startTime, endTime, weekdays = WEEKDAYS } = fields;
  if (startTime === undefined || endTime === undefined) return undefined;
  return {
    startMinute: parseMinuteOfDay(startTime),
    endMinute: parseMinuteOfDay(endTime),
    weekdays: weekdays.map((day) => WEEKDAYS.indexOf(day)),
  };
}

/** Mirrors the engine's `TimeRange.contains`. */
function isInTimeRange(
  { startMinute, endMinute, weekdays }: NonNullable<Condition['timeRange']>,
  weekday: number,
  minute: number,
): boolean {
  const hasStartedToday = minute >= startMinute && weekdays.includes(weekday);
  if (startMinute < endMinute) return hasStartedToday && minute < endMinute;
  const previousWeekday = (weekday + WEEKDAYS.length - 1) % WEEKDAYS.length;
  return hasStartedToday || (minute < endMinute && weekdays.includes(previousWeekday));
}

/** Whether some minute of the week satisfies every time condition among `conditions`. */
export function canTimesHoldTogether(conditions: readonly Condition[]): boolean {
  const ranges = conditions.flatMap(({ timeRange, isNegated }) =>
    timeRange ? { ...timeRange, isNegated } : [],
  );
  if (ranges.length === 0) return true;
  // A condition changes only at the start or the end of its range.
  const boundaryMinutes = new Set(ranges.flatMap((range) => [range.startMinute, range.endMinute]));
  return [...boundaryMinutes].some((minute) =>
    WEEKDAYS.some((_, weekday) =>
      ranges.every((range) => isInTimeRange(range, weekday, minute) !== range.isNegated),
    ),
  );
}
