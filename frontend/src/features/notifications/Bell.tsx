import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/Tappable';

export function Bell(): ReactElement {
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      onPress={() => router.push('/notifications')}
    />
  );
}
