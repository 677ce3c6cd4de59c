import type { RouteReply } from '@sales-dashboard/contract/routes/index';
import type { PendingItem, StatementEntry } from '@sales-dashboard/contract/routes/receivables';
import { useState, type ReactElement } from 'react';
import { usePages } from '@/api/usePages';
import { ChipRow } from '@/components/ChipRow';
import { Fact, KeyFigure } from '@/components/Facts';
import { PagedList } from '@/components/PagedList';
import { useDeviceDay } from '@/device/deviceDay';
import { useFormats } from '@/format/useFormats';
import { BOOKS_IDS } from '@/testIds/books';
import { ContactCard } from './ContactCard';
import { StatementFiles } from './StatementFiles';
import { EntryRow, PendingRow } from './StatementRows';

const VIEWS = [
  { value: 'entries', label: 'All entries', testID: BOOKS_IDS.statementView('entries') },
  { value: 'pending', label: 'Pending', testID: BOOKS_IDS.statementView('pending') },
] as const;

const EMPTY = {
  entries: {
    icon: 'receipt-outline',
    title: 'No charges or payments yet',
    hint: 'They appear here as your back office records them.',
  },
  pending: {
    icon: 'checkmark-circle-outline',
    title: 'Nothing is pending',
    hint: 'This client has no unpaid items.',
  },
} as const;

interface StatementProps {
  summary: RouteReply<'GET /clients/:id/balance'>;
  /** Off while the client is being deleted, when a refresh would not find it. */
  enabled: boolean;
  refreshSummary(): Promise<unknown>;
}

export function Statement({ summary, enabled, refreshSummary }: StatementProps): ReactElement {
  const { money } = useFormats();
  const { today } = useDeviceDay();
  const [view, setView] = useState<keyof typeof EMPTY>('entries');
  const { client, balance, charged, paid, overdue } = summary;

  const params = { id: client.id };
  const entries = usePages(
    'GET /clients/:id/statement',
    { params, query: {} },
    { enabled: enabled && view === 'entries' },
  );
  const pending = usePages(
    'GET /clients/:id/pending',
    { params, query: { today } },
    { enabled: enabled && view === 'pending' },
  );

  return (
    <PagedList<StatementEntry | PendingItem>
      pages={view === 'entries' ? entries : pending}
      alsoRefresh={refreshSummary}
      header={
        <>
          <ContactCard client={client} />
          <KeyFigure
            label={balance.startsWith('-') ? 'Balance (in credit)' : 'Balance owed'}
            value={money.amount(balance)}
            testID={BOOKS_IDS.clientFigure('balance')}
          >
            <Fact label="Charged" value={money.amount(charged)} testID={BOOKS_IDS.clientFigure('charged')} />
            <Fact label="Paid" value={money.amount(paid)} testID={BOOKS_IDS.clientFigure('paid')} />
            <Fact
              strong
              label="Overdue"
              value={money.amount(overdue)}
              testID={BOOKS_IDS.clientFigure('overdue')}
            />
          </KeyFigure>
          <StatementFiles id={client.id} />
          <ChipRow label="Show" choices={VIEWS} chosen={view} onChoose={setView} />
        </>
      }
      empty={EMPTY[view]}
      renderItem={(item) => ('kind' in item ? <EntryRow entry={item} /> : <PendingRow item={item} />)}
    />
  );
}
