import { Tabs } from 'expo-router/js-tabs';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Icon';
import { InTabsContext } from '@/components/Screen';
import { CompanySwitcher } from '@/features/companies/CompanySwitcher';
import { Bell } from '@/features/notifications/Bell';
import { useCompany } from '@/session/hooks';
import { SPACE } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Dashboard', icon: 'stats-chart-outline' },
  { name: 'documents', title: 'Documents', icon: 'document-text-outline' },
  { name: 'catalog', title: 'Catalog', icon: 'pricetags-outline' },
  { name: 'reports', title: 'Reports', icon: 'reader-outline' },
  { name: 'more', title: 'More', icon: 'ellipsis-horizontal' },
];
const BAR_HEIGHT = 58;

export default function TabsLayout(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { accent, muted } = usePalette();
  const companyId = useCompany().id;

  return (
    <InTabsContext value>
      <View style={[styles.header, { paddingTop: top + SPACE[2] }]}>
        <CompanySwitcher />
        <Bell />
      </View>
      <Tabs
        // Visited tabs stay mounted, and must keep nothing of the company before.
        screenLayout={({ children }) => <Fragment key={companyId}>{children}</Fragment>}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: accent,
          tabBarInactiveTintColor: muted,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: styles.label,
          tabBarStyle: { height: BAR_HEIGHT + bottom },
        }}
      >
        {TABS.map(({ name, title, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarIcon: ({ focused }) => <Icon name={icon} tone={focused ? 'accent' : 'muted'} />,
            }}
          />
        ))}
      </Tabs>
    </InTabsContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACE[4],
    paddingRight: SPACE[2],
  },
  label: { fontSize: 11, fontWeight: '500', maxWidth: 80 },
});
