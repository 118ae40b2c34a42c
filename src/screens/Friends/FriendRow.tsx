import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Friend} from '../../../common/api/friends';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {NestedRings} from '../../components/NestedRings';
import {Touchable} from '../../components/Touchable';
import {useAppNavigation} from '../../hooks/routes';
import {SPACING} from '../../theme/metrics';
import {formatPercent} from '../../utils/formatNumber';
import {buildFriendArc, describeFriendDay} from './friendDayDisplay';
import {useFriendDay} from './useFriendDay';

interface FriendRowProps {
  friend: Friend;
}

// More arcs would be too thin to read at this size.
const MAX_ARC_COUNT = 4;

function FriendRowView({friend}: FriendRowProps): ReactElement {
  const navigation = useAppNavigation();
  const friendDay = useFriendDay(friend);
  const {percent, rings} = friendDay;
  const description = describeFriendDay(friendDay);
  return (
    <Touchable
      accessibilityLabel={friend.displayName}
      aria-valuetext={
        percent === null
          ? description
          : `${description}, ${formatPercent(percent)}`
      }
      onPress={() =>
        navigation.navigate('FriendDetail', {friendId: friend.userId})
      }
      style={styles.row}>
      <Avatar name={friend.displayName} />
      <View style={styles.texts}>
        <AppText variant="heading">{friend.displayName}</AppText>
        <AppText color={percent === 100 ? 'success' : 'secondaryText'}>
          {description}
        </AppText>
      </View>
      {rings.length > 0 && (
        <NestedRings
          size={54}
          animated={false}
          rings={rings.slice(0, MAX_ARC_COUNT).map(buildFriendArc)}
        />
      )}
    </Touchable>
  );
}

export const FriendRow = memo(FriendRowView);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 76,
    paddingVertical: SPACING.sm,
  },
  texts: {flex: 1},
});
