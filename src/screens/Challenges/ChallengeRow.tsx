import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Challenge, ChallengeStatus} from '../../../common/api/challenges';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {NestedRings} from '../../components/NestedRings';
import {Touchable} from '../../components/Touchable';
import {selectUserId} from '../../core/account/accountSlice';
import {selectIsEnteredRingMissing} from '../../core/challenges/challengeSelectors';
import {selectToday} from '../../core/rings/ringSelectors';
import {
  hasMultipleSeasons,
  isInvitation,
} from '../../domain/challenges/schedule';
import {findHeadToHead} from '../../domain/challenges/standings';
import {useAppNavigation} from '../../hooks/routes';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useTheme} from '../../hooks/useTheme';
import {SPACING} from '../../theme/metrics';
import {formatCount} from '../../utils/formatNumber';
import {buildHeadToHeadArcs} from './challengeArcs';
import {
  describeStatus,
  describeTiming,
  formatRank,
  isViewerAhead,
} from './challengeText';

interface ChallengeRowProps {
  challenge: Challenge;
}

const EMBLEM_SIZE = 60;

const STATUS_ICONS: Record<ChallengeStatus, IconName> = {
  pending: 'hourglass',
  active: 'flash',
  finished: 'flag',
  cancelled: 'close',
};

function renderEmblem(
  challenge: Challenge,
  viewerId: string | null,
): ReactElement {
  const {status, colorHex} = challenge;
  const headToHead = findHeadToHead(challenge, viewerId);
  if (status === 'active' && headToHead) {
    return (
      <NestedRings
        size={EMBLEM_SIZE}
        maxStrokeWidth={6}
        animated={false}
        rings={buildHeadToHeadArcs(headToHead, colorHex)}>
        <AppText variant="captionStrong" allowFontScaling={false}>
          {formatRank(headToHead.viewer.rank)}
        </AppText>
      </NestedRings>
    );
  }
  const hasTrophy =
    isInvitation(challenge) || isViewerAhead(challenge, viewerId);
  return (
    <IconBadge
      icon={hasTrophy ? 'trophy' : STATUS_ICONS[status]}
      colorHex={colorHex}
      size={EMBLEM_SIZE}
    />
  );
}

function describeScope(challenge: Challenge): string {
  const {status, days, season, participants} = challenge;
  if (status === 'pending' || status === 'cancelled') {
    return formatCount(days, 'day');
  }
  return hasMultipleSeasons(challenge)
    ? `Season ${season}`
    : formatCount(participants.length, 'person', 'people');
}

export function ChallengeRow({challenge}: ChallengeRowProps): ReactElement {
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  const viewerId = useAppSelector(selectUserId);
  const today = useAppSelector(selectToday);
  const isRingMissing = useAppSelector(state =>
    selectIsEnteredRingMissing(state, challenge),
  );
  const status = isRingMissing
    ? 'Choose a ring to keep scoring'
    : describeStatus(challenge, viewerId);
  const statusColor = isViewerAhead(challenge, viewerId) ? 'success' : 'text';
  const details = `${describeScope(challenge)} · ${describeTiming(challenge, today)}`;
  return (
    <Touchable
      accessibilityLabel={`${challenge.metric} challenge`}
      aria-valuetext={`${status}, ${details}`}
      onPress={() =>
        navigation.navigate('ChallengeDetail', {challengeId: challenge.id})
      }
      style={styles.row}>
      {renderEmblem(challenge, viewerId)}
      <View style={styles.texts}>
        <AppText variant="heading">{challenge.metric}</AppText>
        <AppText color={isRingMissing ? 'warning' : statusColor}>
          {status}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {details}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1},
});
