import type {IconName} from '../components/Icon';
import type {StackParamList, TabName} from '../hooks/routes';

interface Tab {
  /** Also the tab's label. */
  rootRouteName: keyof StackParamList;
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS: Record<TabName, Tab> = {
  RingsTab: {
    rootRouteName: 'Rings',
    icon: 'disc-outline',
    selectedIcon: 'disc',
  },
  HistoryTab: {
    rootRouteName: 'History',
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
  },
  FriendsTab: {
    rootRouteName: 'Friends',
    icon: 'people-outline',
    selectedIcon: 'people',
  },
  SettingsTab: {
    rootRouteName: 'Settings',
    icon: 'settings-outline',
    selectedIcon: 'settings',
  },
};
