/** The five tabs. */
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/navigation/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {/* Today is the first route, so Android's back button returns to it. */}
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
