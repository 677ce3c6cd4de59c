import { PAYMENT_METHOD_NAMES, PAYMENT_METHODS } from '@sales-dashboard/contract/paymentMethods';
import type { ImportSummary } from '@sales-dashboard/contract/routes/imports';
import type { Tally } from '@sales-dashboard/contract/routes/sales';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Fact, KeyFigure } from '@/components/Facts';
import { useFormats } from '@/format/useFormats';
import { IMPORT_IDS } from '@/testIds/imports';

export function Summary({ summary }: { summary: ImportSummary }): ReactElement {
  const { dates, figures, outcome, readAs, notes, skipped } = summary;
  const format = useFormats();
  const tally = ({ count, total }: Tally): string | null =>
    count === 0 && Number(total) === 0 ? null : `${format.number(count)} · ${format.money.amount(total)}`;
  const ifAny = (count: number): string | null => (count > 0 ? format.number(count) : null);

  return (
    <>
      <KeyFigure
        label="Total received in this file"
        value={format.money.amount(figures.total)}
        note={format.dates(dates.first, dates.last)}
        testID={IMPORT_IDS.total}
      />
      <Card title="What it holds">
        <Fact label="Sales" value={format.number(figures.count)} strong testID={IMPORT_IDS.count} />
        {PAYMENT_METHODS.map((method) => (
          <Fact key={method} label={PAYMENT_METHOD_NAMES[method]} value={tally(figures.methods[method])} />
        ))}
        <Fact label="Refunds, taken off" value={tally(figures.refunds)} />
        <Fact label="Voided, left out" value={tally(figures.voided)} />
        <Fact label="New records" value={format.number(outcome.added)} strong />
        <Fact label="Records to change" value={ifAny(outcome.updated)} />
        <Fact label="Already stored" value={ifAny(outcome.unchanged)} />
      </Card>
      <Card title="How it was read">
        {readAs.map(({ what, value }) => (
          <Fact key={what} label={what} value={value} />
        ))}
        {[...notes, ...skipped.map(({ what, count }) => ({ what: `Skipped: ${what}`, count }))].map(
          ({ what, count }) => (
            <Fact key={what} label={what} value={format.number(count)} />
          ),
        )}
      </Card>
    </>
  );
}
