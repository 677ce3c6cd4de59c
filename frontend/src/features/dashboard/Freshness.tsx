import type { DashboardReading } from '@sales-dashboard/contract/dashboardPlan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/Tappable';
import { useFormats } from '@/format/useFormats';
import { CORE_IDS } from '@/testIds/core';
import { SPACE } from '@/theme/tokens';
import { findPeriod } from './queries';

interface FreshnessProps {
  reading: DashboardReading | undefined;
  /** When the oldest figure on screen was read. */
  takenAt: number | undefined;
  onRefresh(): void;
  onShare: (() => void) | undefined;
}

/** Always in view, so that a till which stopped sending is not taken for a bad day. */
export function Freshness({ reading, takenAt, onRefresh, onShare }: FreshnessProps): ReactElement {
  const { moment } = useFormats();
  const lastSaleAt =
    reading && findPeriod(reading, { unit: 'day', firstDate: reading.today })?.figures.lastSaleAt;
  const lastSale = lastSaleAt ? `Last sale ${moment(lastSaleAt)}` : 'No sales yet';
  return (
    <View style={styles.row}>
      <AppText face="caption" tone="muted" testID={CORE_IDS.freshness} style={styles.text}>
        {reading && takenAt ? `Updated ${moment(takenAt)} · ${lastSale}` : 'Not updated yet'}
      </AppText>
      <IconButton
        icon="share-outline"
        label="Share these figures"
        tone="secondary"
        disabled={!onShare}
        onPress={onShare}
      />
      <IconButton icon="refresh" label="Refresh" tone="secondary" onPress={onRefresh} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE[4],
    paddingRight: SPACE[2],
    marginTop: -SPACE[1],
  },
  text: { flex: 1 },
});
