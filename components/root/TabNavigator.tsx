import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { t } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/palette';
import { textVariants } from '@/lib/theme/tokens';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { route: 'index', key: 'today', icon: 'sunny' },
  { route: 'track', key: 'track', icon: 'analytics' },
  { route: 'habits', key: 'habits', icon: 'leaf' },
  { route: 'community', key: 'community', icon: 'chatbubbles' },
  { route: 'me', key: 'me', icon: 'person' },
] as const;

export function TabNavigator() {
  const palette = usePalette();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        // A hidden tab does not recompute its charts and rules after each save.
        freezeOnBlur: true,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelStyle: textVariants.tab,
        tabBarStyle: { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom },
      }}
    >
      {TABS.map(({ route, key, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${key}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'action' : 'secondaryText'}
                size={24}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
