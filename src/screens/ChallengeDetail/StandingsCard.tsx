import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Challenge} from '../../../common/api/challenges';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {IconCaption} from '../../components/IconCaption';
import {selectLocalTime} from '../../core/clock/clockSlice';
import {hasMultipleSeasons} from '../../domain/challenges/schedule';
import {listStandings, type Standing} from '../../domain/challenges/standings';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useTheme} from '../../hooks/useTheme';
import {RADII, SPACING} from '../../theme/metrics';
import {formatRelativeTime} from '../../utils/formatDate';
import {
  formatAmount,
  formatAmountWithUnit,
  formatCount,
} from '../../utils/formatNumber';
import {getStandingColor} from '../Challenges/challengeArcs';
import {formatRank, getStandingName} from '../Challenges/challengeText';

interface StandingsCardProps {
  challenge: Challenge;
  viewerId: string | null;
}

export function StandingsCard({
  challenge,
  viewerId,
}: StandingsCardProps): ReactElement {
  const {unit, colorHex} = challenge;
  const {colors, getRingColor} = useTheme();
  const now = useAppSelector(selectLocalTime);
  const standings = listStandings(challenge, viewerId);
  const highestTotal = Math.max(...standings.map(({total}) => total));

  function renderStanding(standing: Standing): ReactElement {
    const {userId, displayName, rank, total, seasonWinCount, lastUpdatedAt} =
      standing;
    const name = getStandingName(standing);
    const hasWins = hasMultipleSeasons(challenge) && seasonWinCount > 0;
    const updateText = lastUpdatedAt
      ? `Updated ${formatRelativeTime(lastUpdatedAt, now.at)}`
      : 'No update yet';
    const spokenParts = [
      formatRank(rank),
      name,
      formatAmountWithUnit(total, unit),
      hasWins && formatCount(seasonWinCount, 'season win'),
      updateText,
    ];
    const percent = total === 0 ? 0 : (total / highestTotal) * 100;
    const fillStyle = {
      width: `${percent}%` as const,
      backgroundColor: getRingColor(getStandingColor(standing, colorHex)),
    };
    return (
      <View
        key={userId}
        accessible
        accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
        style={styles.row}>
        <AppText
          variant="label"
          color="secondaryText"
          align="center"
          style={styles.rank}>
          {rank}
        </AppText>
        <Avatar name={displayName} size={40} />
        <View style={styles.details}>
          <View style={styles.line}>
            <AppText
              variant={standing.isViewer ? 'label' : 'body'}
              style={styles.text}>
              {name}
            </AppText>
            <AppText variant="heading">{formatAmount(total)}</AppText>
          </View>
          <View style={[styles.track, {backgroundColor: colors.track}]}>
            <View style={[styles.fill, fillStyle]} />
          </View>
          <View style={styles.line}>
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.text}>
              {updateText}
            </AppText>
            {hasWins && (
              <IconCaption
                icon="trophy"
                color="warning"
                label={formatCount(seasonWinCount, 'win')}
              />
            )}
          </View>
        </View>
      </View>
    );
  }

  return (
    <Card
      title="Standings"
      accessory={
        <AppText variant="caption" color="secondaryText">
          Total {unit}
        </AppText>
      }
      style={styles.card}>
      {standings.map(renderStanding)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  rank: {minWidth: 18},
  details: {flex: 1, gap: 3, marginLeft: SPACING.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flex: 1},
  track: {height: 6, borderRadius: RADII.pill},
  fill: {height: '100%', borderRadius: RADII.pill},
});
