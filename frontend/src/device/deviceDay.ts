import { dateAt, rangeOfDates, type CalendarDate, type Zone } from '@sales-dashboard/contract/calendar';
import { observable, useObserved } from '@/lib/observable';
import { deviceZone } from './region';

export interface DeviceDay {
  today: CalendarDate;
  zone: Zone;
}

const ZONE_CHECK_MS = 15_000;

function readDevice(): DeviceDay {
  const zone = deviceZone();
  return { today: dateAt(Date.now(), zone), zone };
}

export const deviceDay = observable(readDevice());

/** Reads the date and zone afresh, and tells observers if either has changed. */
export function checkDeviceDay(): DeviceDay {
  const [known, latest] = [deviceDay.get(), readDevice()];
  if (latest.today !== known.today || latest.zone.name !== known.zone.name) deviceDay.set(latest);
  return deviceDay.get();
}

/** Follows midnight and changes of zone. Returns how to stop. */
export function followDeviceDay(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function check(): void {
    const { today, zone } = checkDeviceDay();
    const untilMidnight = rangeOfDates(today, today, zone).to - Date.now();
    timer = setTimeout(check, untilMidnight > 0 ? Math.min(untilMidnight, ZONE_CHECK_MS) : ZONE_CHECK_MS);
  }
  check();
  return () => clearTimeout(timer);
}

export function useDeviceDay(): DeviceDay {
  return useObserved(deviceDay);
}
