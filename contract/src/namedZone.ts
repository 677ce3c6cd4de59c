// Carries the whole zone database, so the web app must not import it.
import moment from 'moment-timezone';
import type { Zone } from './calendar';

/** The zone with this IANA name, or null if there is none. */
export function findZone(name: string): Zone | null {
  const rules = moment.tz.zone(name);
  return rules && { name: rules.name, offsetAt: (instant) => 0 - rules.utcOffset(instant) };
}

export function namedZone(name: string): Zone {
  const zone = findZone(name);
  if (!zone) throw new RangeError(`Unknown time zone: ${name}`);
  return zone;
}

/** Whether two names, such as Europe/Kiev and Europe/Kyiv, have always had the same clocks. */
export function isSameZone(one: string, other: string): boolean {
  const [first, second] = [one, other].map((name) => moment.tz.zone(name));
  return `${first?.untils} ${first?.offsets}` === `${second?.untils} ${second?.offsets}`;
}
