import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FeedItem} from '../../../common/api/feed';
import {getDayInTimeZone} from '../../../common/day';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {NestedRings} from '../../components/NestedRings';
import {Touchable} from '../../components/Touchable';
import {selectUserId} from '../../core/account/accountSlice';
import {selectLocalTime} from '../../core/clock/clockSlice';
import {useAppNavigation} from '../../hooks/routes';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useTheme} from '../../hooks/useTheme';
import {SPACING} from '../../theme/metrics';
import {formatRelativeTime} from '../../utils/formatDate';
import {describeFeedItem} from './describeFeedItem';

interface FeedRowProps {
  item: FeedItem;
}

const ICON_SIZE = 44;

function FeedRowView({item}: FeedRowProps): ReactElement {
  const navigation = useAppNavigation();
  const {getTintedColors} = useTheme();
  const viewerId = useAppSelector(selectUserId);
  const timeZone = useAppSelector(state => selectLocalTime(state).timeZone);
  const age = useAppSelector(state =>
    formatRelativeTime(item.at, selectLocalTime(state).at),
  );
  const {icon, colorHex, subject, predicate, detail} = describeFeedItem(
    item,
    viewerId,
    getDayInTimeZone(new Date(item.at), timeZone),
  );
  const captions = detail === undefined ? [age] : [detail, age];

  function openItem(): void {
    if (item.type === 'challengeResult') {
      navigation.navigate('ChallengeDetail', {
        challengeId: item.payload.challengeId,
      });
    } else if (item.type === 'nudge' && item.payload.ring) {
      navigation.navigate('RingDetail', {ringId: item.payload.ring.ringId});
    } else {
      navigation.navigate('FriendDetail', {friendId: item.payload.user.userId});
    }
  }

  return (
    <Touchable
      accessibilityLabel={`${subject} ${predicate}`}
      aria-valuetext={captions.join(', ')}
      onPress={openItem}
      style={styles.row}>
      {item.type === 'completion' ? (
        <NestedRings
          size={ICON_SIZE}
          animated={false}
          rings={[{id: item.id, colorHex, progress: 1}]}>
          <Icon name={icon} size={20} color={getTintedColors(colorHex).color} />
        </NestedRings>
      ) : (
        <IconBadge icon={icon} colorHex={colorHex} size={ICON_SIZE} />
      )}
      <View style={styles.texts}>
        <AppText>
          <AppText variant="label">{subject}</AppText> {predicate}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {captions.join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
}

export const FeedRow = memo(FeedRowView);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1},
});
