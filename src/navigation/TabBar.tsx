import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {Route} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TabName} from '../hooks/routes';
import {useTheme} from '../hooks/useTheme';
import {useFriendsBadgeCount} from '../screens/Friends/useFriendsBadgeCount';
import {RADII, SPACING, TAB_BAR_OVERLAP} from '../theme/metrics';
import {TabBarItem} from './TabBarItem';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {colors} = useTheme();
  const friendsBadgeCount = useFriendsBadgeCount();

  function selectTab(route: Route<string>, isSelected: boolean): void {
    // The selected tab's stack pops to its root on this event.
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      role="tablist"
      accessibilityLabel="Tab bar"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          boxShadow: `0 -2px 14px ${colors.shadow}`,
          paddingBottom: Math.max(insets.bottom - SPACING.sm, SPACING.xs),
        },
      ]}>
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          tabName={route.name as TabName}
          selected={index === state.index}
          badgeCount={route.name === 'FriendsTab' ? friendsBadgeCount : 0}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginTop: -TAB_BAR_OVERLAP,
    paddingTop: 6,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
});
