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
