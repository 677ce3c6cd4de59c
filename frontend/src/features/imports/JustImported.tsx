import type { PastImport } from '@sales-dashboard/contract/routes/imports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { useFormats } from '@/format/useFormats';
import { IMPORT_IDS } from '@/testIds/imports';
import { progressOf } from './progress';

export function JustImported({ past }: { past: PastImport }): ReactElement | null {
  const format = useFormats();
  if (past.status !== 'applying' && past.status !== 'done') return null;
  return (
    <Card title={progressOf(past, format)} hint={past.fileName} testID={IMPORT_IDS.outcome}>
      <ActionButton onPress={() => router.dismissTo('/')}>See your Dashboard</ActionButton>
    </Card>
  );
}
