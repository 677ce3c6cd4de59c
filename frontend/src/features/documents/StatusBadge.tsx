import { STATUS_NAMES, type DocumentStatus } from '@sales-dashboard/contract/documents';
import type { ReactElement } from 'react';
import { Badge, type Mood } from '@/components/Badge';

const MOODS: Record<DocumentStatus, Mood> = {
  draft: 'neutral',
  sent: 'caution',
  accepted: 'good',
  issued: 'good',
  cancelled: 'bad',
};

export function StatusBadge({ status }: { status: DocumentStatus }): ReactElement {
  return <Badge mood={MOODS[status]}>{STATUS_NAMES[status]}</Badge>;
}
