import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Disc } from '@/components/Disc';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useCompany } from '@/session/hooks';
import { CORE_IDS } from '@/testIds/core';
import { SPACE } from '@/theme/tokens';

export function CompanySwitcher(): ReactElement {
  const { name } = useCompany();
  return (
    <Tappable
      testID={CORE_IDS.companySwitcher}
      aria-label={`${name}. Switch company`}
      onPress={() => router.push('/companies')}
      style={styles.button}
    >
      <Disc icon="storefront-outline" size={32} />
      <AppText face="heading" style={styles.name}>
        {name}
      </AppText>
      <Icon name="chevron-down" size={16} tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE[2] },
  name: { flexShrink: 1 },
});
