import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components';
import { HomeScreen } from '../features/attendance/HomeScreen';
import { ComposeScreen } from '../features/compose/ComposeScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { ScheduleScreen } from '../features/schedule/ScheduleScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { colors, fonts, sizes } from '../theme';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} /> };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.home'), 'home')}
      />
      <Tab.Screen
        name="Compose"
        component={ComposeScreen}
        options={createTabOptions(t('common.tabs.compose'), 'edit-3')}
      />
      <Tab.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={createTabOptions(t('common.tabs.schedule'), 'calendar')}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('common.tabs.history'), 'bar-chart-2')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semiBold, fontWeight: 'normal', fontSize: 11, lineHeight: 14 },
});
