/** Digits, with a currency sign or a percent sign allowed at either end. */
const TYPED = /^([-−]?)[$¢£¥\u20a0-\u20bf%]?([\d.,]*\d[.,]?)[$¢£¥\u20a0-\u20bf%]?$/;

function decimalMarkOf(locale: string): string {
  return new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
}

/** The text a form field starts with, for a decimal from the API. */
export function toTypedAmount(decimal: string, locale: string): string {
  return decimal.replace('.', decimalMarkOf(locale));
}

/**
 * Reads a number as someone in this locale types it, giving a plain decimal or null.
 * Some keypads offer only the other decimal mark, so that is accepted wherever it cannot be grouping.
 */
export function parseTypedAmount(text: string, locale: string): string | null {
  const [, minus, body] = TYPED.exec(text.replace(/[\s'’]/g, '')) ?? [];
  if (body === undefined) return null;

  const mark = decimalMarkOf(locale);
  const group = mark === ',' ? '.' : ',';
  const grouped = new RegExp(`^([1-9]\\d{0,2}(?:[${group}]\\d{2,3})*[${group}]\\d{3})(?:[${mark}](\\d*))?$`);
  const [, whole, fraction] = grouped.exec(body) ?? /^(\d*)(?:[.,](\d*))?$/.exec(body) ?? [];
  if (whole === undefined) return null;

  return `${minus ? '-' : ''}${whole.replace(/\D/g, '') || '0'}${fraction ? `.${fraction}` : ''}`;
}
