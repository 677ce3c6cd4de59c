/** Dials the first number in the text, so that "555 0100 ext. 12" does not become 555010012. */
export function phoneLink(phone: string): string | null {
  const [number] = /\+?\d(?:[\d\s().\u2010-\u2015-]|\/(?=\d))*/.exec(phone) ?? [];
  return number ? `tel:${number.replace(/[^+\d]/g, '')}` : null;
}

export function emailLink(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}
