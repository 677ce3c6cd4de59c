import type { PushEvent } from '@sales-dashboard/contract/protocol';
import { router } from 'expo-router';
import { showToast } from '@/components/toast';
import type { Lease } from '@/storage/writers';

// A browser's own notifications outlive the page, beyond the reach of the wipe, so a toast stands in.

export async function askToNotify(): Promise<boolean> {
  return false;
}

export async function showDeviceNotification(lease: Lease, { title }: PushEvent): Promise<void> {
  if (!lease.aborted) showToast(title, { label: 'View', onPress: () => router.navigate('/notifications') });
}

export async function clearDeviceNotifications(): Promise<void> {}
