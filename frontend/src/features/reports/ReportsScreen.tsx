import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function ReportsScreen(): ReactElement {
  return <Screen name="reports" title="Reports" />;
}
