import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {CountBadge, formatBadgedLabel} from '../components/CountBadge';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import type {TabName} from '../hooks/routes';
import {useTheme} from '../hooks/useTheme';
import {RADII} from '../theme/metrics';
import {MAX_FONT_SCALE} from '../theme/typography';
import {TABS} from './tabs';

interface TabBarItemProps {
  tabName: TabName;
  selected: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabBarItem({
  tabName,
  selected,
  badgeCount,
  onPress,
}: TabBarItemProps): ReactElement {
  const {colors} = useTheme();
  const {rootRouteName: label, icon, selectedIcon} = TABS[tabName];
  const colorName = selected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      accessibilityLabel={formatBadgedLabel(label, badgeCount)}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.item}>
      <View
        style={[styles.circle, selected && {backgroundColor: colors.inset}]}>
        <Icon
          name={selected ? selectedIcon : icon}
          size={24}
          color={colors[colorName]}
        />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText
        variant={selected ? 'captionStrong' : 'caption'}
        color={colorName}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {flex: 1, alignItems: 'center'},
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: RADII.pill,
  },
  badge: {position: 'absolute', top: -1, right: -7},
});
