import { formatCalendarDate, toCalendarDate } from './calendarDates';
import type { Action } from '../../api/types';

export type ActionStatus = 'overdue' | 'open' | 'completed';

export function getActionStatus({ isCompleted, dueDate }: Action): ActionStatus {
  if (isCompleted) return 'completed';
  return dueDate !== null && dueDate < toCalendarDate(new Date()) ? 'overdue' : 'open';
}

function describeDueDate(action: Action): string | null {
  if (action.isCompleted) return 'done';
  if (action.dueDate === null) return null;
  if (action.dueDate === toCalendarDate(new Date())) return 'due today';

  const date = formatCalendarDate(action.dueDate);
  return getActionStatus(action) === 'overdue' ? `was due ${date}` : `due ${date}`;
}

/** "Priya Nair · due 22 Jan". */
export function describeAction(action: Action): string {
  const assigneeName = action.assignee?.displayName ?? 'Unassigned';
  return [assigneeName, describeDueDate(action)].filter(Boolean).join(' · ');
}
