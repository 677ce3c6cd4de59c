import type { Zone } from '@sales-dashboard/contract/calendar';
import { findZone } from '@sales-dashboard/contract/namedZone';
import { invalid } from '../refusal';

/** A request's `timeZone`. The contract cannot check it: the web app must not carry the zone database. */
export function requestedZone(name: string): Zone {
  const zone = findZone(name);
  if (!zone) throw invalid({ timeZone: 'Use an IANA time zone, such as Europe/Kyiv' });
  return zone;
}
