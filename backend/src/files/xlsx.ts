import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { setImmediate as breathe } from 'node:timers/promises';
import { DAY, dateAt, midnightOf, wallClockAt } from '@sales-dashboard/contract/calendar';
import { QUANTITY_SCALE, TAX_RATE_SCALE } from '@sales-dashboard/contract/money';
import ExcelJS from 'exceljs';
import { inChunks } from '../db/expressions';
import {
  isNumeric,
  refuseIfTooLarge,
  stated,
  type Cell,
  type Column,
  type Kind,
  type Progress,
  type Row,
  type Table,
} from './table';

const ROWS_AT_A_TIME = 200;
/** A spreadsheet's dates count days from the end of 1899. */
const DAY_OF_1970 = 25_569;
const WIDTHS: Record<Kind, number> = {
  text: 14,
  count: 12,
  amount: 18,
  quantity: 14,
  percent: 12,
  date: 13,
  dateTime: 18,
};
const WIDEST_TEXT = 50;
const BOLD = { name: 'Calibri', size: 11, bold: true };

interface CellFormat {
  /** One object for all the cells of a kind: ExcelJS compiles each style object once. */
  style: Partial<ExcelJS.Style>;
  value(cell: NonNullable<Cell>): ExcelJS.CellValue;
}

/** Rich text is the one way to get an inline string. Plain text would be stored as a formula's result. */
function textValue(cell: Cell): ExcelJS.CellValue {
  // XML cannot hold U+FFFE or U+FFFF, and a reader takes "_x0041_" for an escaped "A".
  const text = String(cell)
    .replace(/[\ufffe\uffff]/g, '')
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  return { richText: [{ text }] };
}

function cellFormats({ company: { scale }, zone }: Table): Record<Kind, CellFormat> {
  const scaled = (decimals: number, numFmt?: string): CellFormat => ({
    style: { numFmt },
    value: (cell) => Number(cell) / 10 ** decimals,
  });
  const days = (wallClock: number): number => DAY_OF_1970 + wallClock / DAY;
  return {
    text: { style: { numFmt: '@' }, value: textValue },
    count: scaled(0, '#,##0'),
    amount: scaled(scale, `#,##0.${'0'.repeat(scale)}`),
    quantity: scaled(QUANTITY_SCALE),
    percent: scaled(TAX_RATE_SCALE + 2, '0.0##%'),
    date: {
      style: { numFmt: 'yyyy-mm-dd' },
      value: (cell) => days(midnightOf(typeof cell === 'string' ? cell : dateAt(Number(cell), zone))),
    },
    dateTime: {
      style: { numFmt: 'yyyy-mm-dd hh:mm' },
      value: (cell) => days(wallClockAt(Number(cell), zone)),
    },
  };
}

function addRow(sheet: ExcelJS.Worksheet, cells: Row, formats: readonly CellFormat[]): void {
  const row = sheet.addRow([]);
  formats.forEach(({ style, value }, index) => {
    const given = cells[index] ?? null;
    if (given === null || given === '') return;
    const cell = row.getCell(index + 1);
    cell.style = style;
    cell.value = value(given);
  });
  row.commit();
}

function addHeader(sheet: ExcelJS.Worksheet, columns: readonly Column[], sample: readonly Row[]): void {
  sheet.columns = columns.map(({ title, kind = 'text' }, index) => {
    const lengths = kind === 'text' ? sample.map((row) => String(row[index] ?? '').length + 2) : [];
    return { width: Math.min(WIDEST_TEXT, Math.max(WIDTHS[kind], title.length + 4, ...lengths)) };
  });
  const fill: ExcelJS.Fill = { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFD6E5DB' } };
  const formats = columns.map((column): CellFormat => ({
    style: {
      font: BOLD,
      fill,
      alignment: {
        horizontal: column.kind && column.kind !== 'text' ? 'right' : 'left',
        indent: isNumeric(column) ? 2 : 0,
      },
    },
    value: textValue,
  }));
  addRow(
    sheet,
    columns.map(({ title }) => title),
    formats,
  );
}

/** ExcelJS writes to the compressor without waiting for it, so rows would pile up in memory. */
async function letCompressorCatchUp(sheet: ExcelJS.Worksheet): Promise<void> {
  const [compressor] = (sheet as unknown as { stream: { pipes: Writable[] } }).stream.pipes;
  await (compressor?.writableNeedDrain ? once(compressor, 'drain') : breathe());
}

async function addRows(sheet: ExcelJS.Worksheet, table: Table, progress: Progress): Promise<void> {
  const byKind = cellFormats(table);
  const formats = table.columns.map(({ kind = 'text' }) => byKind[kind]);
  let written = 0;
  for await (const batch of table.rows) {
    refuseIfTooLarge(written + batch.length, 'xlsx');
    for (const rows of inChunks(batch, ROWS_AT_A_TIME)) {
      if (written === 0) addHeader(sheet, table.columns, rows);
      for (const row of rows) addRow(sheet, row, formats);
      written += rows.length;
      progress(written);
      await letCompressorCatchUp(sheet);
    }
  }
  if (written === 0) addHeader(sheet, table.columns, []);
  sheet.autoFilter = { from: 'A1', to: { row: written + 1, column: table.columns.length } };
  sheet.commit();
}

function addSummary(sheet: ExcelJS.Worksheet, table: Table): void {
  const byKind = cellFormats(table);
  const { title, company, facts, notes = [] } = table;
  const about = [
    { title: 'Company', value: company.name },
    { title: 'Currency', value: company.currency },
  ];

  sheet.columns = [{ width: 30 }, { width: 30 }];
  addRow(sheet, [title], [{ style: { font: { ...BOLD, size: 14 } }, value: textValue }]);
  for (const group of [[...about, ...facts], table.totals()]) {
    for (const { title, value, kind = 'text' } of stated(group)) {
      const format = byKind[kind];
      const style = { ...format.style, alignment: { horizontal: 'right' as const } };
      addRow(sheet, [title, value], [byKind.text, { ...format, style }]);
    }
    addRow(sheet, [], []);
  }
  for (const note of notes) addRow(sheet, [note], [byKind.text]);
  sheet.commit();
}

/** The first sheet holds only the header and rows, so that it can be sorted, filtered and summed. */
export async function writeXlsx(table: Table, out: Writable, progress: Progress): Promise<void> {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream: out,
    useStyles: true,
    zip: { zlib: { level: 3 } },
  });
  workbook.creator = workbook.lastModifiedBy = 'Sales Dashboard';
  await addRows(
    workbook.addWorksheet('Details', { views: [{ state: 'frozen', ySplit: 1 }] }),
    table,
    progress,
  );
  addSummary(workbook.addWorksheet('Summary'), table);
  await workbook.commit();
}
