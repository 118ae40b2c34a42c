import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Friend} from '../../../common/api/friends';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {RingDiscCard} from '../../components/RingDiscCard';
import {RowGroup} from '../../components/RowGroup';
import {selectRemainingNudgeCount} from '../../core/friends/friendSelectors';
import {sendNudge} from '../../core/friends/friendThunks';
import {selectIsPro} from '../../core/settings/settingsSlice';
import {useAppNavigation} from '../../hooks/routes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {SPACING} from '../../theme/metrics';
import {formatCount, formatPercent} from '../../utils/formatNumber';
import {UpdatedTime} from '../CacheStatus/UpdatedTime';
import {buildFriendArc, describeFriendDay} from '../Friends/friendDayDisplay';
import {useFriendDay} from '../Friends/useFriendDay';
import {FriendRingRow} from './FriendRingRow';

interface FriendProgressProps {
  friend: Friend;
  /** Shown under the first card. */
  notice: ReactElement | undefined;
}

function describeNudgeAllowance(
  isPro: boolean,
  remainingCount: number,
): string {
  if (!isPro) {
    return 'Nudges and challenges come with Pro';
  }
  return remainingCount === 0
    ? 'No nudges left today'
    : `${formatCount(remainingCount, 'nudge')} left today`;
}

export function FriendProgress({
  friend,
  notice,
}: FriendProgressProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);
  const remainingNudgeCount = useAppSelector(state =>
    selectRemainingNudgeCount(state, friend),
  );
  const [isNudging, setIsNudging] = useState(false);
  const friendDay = useFriendDay(friend);
  const {rings, percent, completedCount, remainingCount} = friendDay;
  const description = describeFriendDay(friendDay);
  const percentText = percent === null ? null : formatPercent(percent);

  async function nudgeFriend(ringId: string | null): Promise<void> {
    setIsNudging(true);
    await dispatch(sendNudge(friend, ringId));
    setIsNudging(false);
  }

  return (
    <>
      <RingDiscCard
        rings={rings.map(buildFriendArc)}
        centerText={percentText ?? '–'}
        accessibilityLabel={`${friend.displayName}’s progress`}
        spokenValue={percentText ?? description}
        left={{
          label: 'Closed',
          value: percentText ? String(completedCount) : '–',
        }}
        right={{
          label: 'To go',
          value: percentText ? String(remainingCount) : '–',
        }}>
        <View>
          <AppText role="heading" variant="title" align="center">
            {friend.displayName}
          </AppText>
          <AppText color="secondaryText" align="center">
            {description}
          </AppText>
        </View>
        <View style={styles.buttons}>
          <Button
            label="Nudge"
            icon="megaphone"
            loading={isNudging}
            disabled={remainingNudgeCount === 0}
            onPress={() => nudgeFriend(null)}
            style={styles.button}
          />
          <Button
            label="Challenge"
            icon="trophy"
            variant="secondary"
            onPress={() =>
              navigation.navigate('ChallengeEditor', {friendId: friend.userId})
            }
            style={styles.button}
          />
        </View>
        <AppText variant="caption" color="secondaryText" align="center">
          {describeNudgeAllowance(isPro, remainingNudgeCount)}
        </AppText>
      </RingDiscCard>
      {notice}
      <Card title="Shared rings" accessory={<UpdatedTime tag="Friends" />}>
        {rings.length === 0 ? (
          <AppText color="secondaryText">
            When {friend.displayName} shares a ring, you’ll see its progress
            here.
          </AppText>
        ) : (
          <RowGroup>
            {rings.map(ring => (
              <FriendRingRow
                key={ring.ringId}
                ring={ring}
                isNudgeDisabled={isNudging || remainingNudgeCount === 0}
                onNudge={() => nudgeFriend(ring.ringId)}
              />
            ))}
          </RowGroup>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, minWidth: '48%'},
});
