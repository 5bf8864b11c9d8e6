import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/ui';

export default function TabLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
