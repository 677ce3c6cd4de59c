import type { PastImport } from '@sales-dashboard/contract/routes/imports';
import type { useFormats } from '@/format/useFormats';

export function progressOf(
  { status, toWrite, added, updated }: PastImport,
  format: ReturnType<typeof useFormats>,
): string {
  const changed = updated > 0 ? `, ${format.number(updated)} changed` : '';
  return {
    applying: `Importing: ${format.number(added + updated)} of ${format.number(toWrite)}`,
    done: `${format.count(added, 'sale')} imported${changed}`,
    undoing: 'Undoing…',
    undone: 'Undone',
  }[status];
}
