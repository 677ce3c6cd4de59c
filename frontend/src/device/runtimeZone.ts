import type { Zone } from '@sales-dashboard/contract/calendar';
import moment from 'moment';

/** The zone that `Date` works in. */
export function runtimeZone(): Zone {
  return {
    name: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    offsetAt: (instant) => moment(instant).utcOffset(),
  };
}
