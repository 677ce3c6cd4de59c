import type { ReactElement } from 'react';
import { Snackbar } from 'react-native-paper';
import { useObserved } from '@/lib/observable';
import { CORE_IDS } from '@/testIds/core';
import { TOUCH_TARGET } from '@/theme/tokens';
import { currentToast, dismissToast } from './toast';

const NOTICE_MS = 4000;
const ACTION_MS = 10_000;

export function ToastHost(): ReactElement | null {
  const toast = useObserved(currentToast);
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.message}
      visible
      testID={CORE_IDS.toast}
      onDismiss={() => currentToast.get()?.message === toast.message && dismissToast()}
      duration={toast.action ? ACTION_MS : NOTICE_MS}
      action={toast.action && { ...toast.action, contentStyle: { minHeight: TOUCH_TARGET } }}
    >
      {toast.message}
    </Snackbar>
  );
}
