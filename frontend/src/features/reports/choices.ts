import { addToDate, firstDateOf, type CalendarDate } from '@sales-dashboard/contract/calendar';
import { FILE_FORMATS, type FileFormat } from '@sales-dashboard/contract/files';
import { REPORT_TYPES, REPORTS, type ReportType } from '@sales-dashboard/contract/reports';
import type { Choice } from '@/components/ChipRow';
import type { DateRange } from '@/components/form/DateRangeField';
import { REPORT_IDS } from '@/testIds/reports';

export const TYPE_CHOICES: Choice<ReportType>[] = REPORT_TYPES.map((type) => ({
  value: type,
  label: REPORTS[type].title,
  testID: REPORT_IDS.type(type),
}));

export const TYPE_HINTS: Record<ReportType, string> = {
  sales: 'Every sale and refund, with totals by payment method.',
  best_sellers: 'Products ranked by quantity, from the sales that came with lines.',
  profit: 'Total received less expenses, month by month.',
  stock: 'Each product’s stock and minimum, as they are now.',
  price_list: 'Each product’s price, by category, as it is now.',
  payments: 'What clients paid against their receivables.',
  movements: 'Income and expenses in every bank and cash account.',
  overdue: 'Every item past its due date today, and what is left to pay.',
};

export const FORMAT_NAMES: Record<FileFormat, string> = { pdf: 'PDF', xlsx: 'Excel' };

export const FORMAT_CHOICES: Choice<FileFormat>[] = FILE_FORMATS.map((format) => ({
  value: format,
  label: FORMAT_NAMES[format],
  testID: REPORT_IDS.format(format),
}));

export const PRESETS = {
  Today: (today) => ({ from: today, to: today }),
  Week: (today) => ({ from: firstDateOf('week', today), to: today }),
  Month: (today) => ({ from: firstDateOf('month', today), to: today }),
  'Last month'(today) {
    const to = addToDate(firstDateOf('month', today), -1, 'day');
    return { from: firstDateOf('month', to), to };
  },
  Year: (today) => ({ from: firstDateOf('year', today), to: today }),
} satisfies Record<string, (today: CalendarDate) => DateRange>;
export type Preset = keyof typeof PRESETS;

export const PRESET_CHOICES = (Object.keys(PRESETS) as Preset[]).map((preset) => ({
  value: preset,
  label: preset,
}));
