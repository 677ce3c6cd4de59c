import {
  addToDate,
  firstDateOf,
  type CalendarDate,
  type CalendarUnit,
} from '@sales-dashboard/contract/calendar';
import type { PeriodName } from '@sales-dashboard/contract/periods';

export interface Shown {
  unit: CalendarUnit;
  firstDate: CalendarDate;
}

/** A chip, which moves on at midnight, or a period stepped to, which stays. */
export type Selection = PeriodName | Shown;

export function shownBy(selection: Selection, today: CalendarDate): Shown {
  if (typeof selection !== 'string') return selection;
  if (selection === 'today') return { unit: 'day', firstDate: today };
  if (selection === 'yesterday') return { unit: 'day', firstDate: addToDate(today, -1, 'day') };
  return { unit: selection, firstDate: firstDateOf(selection, today) };
}

/** The period that holds `date`, as its chip where it has one. Nothing after today can be selected. */
export function selectionAround(unit: CalendarUnit, date: CalendarDate, today: CalendarDate): Selection {
  const firstDate = firstDateOf(unit, date);
  if (firstDate >= firstDateOf(unit, today)) return unit === 'day' ? 'today' : unit;
  return unit === 'day' && firstDate === addToDate(today, -1, 'day') ? 'yesterday' : { unit, firstDate };
}

export function stepped({ unit, firstDate }: Shown, steps: number, today: CalendarDate): Selection {
  return selectionAround(unit, addToDate(firstDate, steps, unit), today);
}

export function holdsToday({ unit, firstDate }: Shown, today: CalendarDate): boolean {
  return firstDate >= firstDateOf(unit, today);
}

/** Week, Month and Year stay lit while stepping, to show the size of a step. */
export function chipFor(selection: Selection): PeriodName | null {
  if (typeof selection === 'string') return selection;
  return selection.unit === 'day' ? null : selection.unit;
}
