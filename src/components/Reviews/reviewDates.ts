import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { format } from 'date-fns/format';
import { isPast } from 'date-fns/isPast';

import type { ReviewSummary, Round } from '../../api/types';

const ROUND_DURATIONS_DAYS = { weekly: 7, monthly: 31, quarterly: 92 };
const REMINDER_INTERVAL_HOURS = 24;
const MAX_RELATIVE_DAY_COUNT = 13;

/** Returns the days that the round has been open if its owner is due a reminder, else null. */
export function getOverdueRoundAgeDays({
  role,
  cadence,
  currentRound: { status, openedAt },
}: Pick<ReviewSummary, 'role' | 'cadence' | 'currentRound'>): number | null {
  if (role !== 'owner' || cadence === 'none' || status !== 'open') return null;
  const isOverdue = isPast(addDays(openedAt, ROUND_DURATIONS_DAYS[cadence]));
  return isOverdue ? differenceInCalendarDays(Date.now(), openedAt) : null;
}

/** The server refuses another reminder email while this is true. */
export function hasRecentReminder({ remindedAt }: Round): boolean {
  return remindedAt !== null && differenceInHours(Date.now(), remindedAt) < REMINDER_INTERVAL_HOURS;
}

/** "today", "yesterday", "5 days ago" or "3 Nov 2026". */
export function formatPastDate(timestamp: string): string {
  const dayCount = differenceInCalendarDays(Date.now(), timestamp);
  // A negative count means that the phone's clock is behind the server's.
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? `${dayCount} days ago`
    : format(timestamp, 'd MMM yyyy');
}
