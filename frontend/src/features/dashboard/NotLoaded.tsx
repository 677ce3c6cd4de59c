import type { CalendarDate } from '@sales-dashboard/contract/calendar';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailure } from '@/components/Loaded';
import { useFormats } from '@/format/useFormats';

interface NotLoadedProps {
  error: Error;
  /** The last day that this device has figures for, if it has any. */
  lastKnown: CalendarDate | undefined;
  onRetry(): void;
  onOpen(date: CalendarDate): void;
}

export function NotLoaded({ error, lastKnown, onRetry, onOpen }: NotLoadedProps): ReactElement {
  const { date } = useFormats();
  if (!lastKnown) return <LoadFailure error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="This period's details are not on this device"
      hint={error.message}
    >
      <ActionButton
        kind="other"
        onPress={() => onOpen(lastKnown)}
      >{`Show ${date(lastKnown, 'withWeekday')}`}</ActionButton>
    </EmptyState>
  );
}
