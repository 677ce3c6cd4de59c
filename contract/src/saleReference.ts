/** What an import makes for a row that has no id: the row's time, then a hash of it. */
const MADE_BY_IMPORT = /^i-?[0-9a-z]+-[0-9a-f]{12}(-|$)/;

/** A sale's id, unless it is one that means nothing to a person. */
export function saleReference(id: string): string | null {
  return MADE_BY_IMPORT.test(id) ? null : id;
}
