import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { DevicesScreen } from '@/app/screens/DevicesScreen';
import { ProjectsScreen } from '@/app/screens/ProjectsScreen';
import { SettingsScreen } from '@/app/screens/SettingsScreen';
import { TemplatesScreen } from '@/app/screens/TemplatesScreen';

import { TabBar } from './TabBar';

export const HomeTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (tabBarProps) => <TabBar {...tabBarProps} />,
  screens: {
    ProjectsTab: ProjectsScreen,
    FormsTab: TemplatesScreen,
    DevicesTab: DevicesScreen,
    SettingsTab: SettingsScreen,
  },
});
