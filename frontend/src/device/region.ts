import type { Zone } from '@sales-dashboard/contract/calendar';
import { findZone } from '@sales-dashboard/contract/namedZone';
import { getCalendars, getLocales } from 'expo-localization';
import { runtimeZone } from './runtimeZone';

/** Asks the system, because on Hermes `Date` keeps the zone that the app started in. */
export function deviceZone(): Zone {
  return findZone(getCalendars()[0].timeZone ?? '') ?? runtimeZone();
}

export function deviceLocale(): string {
  return getLocales()[0].languageTag;
}
