export { runtimeZone as deviceZone } from './runtimeZone';

export function deviceLocale(): string {
  return new Intl.NumberFormat().resolvedOptions().locale;
}
