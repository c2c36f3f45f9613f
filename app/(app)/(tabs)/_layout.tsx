import Ionicons from '@expo/vector-icons/Ionicons';
import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { RecordingBarHost } from '@/components/recording/RecordingBar';
import { TabBar } from '@/components/shell/TabBar';
import type { IconName } from '@/components/ui/Icon';
import { TAB_BAR } from '@/constants/layout';
import { BottomInsetContext, useBottomInset } from '@/contexts/BottomInsetContext';
import { useMode } from '@/lib/profile/mode';

function createTabOptions(
  title: string,
  selectedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => (
      <Ionicons name={focused ? selectedIcon : icon} color={color} size={size} />
    ),
  };
}

export default function TabLayout(): ReactNode {
  const mode = useMode();
  const bottomInset = useBottomInset() + TAB_BAR.bottomMargin + TAB_BAR.height;
  return (
    <BottomInsetContext value={bottomInset}>
      <RecordingBarHost>
        <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
          <Tabs.Protected guard={mode === 'runner'}>
            <Tabs.Screen
              name="index"
              options={createTabOptions('Runs', 'footsteps', 'footsteps-outline')}
            />
            <Tabs.Screen
              name="photos"
              options={createTabOptions('Photos', 'images', 'images-outline')}
            />
            <Tabs.Screen
              name="train"
              options={createTabOptions('Train', 'stopwatch', 'stopwatch-outline')}
            />
            <Tabs.Screen
              name="community"
              options={createTabOptions('Community', 'people', 'people-outline')}
            />
          </Tabs.Protected>
          <Tabs.Protected guard={mode === 'photographer'}>
            <Tabs.Screen
              name="my-events"
              options={createTabOptions('My events', 'calendar', 'calendar-outline')}
            />
            <Tabs.Screen
              name="tether"
              options={createTabOptions('Tether', 'camera', 'camera-outline')}
            />
            <Tabs.Screen
              name="earnings"
              options={createTabOptions('Earnings', 'wallet', 'wallet-outline')}
            />
          </Tabs.Protected>
          <Tabs.Screen
            name="profile"
            options={createTabOptions('Profile', 'person', 'person-outline')}
          />
        </Tabs>
      </RecordingBarHost>
    </BottomInsetContext>
  );
}
