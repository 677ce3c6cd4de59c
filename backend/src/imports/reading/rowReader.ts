import { instantAt, type Instant, type Zone } from '@sales-dashboard/contract/calendar';
import type { ImportField } from '@sales-dashboard/contract/importChoices';
import { abs, type Denomination, type Minor } from '@sales-dashboard/contract/money';
import type { ImportChoices } from '@sales-dashboard/contract/routes/imports';
import type { Column } from '../columns/header';
import type { Plan } from '../columns/plan';
import { Doubt, shown, Unreadable } from '../stops';
import { textOf, type Row } from '../tables/table';
import { readAmount } from '../values/amounts';
import { currencyTest } from '../values/currencies';
import { readTime } from '../values/dates';
import { unguarded } from '../values/formulaGuard';
import { methodOfParts, readMethod, type WrittenMethod } from '../values/methods';
import { kindReader, readFlag, type RowKind } from '../values/statuses';
import { remembering } from '../values/words';
import { zoneCalled } from '../values/zones';
import { amountReader } from './amountCells';
import { dateInOrder } from './dateCells';
import type { Findings } from './findings';

const TEXT_FIELDS = ['id', 'number', 'clientId', 'userId', 'location'] as const;
const MAX_TEXT_LENGTH = 200;
const GARBLED = 'Holds a character that cannot be read. Save the file as "CSV UTF-8" or xlsx';

/** What one row says. It may be a whole sale or one of its line items. */
export interface RowSale extends Partial<Record<(typeof TEXT_FIELDS)[number], string>> {
  row: Row;
  paidAt: Instant;
  total: Minor;
  /** Given back later, in a file that has no row for that. */
  refunded: Minor;
  /** Undefined where the file gives no methods at all. */
  method: WrittenMethod | undefined;
  /** Marked as a refund, whatever the sign of its total. */
  isRefund: boolean;
  voided: boolean;
}

export interface ReadingRules {
  plan: Plan;
  company: Denomination;
  /** For times that have no offset or zone of their own. */
  zone: Zone;
  /** With the conventions that the file has settled. */
  choices: ImportChoices;
}

/** Reads one row at a time. A row that gives no sale is noted in `findings`, as skipped or as bad. */
export class RowReader {
  private readonly fields;
  private readonly amountOf;
  private readonly isOurCurrency;
  private readonly kindOf;
  private readonly methodOf = remembering(readMethod);
  private readonly flagOf = remembering(readFlag);
  private readonly zoneOf = remembering(zoneCalled);

  constructor(
    private readonly rules: ReadingRules,
    private readonly findings: Findings,
  ) {
    this.fields = rules.plan.fields;
    this.amountOf = amountReader(rules.company, rules.choices.decimal);
    this.isOurCurrency = remembering(currencyTest(rules.company.currency));
    this.kindOf = remembering(kindReader(rules.choices));
  }

  text({ cells }: Row, field: ImportField): string {
    const column = this.fields[field];
    return column ? textOf(cells[column.index]) : '';
  }

  /** Whether a row has no label or date, only figures, among them the sum of the totals above it. */
  isBareSum(row: Row, sum: Minor): boolean {
    if (this.text(row, 'paidAt') || !row.cells.every((cell) => !textOf(cell) || readAmount(cell)))
      return false;
    const amount = this.amountOf(row.cells[this.fields.total.index] ?? '', row.line);
    return !(amount instanceof Unreadable) && amount.minor === sum;
  }

  read(row: Row): RowSale | undefined {
    const { fields, findings } = this;
    const kind = this.kind(row);
    const paidAt = kind && this.paidAt(row);
    if (!kind || paidAt === undefined) return undefined;
    if (fields.currency && !this.isOurCurrency(this.text(row, 'currency'))) {
      return findings.refuse(
        row,
        fields.currency,
        `Not ${this.rules.company.currency}, the company's currency`,
      );
    }
    const total = this.amount(row, fields.total);
    if (total === undefined) return undefined;
    const refunded = fields.refunded && this.text(row, 'refunded') ? this.amount(row, fields.refunded) : 0n;
    const method = refunded === undefined ? null : this.method(row);
    if (refunded === undefined || method === null) return undefined;

    const voided = this.isVoided(row);
    return this.addTexts({
      row,
      paidAt,
      total,
      refunded: abs(refunded),
      method,
      isRefund: kind === 'refund',
      voided,
    });
  }

  private isVoided(row: Row): boolean {
    return (
      this.flagOf(this.text(row, 'voided')) ||
      this.kindOf(this.text(row, 'type')) === 'voided' ||
      this.kindOf(this.text(row, 'status')) === 'voided' ||
      /\d/.test(this.text(row, 'cancelledAt'))
    );
  }

  private kind(row: Row): 'sale' | 'refund' | undefined {
    const [type, status] = [this.text(row, 'type'), this.text(row, 'status')];
    const [ofType, ofStatus] = [this.kindOf(type), this.kindOf(status)];
    if (this.fields.voided && this.flagOf(this.text(row, 'voided')) === undefined) {
      return this.findings.refuse(row, this.fields.voided, 'Use true or false');
    }
    if (ofType === 'skip' || ofStatus === 'skip') {
      return this.findings.skip(
        `Not a payment: "${shown(ofStatus === 'skip' ? status : type)}"`,
        'Not a payment',
      );
    }
    if (ofType === 'refund' || ofType === 'refunded' || ofStatus === 'refund') return 'refund';
    if (ofStatus === 'sale' || this.isVoided(row)) return 'sale';

    const total = readAmount(this.text(row, 'total'));
    const explained = this.fields.refunded || (total?.point ?? total?.comma)?.startsWith('-');
    if (ofStatus === 'refunded' && explained) return 'sale';
    const answer = (kind: RowKind): ImportChoices => ({
      status: { [status.slice(0, MAX_TEXT_LENGTH)]: kind },
    });
    throw new Doubt(
      `Line ${row.line} has the status "${shown(status)}". What are the rows with that status?`,
      [
        ['Sales', answer('sale')],
        ['Refunds, to take off the total', answer('refund')],
        ['Voided sales', answer('voided')],
        ['Rows to leave out', answer('skip')],
      ],
    );
  }

  private paidAt(row: Row): Instant | undefined {
    const { fields, findings, rules } = this;
    const column = (this.text(row, 'paidAt') === '' && fields.createdAt) || fields.paidAt;
    const date = dateInOrder(row.cells[column.index] ?? '', row.line, rules.choices.dateOrder);
    if (date instanceof Unreadable) return findings.refuse(row, column, date.cause);

    let { time, offset } = date;
    if (fields.time && time === 0 && this.text(row, 'time')) {
      const clock = readTime(row.cells[fields.time.index] ?? '');
      if (!clock) return findings.refuse(row, fields.time, 'Not a time of day');
      [time, offset] = [clock.time, clock.offset ?? offset];
    }
    if (offset !== undefined) return date.day + time - offset;

    // A date alone stays on that date for the company, wherever the till was.
    const zoneName = time === 0 && !this.text(row, 'time') ? '' : this.text(row, 'timeZone');
    const zone = zoneName ? this.zoneOf(zoneName) : rules.zone;
    if (zone) return instantAt(date.day + time, zone);
    return findings.refuse(row, fields.timeZone ?? column, 'Not a known time zone');
  }

  private amount(row: Row, column: Column): Minor | undefined {
    const amount = this.amountOf(row.cells[column.index] ?? '', row.line);
    if (amount instanceof Unreadable) return this.findings.refuse(row, column, amount.cause);
    if (amount.rounded) this.findings.notes.add(`Amounts rounded to ${this.rules.company.scale} decimals`);
    return amount.minor;
  }

  /** Null for a bad row. */
  private method(row: Row): RowSale['method'] | null {
    const { tenders } = this.rules.plan;
    if (this.fields.paymentMethod) return this.methodOf(this.text(row, 'paymentMethod'));
    if (tenders.length === 0) return undefined;

    const used = tenders.filter(({ column }) => /[1-9]/.test(textOf(row.cells[column.index])));
    const bad = used.find(({ column }) => !readAmount(row.cells[column.index] ?? ''));
    if (bad) return this.findings.refuse(row, bad.column, 'Not an amount') ?? null;
    return methodOfParts(used.map(({ method }) => method));
  }

  private addTexts(sale: RowSale): RowSale | undefined {
    for (const field of TEXT_FIELDS) {
      const column = this.fields[field];
      const text = column && unguarded(String(sale.row.cells[column.index] ?? ''));
      if (!column || !text) continue;
      if (text.length > MAX_TEXT_LENGTH) {
        return this.findings.refuse(sale.row, column, `Is over ${MAX_TEXT_LENGTH} characters long`);
      }
      if (/[\0\ufffd]|\p{Cs}/u.test(text)) {
        return this.findings.refuse(sale.row, column, GARBLED);
      }
      sale[field] = text;
    }
    return sale;
  }
}
