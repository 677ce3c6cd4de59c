import type { CalendarDate } from '@sales-dashboard/contract/calendar';
import type { PaymentMethod } from '@sales-dashboard/contract/paymentMethods';
import type { HistoryKind } from '@sales-dashboard/contract/routes/history';
import { router } from 'expo-router';

/** Opens the records behind a figure. The dates are the device's, and both are included. */
export function openHistory(
  kind: HistoryKind,
  { firstDate, lastDate }: { firstDate: CalendarDate; lastDate: CalendarDate },
  method?: PaymentMethod,
): void {
  router.push({
    pathname: '/history',
    params: { kind, from: firstDate, to: lastDate, ...(method && { method }) },
  });
}
