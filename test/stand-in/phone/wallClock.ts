import { format } from 'date-fns/format';

import { WEEKDAYS, type Weekday } from '../../../services/common/schema';
import type { WallTime } from '../engine/protocol';

const MS_PER_MINUTE = 60_000;

/** Monday 4 January 2027 at noon, so that a run does not depend on when or where it happens. */
export const FIXED_WALL_TIME: WallTime = { epochMs: Date.UTC(2027, 0, 4, 12), utcOffsetMs: 0 };

export type LocalTimeChange = { time?: string; weekday?: Weekday };

export function getHostWallTime(): WallTime {
  return { epochMs: Date.now(), utcOffsetMs: -new Date().getTimezoneOffset() * MS_PER_MINUTE };
}

/** Formats the phone's local time. `pattern` uses the Unicode date symbols. */
export function formatWallTime({ epochMs, utcOffsetMs }: WallTime, pattern: string): string {
  // With no zone designator the string is parsed in the host's time zone, which `format` reads.
  const localDate = new Date(new Date(epochMs + utcOffsetMs).toISOString().replace('Z', ''));
  return format(localDate, pattern, {
    useAdditionalDayOfYearTokens: true,
    useAdditionalWeekYearTokens: true,
  });
}

/** Monday is 0. */
function getWeekdayIndex({ epochMs, utcOffsetMs }: WallTime): number {
  return (new Date(epochMs + utcOffsetMs).getUTCDay() + 6) % WEEKDAYS.length;
}

/** Returns how far to move `wallTime`, within its week, to reach `time` (HH:MM) and `weekday`. */
export function getShiftMs(wallTime: WallTime, { time, weekday }: LocalTimeChange): number {
  const localMs = wallTime.epochMs + wallTime.utcOffsetMs;
  const target = new Date(localMs);
  if (time) target.setUTCHours(Number(time.slice(0, 2)), Number(time.slice(3)), 0, 0);
  if (weekday) {
    target.setUTCDate(target.getUTCDate() + WEEKDAYS.indexOf(weekday) - getWeekdayIndex(wallTime));
  }
  return target.getTime() - localMs;
}
