import { z } from 'zod';
import { batchOf, batchOutcome, calendarDate, instant, nonNegativeDecimal, recordId } from '../fields';
import type { RouteTable } from './define';

export const incomingReceivable = z.object({
  id: recordId,
  clientId: recordId,
  documentId: recordId.nullish().describe('Its number is shown once that document has been sent'),
  amount: nonNegativeDecimal,
  dueDate: calendarDate,
  chargedAt: instant.optional().describe('For a new receivable: now, or its due date if that has passed'),
  // Ignoring it would show a settled item as overdue.
  paid: z.never('Send each payment to /back-office/payments: paid is their sum').optional(),
});
export type IncomingReceivable = z.output<typeof incomingReceivable>;

export const incomingPayment = z.object({
  id: recordId,
  receivableId: recordId,
  amount: nonNegativeDecimal,
  paidAt: instant,
  userId: recordId.nullish(),
});
export type IncomingPayment = z.output<typeof incomingPayment>;

export const receivableRoutes = {
  'POST /back-office/receivables': {
    summary: 'Records what known clients were charged. A known id updates that receivable',
    access: 'key',
    body: z.object({ receivables: batchOf(incomingReceivable) }),
    reply: batchOutcome,
  },
  'POST /back-office/payments': {
    summary: 'Records payments of known receivables. A known id updates that payment',
    access: 'key',
    body: z.object({ payments: batchOf(incomingPayment) }),
    reply: batchOutcome,
  },
} as const satisfies RouteTable;
